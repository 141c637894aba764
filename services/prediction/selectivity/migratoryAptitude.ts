import { type AtomId, getElement, getNeighborIds, isSp3Carbon, type Molecule } from '../../chemistry/molecule';
import { isAromatic } from '../../chemistry/rings';

/** The Baeyer–Villiger order. Courses disagree on the order among secondary, benzyl and aryl groups. */
const APTITUDES = { hydrogen: 4, tertiary: 3, secondary: 2, benzyl: 2, aryl: 2, primary: 1, methyl: 0 } as const;
const ALKYL_KINDS = ['methyl', 'primary', 'secondary', 'tertiary'] as const;

export type MigrantKind = keyof typeof APTITUDES;

/** Classifies an atom on a carbonyl carbon. Undefined for a group that the taught order does not rank. */
export function classifyMigrant(molecule: Molecule, atomId: AtomId): MigrantKind | undefined {
  if (getElement(molecule, atomId) === 'H') return 'hydrogen';
  if (isAromatic(molecule, atomId)) return 'aryl';
  const carbonIds = getNeighborIds(molecule, atomId, 'C');
  const hasHeteroatom = getNeighborIds(molecule, atomId).some((id) => !['C', 'H'].includes(getElement(molecule, id)));
  if (!isSp3Carbon(molecule, atomId) || hasHeteroatom) return undefined;
  const kind = ALKYL_KINDS[carbonIds.length - 1];
  return kind === 'primary' && carbonIds.some((id) => isAromatic(molecule, id)) ? 'benzyl' : kind;
}

/** A higher value migrates faster. */
export function getMigratoryAptitude(kind: MigrantKind): number {
  return APTITUDES[kind];
}
