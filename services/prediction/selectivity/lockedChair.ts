import { type AtomId, getHeavyNeighborIds, type Molecule } from '../../chemistry/molecule';
import { getRings, isInBridgedRing, type Ring } from '../../chemistry/rings';
import { type Attachment, getRingFace } from '../../chemistry/stereo';
import { getSubstituentBulk, TERTIARY_BULK } from './sterics';

export const CHAIR_RING_SIZE = 6;

/** A six-membered ring that cannot flip, because the group at `anchor` stays axial or stays equatorial. */
export interface LockedChair {
  ring: Ring;
  anchor: Attachment;
  anchorPosition: 'axial' | 'equatorial';
}

/** Finds the ring through `atomIds` that one tertiary group, drawn with a wedge, holds in a single chair. */
export function findTertButylLock(molecule: Molecule, atomIds: readonly AtomId[]): LockedChair | undefined {
  const ring = getRings(molecule).find(
    (candidate) => candidate.length === CHAIR_RING_SIZE && atomIds.every((atomId) => candidate.includes(atomId)),
  );
  if (!ring || ring.some((atomId) => isInBridgedRing(molecule, atomId))) return undefined;
  const isAcyclic = (atomId: AtomId): boolean => !getRings(molecule).some((other) => other.includes(atomId));
  const anchors = ring.flatMap((ringAtomId) =>
    getHeavyNeighborIds(molecule, ringAtomId)
      .filter((atomId) => isAcyclic(atomId) && getSubstituentBulk(molecule, [ringAtomId, atomId]) >= TERTIARY_BULK)
      .map((atomId): Attachment => [ringAtomId, atomId]),
  );
  const [anchor] = anchors;
  const isLocked = anchors.length === 1 && !atomIds.includes(anchor[0]) && getRingFace(molecule, ring, anchor);
  return isLocked ? { ring, anchor, anchorPosition: 'equatorial' } : undefined;
}

/** Axial bonds alternate between the faces of a chair. Undefined where `attachment` has no configuration. */
export function isAxial(molecule: Molecule, chair: LockedChair, attachment: Attachment): boolean | undefined {
  const { ring, anchor, anchorPosition } = chair;
  const face = getRingFace(molecule, ring, attachment);
  if (!face) return undefined;
  const isEvenDistance = (ring.indexOf(attachment[0]) - ring.indexOf(anchor[0])) % 2 === 0;
  const matchesAnchor = (face === getRingFace(molecule, ring, anchor)) === isEvenDistance;
  return matchesAnchor === (anchorPosition === 'axial');
}
