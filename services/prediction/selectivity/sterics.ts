import { type AtomPair, getElement, getHeavyNeighborIds, type Molecule } from '../../chemistry/molecule';

/** The value of `getSubstituentBulk` for a tert-butyl group. */
export const TERTIARY_BULK = 5;

/**
 * Orders substituents by branching at their first atom: H < halogen < OR < methyl < ethyl < isopropyl and phenyl <
 * tert-butyl. Branching further out is too small an effect for a course to predict from.
 */
export function getSubstituentBulk(molecule: Molecule, [atomId, substituentId]: AtomPair): number {
  const element = getElement(molecule, substituentId);
  if (element === 'H') return 0;
  const branchCount = getHeavyNeighborIds(molecule, substituentId).filter((neighborId) => neighborId !== atomId).length;
  return element === 'C' ? 2 + branchCount : 1 + branchCount / 2;
}
