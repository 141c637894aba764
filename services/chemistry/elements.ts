import { type Atom, getBondOrderSum } from './molecule';

/** Metals are absent: the engine tracks their bonds and charges, and not their electrons. */
const VALENCE_ELECTRON_COUNTS: Readonly<Record<string, number | undefined>> = {
  H: 1,
  B: 3,
  C: 4,
  N: 5,
  O: 6,
  F: 7,
  P: 5,
  S: 6,
  Cl: 7,
  Br: 7,
  I: 7,
};

const SECOND_ROW_ELEMENTS = ['B', 'C', 'N', 'O', 'F'];
const HALOGENS = ['F', 'Cl', 'Br', 'I'];

export function isHalogen(element: string): boolean {
  return HALOGENS.includes(element);
}

export function getUnsharedElectronCount(atom: Atom): number {
  const valenceElectronCount = VALENCE_ELECTRON_COUNTS[atom.element];
  return valenceElectronCount === undefined ? 0 : valenceElectronCount - atom.charge - getBondOrderSum(atom);
}

export function isRadical(atom: Atom): boolean {
  return getUnsharedElectronCount(atom) % 2 === 1;
}

/** False for a negative electron count, or for a shell beyond 2 electrons on H or 8 in the second row. */
export function hasLegalValence(atom: Atom): boolean {
  const unsharedElectronCount = getUnsharedElectronCount(atom);
  const shellElectronCount = unsharedElectronCount + 2 * getBondOrderSum(atom);
  if (unsharedElectronCount < 0) return false;
  if (atom.element === 'H') return shellElectronCount <= 2;
  return !SECOND_ROW_ELEMENTS.includes(atom.element) || shellElectronCount <= 8;
}
