import { isDefined, sortBy, sumBy } from '../../../utils/collections';
import {
  type AtomId,
  type AtomPair,
  getHeavyAtoms,
  getHeavyNeighborIds,
  getHydrogenIds,
  getNeighborIds,
  type Molecule,
} from '../../chemistry/molecule';
import { findShortestPath, findSmallestRing, isBridgehead, isInBridgedRing, type Ring } from '../../chemistry/rings';
import { type Attachment, getRingFace } from '../../chemistry/stereo';

export interface ShieldedFace {
  kind: 'shielded';
  /** A ring that holds at least one carbon of the C=C. */
  ring: Ring;
  /** A ring atom and the first atom of the group that covers one face of `ring`. */
  shield: Attachment;
  shieldKind: 'bridge' | 'angularMethyl';
  /** The atoms to highlight in a figure. */
  shieldAtomIds: readonly AtomId[];
}

/** `open`: both faces react. `unsettled`: a bridged skeleton that the rules do not cover, so report unsupported. */
export type AlkeneFace = ShieldedFace | { kind: 'open' } | { kind: 'unsettled' };

/** Returns the inner atoms of each path between the two bridgeheads. */
function findBridges(molecule: Molecule, [startId, endId]: readonly AtomId[]): AtomId[][] {
  return getHeavyNeighborIds(molecule, startId)
    .map((atomId) => findShortestPath(molecule, [atomId, endId], (_fromId, toId) => toId !== startId)?.slice(0, -1))
    .filter(isDefined);
}

/** Counts the atoms of the bridge and their substituents: CH₂ < CH₂CH₂ < C(CH₃)₂. */
function getBridgeBulk(molecule: Molecule, bridge: readonly AtomId[]): number {
  return sumBy(bridge, (atomId) => getHeavyNeighborIds(molecule, atomId).length - 1);
}

function assessBridgedFace(molecule: Molecule, doubleBond: AtomPair): AlkeneFace {
  const bridgeheadIds = getHeavyAtoms(molecule)
    .map((atom) => atom.id)
    .filter((atomId) => isBridgehead(molecule, atomId));
  const bridges = bridgeheadIds.length === 2 ? findBridges(molecule, bridgeheadIds) : [];
  const alkeneBridge = bridges.find((bridge) => doubleBond.some((atomId) => bridge.includes(atomId)));
  if (!alkeneBridge || bridges.length !== 3 || doubleBond.some((atomId) => bridgeheadIds.includes(atomId)))
    return { kind: 'unsettled' };
  const [smallBridge, largeBridge] = sortBy(
    bridges.filter((bridge) => bridge !== alkeneBridge),
    (bridge) => getBridgeBulk(molecule, bridge),
  );
  if (getBridgeBulk(molecule, smallBridge) === getBridgeBulk(molecule, largeBridge)) return { kind: 'open' };
  const [startId, endId] = bridgeheadIds;
  return {
    kind: 'shielded',
    ring: [startId, ...alkeneBridge, endId, ...[...smallBridge].reverse()],
    shield: [startId, largeBridge[0]],
    shieldKind: 'bridge',
    shieldAtomIds: largeBridge,
  };
}

/** A methyl group on a ring fusion next to the C=C, as in a steroid, is axial and covers its face. */
function assessFusedFace(molecule: Molecule, doubleBond: AtomPair): AlkeneFace {
  const ring = findSmallestRing(molecule, doubleBond);
  if (!ring) return { kind: 'open' };
  const shields = ring
    .filter((atomId) => !doubleBond.includes(atomId))
    .filter((atomId) => getNeighborIds(molecule, atomId).some((neighborId) => doubleBond.includes(neighborId)))
    .flatMap((atomId): Attachment[] => {
      const outerIds = getNeighborIds(molecule, atomId, 'C').filter((neighborId) => !ring.includes(neighborId));
      const methylId = outerIds.find((outerId) => getHydrogenIds(molecule, outerId).length === 3);
      const isFusion = outerIds.some((outerId) => findSmallestRing(molecule, [atomId, outerId]));
      return isFusion && methylId !== undefined ? [[atomId, methylId]] : [];
    });
  if (shields.length !== 1 || !getRingFace(molecule, ring, shields[0])) return { kind: 'open' };
  return { kind: 'shielded', ring, shield: shields[0], shieldKind: 'angularMethyl', shieldAtomIds: [shields[0][1]] };
}

/** Finds out whether a rigid skeleton covers one face of the C=C. */
export function assessAlkeneFace(molecule: Molecule, doubleBond: AtomPair): AlkeneFace {
  return doubleBond.some((atomId) => isInBridgedRing(molecule, atomId))
    ? assessBridgedFace(molecule, doubleBond)
    : assessFusedFace(molecule, doubleBond);
}

/**
 * Whether `attachments`, the atoms of a syn addition, have added to the face away from the shield. Use it in
 * `retainIsomers`. Also true where `adduct` has no configuration to tell the faces apart.
 */
export function isOnOpenFace(
  adduct: Molecule,
  { ring, shield }: ShieldedFace,
  attachments: readonly Attachment[],
): boolean {
  const shieldFace = getRingFace(adduct, ring, shield);
  return (
    shieldFace === undefined ||
    attachments.every(
      (attachment) => !ring.includes(attachment[0]) || getRingFace(adduct, ring, attachment) !== shieldFace,
    )
  );
}
