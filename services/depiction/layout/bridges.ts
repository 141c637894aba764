import { minBy } from '../../../utils/collections';
import { memoizeByIdentity } from '../../../utils/memoize';
import { type AtomId, type AtomPair, getBondOrder, getHeavyNeighborIds, type Molecule } from '../../chemistry/molecule';
import { findShortestPath, getRings, type Ring } from '../../chemistry/rings';

/** The bridge of a bicyclic system that is drawn across the ring that the other two bridges form. */
export interface InnerBridge {
  bridgeheadIds: AtomPair;
  /** From the first bridgehead to the second, without either. */
  atomIds: readonly AtomId[];
}

function findBridge(molecule: Molecule, firstRing: Ring, secondRing: Ring): InnerBridge | undefined {
  const sharedIds = firstRing.filter((atomId) => secondRing.includes(atomId));
  const endIds = sharedIds.filter(
    (atomId) => sharedIds.filter((otherId) => getBondOrder(molecule, atomId, otherId) > 0).length === 1,
  );
  if (sharedIds.length < 3 || endIds.length !== 2) return undefined;
  const bridgeheadIds: AtomPair = [endIds[0], endIds[1]];
  const bridges = [
    sharedIds,
    ...[firstRing, secondRing].map((ring) => ring.filter((atomId) => !sharedIds.includes(atomId))),
  ].map(
    (memberIds) =>
      findShortestPath(
        molecule,
        bridgeheadIds,
        (_fromId, toId) => memberIds.includes(toId) || toId === bridgeheadIds[1],
      )?.slice(1, -1) ?? [],
  );
  // There is no room inside the ring for substituents or a double bond.
  const getCost = (atomIds: readonly AtomId[]): number =>
    atomIds.length +
    10 * atomIds.filter((atomId) => getHeavyNeighborIds(molecule, atomId).length > 2).length +
    Number(atomIds.length > 1 && getBondOrder(molecule, atomIds[0], atomIds[1]) > 1) / 2;
  return {
    bridgeheadIds,
    atomIds: minBy(
      bridges.filter((atomIds) => atomIds.length > 0),
      getCost,
    ),
  };
}

/** Returns one inner bridge for each separate bridged system. */
export const getInnerBridges = memoizeByIdentity((molecule: Molecule): InnerBridge[] => {
  const bridges: InnerBridge[] = [];
  const rings = getRings(molecule);
  rings.forEach((firstRing, index) => {
    rings.slice(index + 1).forEach((secondRing) => {
      const isKnownSystem = bridges.some(({ bridgeheadIds }) => firstRing.includes(bridgeheadIds[0]));
      const bridge = isKnownSystem ? undefined : findBridge(molecule, firstRing, secondRing);
      if (bridge) bridges.push(bridge);
    });
  });
  return bridges;
});
