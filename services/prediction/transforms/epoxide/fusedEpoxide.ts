import { getAtom, getNeighborIds, type Molecule, replaceAtoms } from '../../../chemistry/molecule';
import { getRings, type Ring } from '../../../chemistry/rings';
import { getRingFace, invertCenters, SMALLEST_TRANS_RING_SIZE } from '../../../chemistry/stereo';
import type { EpoxideEnd } from './ringOpening';

/** Returns the ring that shares the C–C bond of the epoxide, if it is so small that the fusion must be cis. */
export function findCisFusedRing(molecule: Molecule, { carbon, otherCarbon, oxygen }: EpoxideEnd): Ring | undefined {
  return getRings(molecule).find(
    (ring) =>
      ring.length < SMALLEST_TRANS_RING_SIZE &&
      ring.includes(carbon) &&
      ring.includes(otherCarbon) &&
      !ring.includes(oxygen),
  );
}

/**
 * An epoxide on a small ring can only be cis, so students often draw it without wedges. Returns each stereoisomer that
 * the drawing stands for.
 */
export function getImpliedStereoisomers(molecule: Molecule, end: EpoxideEnd): Molecule[] {
  const ring = findCisFusedRing(molecule, end);
  const unspecifiedIds = [end.carbon, end.otherCarbon].filter((id) => !getAtom(molecule, id).configuration);
  if (!ring || unspecifiedIds.length === 0) return [molecule];
  const isomers = unspecifiedIds.reduce(
    (partialIsomers, atomId) =>
      partialIsomers.flatMap((isomer) => {
        const atom = { ...getAtom(isomer, atomId), configuration: getNeighborIds(isomer, atomId) };
        const configured = replaceAtoms(isomer, [atom]);
        return [configured, invertCenters(configured, [atomId])];
      }),
    [molecule],
  );
  return isomers.filter(
    (isomer) =>
      getRingFace(isomer, ring, [end.carbon, end.oxygen]) === getRingFace(isomer, ring, [end.otherCarbon, end.oxygen]),
  );
}
