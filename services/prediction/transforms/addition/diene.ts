import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getBondOrder, type Molecule } from '../../../chemistry/molecule';
import { getSymmetryKey } from '../../../chemistry/symmetry';
import { describeCation } from '../../selectivity/intermediateStability';
import { getOrientations } from './orientation';

/** A conjugated diene, read from the end that bonds to the electrophile. */
export interface Diene {
  atomIds: readonly [startId: AtomId, secondId: AtomId, thirdId: AtomId, endId: AtomId];
  /** The C=C at the start, then the other. */
  sites: readonly [FunctionalGroup, FunctionalGroup];
}

/** Returns each diene that two of `alkenes` form, once from either end. */
export function findDienes(molecule: Molecule, alkenes: readonly FunctionalGroup[]): Diene[] {
  const orientations = alkenes.flatMap(getOrientations);
  return orientations.flatMap((first) =>
    orientations
      .filter((second) => getBondOrder(molecule, first.centerId, second.centerId) === 1)
      .map((second): Diene => ({
        atomIds: [first.attackedId, first.centerId, second.centerId, second.attackedId],
        sites: [first.site, second.site],
      })),
  );
}

export function isSymmetricDiene(molecule: Molecule, { atomIds }: Diene): boolean {
  return getSymmetryKey(molecule, atomIds) === getSymmetryKey(molecule, [...atomIds].reverse());
}

/** How well the substituents on the last carbon stabilize a positive charge there. */
export function getFarEndScore(molecule: Molecule, { atomIds: [, , thirdId, endId] }: Diene): number {
  return describeCation(molecule, endId, thirdId).score;
}

/** Compares the allylic cations of one diene: the charge sits on its second and last carbons. */
export function getAllylicCationScore(molecule: Molecule, diene: Diene): number {
  const [startId, secondId] = diene.atomIds;
  return describeCation(molecule, secondId, startId).score + getFarEndScore(molecule, diene);
}
