import type { Drawing, DrawingAtom } from '../../database/schemas';
import { maxBy } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { formatCount } from '../../utils/text';
import { type AtomId, splitFragments } from '../chemistry/molecule';
import { readDrawing } from '../depiction/readDrawing';
import { MAX_HEAVY_ATOM_COUNT } from '../prediction/limits';
import { buildDrawnGraph } from './drawingGraph';
import { countBondsByAtomId, findValence, getElementRules } from './valence';

export interface DrawingProblem {
  /** Says what to fix, in the student's words. */
  message: string;
  /** The drawn atoms to outline. */
  atomIds: readonly AtomId[];
}

function describeInvalidAtom({ el, charge }: DrawingAtom, bondCount: number): string {
  const { name, valencesByCharge } = getElementRules(el);
  const valences = valencesByCharge[charge];
  if (!valencesByCharge[0]) return `${name} is not an element you can draw here. Erase it.`;
  if (!valences) return `This ${name} can’t carry that charge. Remove the charge.`;
  const symbol = charge > 0 ? `${el}⁺` : `${el}⁻`;
  const excessCount = bondCount - Math.max(...valences);
  const fixingCharge = [0, 1].find((other) => findValence({ el, charge: other }, bondCount) !== undefined);
  const chargeFix = fixingCharge === undefined ? '' : ` or ${fixingCharge === 0 ? 'the charge' : 'add a + charge'}`;
  return (
    `This ${charge === 0 ? name : symbol} has ${formatCount(bondCount, 'bond')}, but its limit is ${Math.max(...valences)}. ` +
    `Remove ${excessCount === 1 ? 'a bond' : `${excessCount} bonds`}${chargeFix}.`
  );
}

function findValenceProblems(drawing: Drawing): DrawingProblem[] {
  const bondCounts = countBondsByAtomId(drawing);
  return drawing.atoms
    .filter((atom) => findValence(atom, bondCounts[atom.id]) === undefined)
    .map((atom) => ({ message: describeInvalidAtom(atom, bondCounts[atom.id]), atomIds: [atom.id] }));
}

function findSizeProblems({ atoms }: Drawing): DrawingProblem[] {
  const heavyAtomIds = atoms.filter(({ el }) => el !== 'H').map(({ id }) => id);
  if (heavyAtomIds.length === 0) {
    return [{ message: 'Add at least one atom other than hydrogen.', atomIds: atoms.map(({ id }) => id) }];
  }
  const excessIds = heavyAtomIds.slice(MAX_HEAVY_ATOM_COUNT);
  const message = `The limit is ${MAX_HEAVY_ATOM_COUNT} atoms, not counting H. Erase ${formatCount(excessIds.length, 'atom')}.`;
  return excessIds.length > 0 ? [{ message, atomIds: excessIds }] : [];
}

function findConnectionProblems(drawing: Drawing): DrawingProblem[] {
  const fragments = splitFragments(buildDrawnGraph(drawing));
  if (fragments.length < 2) return [];
  const largest = maxBy(fragments, ({ atoms }) => atoms.length);
  return [
    {
      message: `There are ${fragments.length} separate pieces. Join them with a bond, or erase all but one.`,
      atomIds: fragments.filter((fragment) => fragment !== largest).flatMap(({ atoms }) => atoms.map(({ id }) => id)),
    },
  ];
}

function findWedgeProblems(drawing: Drawing): DrawingProblem[] {
  return readDrawing(drawing).contradictoryAtomIds.map((atomId) => ({
    message: 'The wedges and dashes on this carbon contradict each other. Make one a plain bond.',
    atomIds: [atomId],
  }));
}

/** Returns what keeps `drawing` from being a reactant. Wedges are checked once everything else is valid. */
export const validateDrawing = memoizeByIdentity((drawing: Drawing): DrawingProblem[] => {
  const problems = [...findValenceProblems(drawing), ...findSizeProblems(drawing), ...findConnectionProblems(drawing)];
  return problems.length > 0 ? problems : findWedgeProblems(drawing);
});
