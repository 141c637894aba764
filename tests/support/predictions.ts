import { createReport, type MatchedReport, presentProblem } from '../../dev/predict/predictCase';
import { toCanonicalSmiles } from '../../dev/predict/rdkit';

/** `reagents` is a space-separated list of reagent ids. */
export function predict(reactant: string, reagents: string) {
  return createReport(presentProblem({ reactant, reagentIds: reagents.split(' ') }));
}

export function predictMatched(reactant: string, reagents: string): MatchedReport {
  const report = predict(reactant, reagents);
  if (report.status !== 'matched') throw new Error(`${reactant} with ${reagents} is unsupported`);
  return report;
}

/** Normalizes a space-separated list of SMILES, or an array of them, for comparison. */
export function toAnswer(smiles: string | readonly string[]) {
  return (typeof smiles === 'string' ? smiles.split(' ') : smiles).map(toCanonicalSmiles).sort().join(' ');
}

/** `expected` is 'unsupported', 'no reaction', or every stereoisomer and fragment of the major product. */
export function expectOutcome(reactant: string, reagents: string, expected: string) {
  const report = predict(reactant, reagents);
  const actual =
    report.status === 'matched' ? toAnswer(report.products) : report.noReactionReason ? 'no reaction' : 'unsupported';
  expect(actual).toBe(['unsupported', 'no reaction'].includes(expected) ? expected : toAnswer(expected));
}

export function getTrapAnswers(reactant: string, reagents: string) {
  return predictMatched(reactant, reagents).traps.map((trap) => toAnswer(trap.products));
}
