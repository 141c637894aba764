import { minBy, sumBy } from '../../../utils/collections';
import {
  FULL_TURN,
  getAngle,
  getCentroid,
  getDistance,
  interpolatePoints,
  movePoint,
  type Point,
} from '../../../utils/geometry';
import { memoizeByIdentity } from '../../../utils/memoize';
import { type AtomId, buildMolecule, getHeavyNeighborIds, type Molecule } from '../../chemistry/molecule';
import { type Coordinates, inventCoordinates } from '../../chemistry/openChemLib';
import { getRings } from '../../chemistry/rings';
import { getInnerBridges, type InnerBridge } from './bridges';

const BRIDGE_BOW = 0.36;

/** Returns the atoms of each set of rings that share atoms. A single ring keeps its bonding order. */
export const getRingSystems = memoizeByIdentity((molecule: Molecule): AtomId[][] =>
  getRings(molecule).reduce<AtomId[][]>((systems, ring) => {
    const touchingSystems = systems.filter((system) => ring.some((atomId) => system.includes(atomId)));
    const mergedSystem = Array.from(new Set([...touchingSystems.flat(), ...ring]));
    return [...systems.filter((system) => !touchingSystems.includes(system)), mergedSystem];
  }, []),
);

function createPolygon(atomIds: readonly AtomId[]): Coordinates {
  const radius = 0.5 / Math.sin(Math.PI / atomIds.length);
  return new Map(
    atomIds.map((atomId, index) => [
      atomId,
      movePoint({ x: 0, y: 0 }, (index * FULL_TURN) / atomIds.length - Math.PI / 2, radius),
    ]),
  );
}

function layOutSkeleton(molecule: Molecule, atomIds: readonly AtomId[]): Coordinates {
  const bonds = atomIds.flatMap((a) =>
    getHeavyNeighborIds(molecule, a)
      .filter((b) => a < b && atomIds.includes(b))
      .map((b) => ({ a, b, order: 1 })),
  );
  const skeleton = buildMolecule(
    atomIds.map((id) => ({
      id,
      element: 'C',
      charge: 0,
      hydrogenCount: 4 - bonds.filter(({ a, b }) => a === id || b === id).length,
    })),
    bonds,
  );
  const rings = getRings(skeleton);
  return rings.length === 1 && rings[0].length === atomIds.length
    ? createPolygon(rings[0])
    : inventCoordinates(skeleton);
}

/** Draws the bridge across the outer ring, bowed to the side with more room. */
function addBridge(outerShape: Coordinates, { bridgeheadIds, atomIds }: InnerBridge): Coordinates {
  const [start, end] = bridgeheadIds.map((atomId) => outerShape.get(atomId) as Point);
  const outerPoints = Array.from(outerShape.values());
  const candidates = [1, -1].map((side) =>
    atomIds.map((_, index) =>
      movePoint(
        interpolatePoints(start, end, (index + 1) / (atomIds.length + 1)),
        getAngle(start, end) + Math.PI / 2,
        side * BRIDGE_BOW,
      ),
    ),
  );
  const points = minBy(candidates, (candidate) =>
    sumBy(outerPoints, (point) => getDistance(point, getCentroid(candidate)) ** -4),
  );
  return new Map([...outerShape, ...atomIds.map((atomId, index) => [atomId, points[index]] as const)]);
}

/** Returns regular coordinates for a ring system, in a frame of its own. */
export function createRingShape(molecule: Molecule, system: readonly AtomId[]): Coordinates {
  const bridge = getInnerBridges(molecule).find(({ bridgeheadIds }) => system.includes(bridgeheadIds[0]));
  if (!bridge) return layOutSkeleton(molecule, system);
  return addBridge(
    layOutSkeleton(
      molecule,
      system.filter((atomId) => !bridge.atomIds.includes(atomId)),
    ),
    bridge,
  );
}
