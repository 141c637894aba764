import { fillText, type TextValues } from '../../utils/text';
import type { AtomId, Molecule } from '../chemistry/molecule';
import type { Factor, Figure, Panel, TrapCandidate } from './types';

type FactorText = Omit<Factor, 'figure'>;
type TrapText = Pick<TrapCandidate, 'title' | 'reason'>;

export function buildFactor(text: FactorText, values: TextValues, figure: Figure): Factor {
  return {
    question: fillText(text.question, values),
    conclusion: fillText(text.conclusion, values),
    reason: fillText(text.reason, values),
    figure,
  };
}

export function buildTrap(
  text: TrapText,
  values: TextValues,
  details: Omit<TrapCandidate, keyof TrapText>,
): TrapCandidate {
  return { title: fillText(text.title, values), reason: fillText(text.reason, values), ...details };
}

export function buildMoleculeFigure(
  molecule: Molecule,
  highlightedAtomIds: readonly AtomId[],
  annotations?: Panel['annotations'],
): Figure {
  return { kind: 'molecule', panel: { molecule, highlightedAtomIds, annotations } };
}
