import { readFileSync } from 'node:fs';

import { createReport, presentProblem, type Problem } from './predictCase';
import { loadRdkit } from './rdkit';

function predictLine(line: string): object {
  let id: unknown;
  try {
    const problem: Problem & { id: unknown } = JSON.parse(line);
    id = problem.id;
    const startTime = performance.now();
    const view = presentProblem(problem);
    const durationMs = Number((performance.now() - startTime).toFixed(2));
    return { id, durationMs, ...createReport(view) };
  } catch (error) {
    return { id, status: 'error', message: error instanceof Error ? error.message : String(error) };
  }
}

async function predictFile(casesPath: string | undefined): Promise<void> {
  if (!casesPath) throw new Error('usage: npm run --silent predict -- CASES.jsonl');
  await loadRdkit();
  const lines = readFileSync(casesPath, 'utf8')
    .split('\n')
    .filter((line) => line.trim());
  lines.forEach((line) => console.log(JSON.stringify(predictLine(line))));
}

predictFile(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
