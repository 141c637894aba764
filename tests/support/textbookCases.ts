import { readFileSync } from 'node:fs';

export interface TextbookCase {
  id: string;
  tier: 'core' | 'extended';
  reactant: string;
  reagentIds: string[];
  expectedProducts: string[];
  checkStereo: boolean;
  acceptedAlternatives?: string[];
  expectedTraps?: string[];
}

export const TEXTBOOK_CASES: TextbookCase[] = readFileSync(`${__dirname}/../fixtures/textbookCases.jsonl`, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

export const TEXTBOOK_REACTANTS = [...new Set(TEXTBOOK_CASES.map(({ reactant }) => reactant))];
