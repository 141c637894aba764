import type { DrawingBond } from '../../database/schemas';
import { maxBy, sortBy } from '../../utils/collections';
import { getAngle, getAngleDifference, getCrossProduct, movePoint, type Point } from '../../utils/geometry';
import { type AtomId, getAtom, getHeavyNeighborIds, getNeighborIds } from '../chemistry/molecule';
import { findSmallestRing } from '../chemistry/rings';
import { getConfiguredCenterIds, invertConfiguration, isClockwise } from '../chemistry/stereo';
import type { PositionedMolecule } from './depiction';
import { getInnerBridges } from './layout/bridges';

const ORIGIN: Point = { x: 0, y: 0 };
/** An undrawn hydrogen lies behind the wedge; a small offset toward it also settles a T-shaped center. */
const HIDDEN_HYDROGEN_OFFSET = 0.01;

export type Wedge = Pick<DrawingBond, 'a' | 'b' | 'stereo'>;

/** Returns the configuration that one wedge or dash gives to the four-bonded atom at its narrow end. */
export function readWedge(
  { molecule, coordinates }: PositionedMolecule,
  { a: centerId, b: raisedId, stereo }: Wedge,
): AtomId[] {
  const getDirection = (atomId: AtomId): number =>
    getAngle(coordinates.get(centerId) as Point, coordinates.get(atomId) as Point);
  const otherIds = getNeighborIds(molecule, centerId).filter((atomId) => atomId !== raisedId);
  const [first, second, third] = otherIds.map((atomId) =>
    coordinates.has(atomId)
      ? movePoint(ORIGIN, getDirection(atomId), 1)
      : movePoint(ORIGIN, getDirection(raisedId), HIDDEN_HYDROGEN_OFFSET),
  );
  const neighborIds = [raisedId, ...otherIds];
  return getCrossProduct(first, second, third) > 0 === (stereo === 'wedge')
    ? neighborIds
    : invertConfiguration(neighborIds);
}

function createWedge(positioned: PositionedMolecule, centerId: AtomId, neighborId: AtomId): Wedge {
  const wedge: Wedge = { a: centerId, b: neighborId, stereo: 'wedge' };
  return isClockwise(positioned.molecule, centerId, readWedge(positioned, wedge))
    ? wedge
    : { ...wedge, stereo: 'dash' };
}

/**
 * Prefers, in this order: a bond outside rings or onto an inner bridge, to an atom that is no stereocenter, to a
 * functional group, to a terminal atom. A substitution then shows its inversion on the group that changed.
 */
function scoreWedgeBond({ molecule }: PositionedMolecule, centerId: AtomId, neighborId: AtomId): number {
  const isOntoBridge = getInnerBridges(molecule).some(
    ({ bridgeheadIds, atomIds }) => bridgeheadIds.includes(centerId) && atomIds.includes(neighborId),
  );
  const { element, bonds } = getAtom(molecule, neighborId);
  const isFunctional = element !== 'C' || bonds.some((bond) => bond.order === 3);
  return (
    8 * Number(isOntoBridge || !findSmallestRing(molecule, [centerId, neighborId])) +
    4 * Number(!getAtom(molecule, neighborId).configuration) +
    2 * Number(isFunctional) +
    Number(getHeavyNeighborIds(molecule, neighborId).length === 1)
  );
}

/** Returns the wedges and dashes that show each configuration: one per center, or a pair where four bonds are drawn. */
export function assignWedges(positioned: PositionedMolecule): Wedge[] {
  const { molecule, coordinates } = positioned;
  const wedges: Wedge[] = [];
  const getFreeNeighborIds = (centerId: AtomId): AtomId[] =>
    getNeighborIds(molecule, centerId).filter(
      (atomId) => coordinates.has(atomId) && !wedges.some(({ a, b }) => a === atomId && b === centerId),
    );
  const centerIds = getConfiguredCenterIds(molecule).filter((centerId) => coordinates.has(centerId));
  const getBestScore = (centerId: AtomId): number =>
    Math.max(...getFreeNeighborIds(centerId).map((atomId) => scoreWedgeBond(positioned, centerId, atomId)));

  // A center with poor options chooses first, so that its neighbors do not take its only bond.
  sortBy(centerIds, getBestScore).forEach((centerId) => {
    const neighborIds = getFreeNeighborIds(centerId);
    const wedge = createWedge(
      positioned,
      centerId,
      maxBy(neighborIds, (atomId) => scoreWedgeBond(positioned, centerId, atomId)),
    );
    wedges.push(wedge);
    if (neighborIds.length < 4) return;
    const getDirection = (atomId: AtomId): number =>
      getAngle(coordinates.get(centerId) as Point, coordinates.get(atomId) as Point);
    const [partner] = sortBy(
      neighborIds.filter((atomId) => atomId !== wedge.b && scoreWedgeBond(positioned, centerId, atomId) >= 12),
      (atomId) => getAngleDifference(getDirection(atomId), getDirection(wedge.b)),
    )
      .map((atomId) => createWedge(positioned, centerId, atomId))
      .filter(({ stereo }) => stereo !== wedge.stereo);
    if (partner) wedges.push(partner);
  });
  return wedges;
}
