import { readdirSync, readFileSync } from 'node:fs';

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

const FIXTURE_DIRECTORY = `${__dirname}/../fixtures`;

function readCases(fileName: string): TextbookCase[] {
  return readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

export const TEXTBOOK_CASES = readCases('textbookCases.jsonl');

/** The textbook cases and the model-labelled ones. */
export const ALL_CASES = readdirSync(FIXTURE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('Cases.jsonl'))
  .flatMap(readCases);
