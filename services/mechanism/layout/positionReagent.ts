import { minBy, sortBy, sumBy, uniqueWith } from '../../../utils/collections';
import {
  addPoints,
  FULL_TURN,
  getAngle,
  getAngleDifference,
  getBounds,
  getCentroid,
  getCorners,
  getDistance,
  interpolatePoints,
  movePoint,
  type Point,
  rotatePoint,
  subtractPoints,
} from '../../../utils/geometry';
import { type AtomId, type AtomPair, getBondOrder, hasAtom, type Molecule } from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { mapCoordinates } from '../../depiction/alignCoordinates';
import type { PositionedMolecule } from '../../depiction/depiction';
import { CONTACT_DISTANCE, getPoint } from './conformation';
import { getCrowding, getFigureWidth } from './crowding';
import { type DrawnFragment, drawFragment } from './drawFragment';
import type { StepChanges } from './stepChanges';

const DIRECTION_COUNT = 24;
const ROTATION_COUNT = 12;
const DISTANCES = [CONTACT_DISTANCE + 0.15, CONTACT_DISTANCE + 0.6, CONTACT_DISTANCE + 1.2];
const MAX_SITE_COUNT = 8;
/** Spreads the sites, so that they include more than one side of the reaction center. */
const MIN_SITE_SPACING = 0.7;
const REACTION_CENTER_RADIUS = 0.55;
/** Atoms further than this from the reaction center are out of a reagent's reach. */
const NEIGHBORHOOD_RADIUS = 6;

/** The relative costs of a placement's faults. */
const WEIGHTS = {
  crowding: 2,
  /** Atoms in the way of the arrow between the two reaction centers. */
  blockedByFixed: 0.12,
  blockedByReagent: 0.5,
  extraDistance: 0.9,
  verticalApproach: 0.2,
  unevenContacts: 3,
  figureWidth: 0.2,
  offBackside: 2.2,
  /** The reagent comes from another side than the one on which it ends up. */
  offDestination: 0.6,
};

interface ReagentPlacement {
  cost: number;
  draw: () => DrawnFragment;
}

export interface PlacementContext {
  changes: StepChanges;
  /** The fragments that already have their position. */
  fixed: readonly DrawnFragment[];
  /** Where the reagent's atoms stand in the product, if it joins the substrate. */
  productCoordinates: Coordinates;
}

/** Returns the pairs of a fixed atom and an atom of `reagent` that bond, or else that exchange electrons. */
export function findContacts(
  reagent: Molecule,
  { changes, fixed }: Omit<PlacementContext, 'productCoordinates'>,
): AtomPair[] {
  const isFixed = (atomId: AtomId): boolean => fixed.some(({ molecule }) => hasAtom(molecule, atomId));
  const orient = (pairs: readonly AtomPair[]): AtomPair[] =>
    pairs
      .flatMap(([firstId, secondId]): AtomPair[] => [
        [firstId, secondId],
        [secondId, firstId],
      ])
      .filter(([fixedId, reagentId]) => isFixed(fixedId) && hasAtom(reagent, reagentId));
  const bondContacts = orient(changes.formedBonds);
  return bondContacts.length > 0 ? bondContacts : orient(changes.arrows.map(({ from, to }) => [from[0], to[0]]));
}

/** Returns the point at which a fragment reacts: its contact atoms, shifted toward the π bond that attacks from one. */
function getReactionCenter(
  { molecule, coordinates }: PositionedMolecule,
  contactIds: readonly AtomId[],
  { arrows }: StepChanges,
): Point {
  const center = getCentroid(contactIds.map((atomId) => getPoint(coordinates, atomId)));
  const piArrow = arrows.find(
    ({ from, to }) =>
      from.length === 2 &&
      from.includes(contactIds[0]) &&
      to.some((atomId) => !hasAtom(molecule, atomId)) &&
      from.every((atomId) => hasAtom(molecule, atomId)) &&
      getBondOrder(molecule, from[0], from[1]) > 1,
  );
  if (!piArrow || contactIds.length > 1) return center;
  return interpolatePoints(center, getCentroid(piArrow.from.map((atomId) => getPoint(coordinates, atomId))), 0.6);
}

interface Orientation {
  /** Maps a point of the reagent to its offset from the reagent's reaction center. */
  mapPoint: (point: Point) => Point;
  offsets: readonly Point[];
  contactOffsets: readonly Point[];
  cost: number;
}

/** A textbook prints H–Br level or upright, and the bonds of a chain or a ring at 30° and 90°, not at 60°. */
function getTiltCost(bondAngles: readonly number[]): number {
  const slopes = bondAngles.map((angle) => Math.abs(Math.sin(angle)));
  if (slopes.length === 1) return slopes[0] < 0.1 ? 0 : slopes[0] > 0.95 ? 0.15 : 0.4;
  return (0.4 * slopes.filter((slope) => slope > 0.7 && slope < 0.95).length) / Math.max(1, slopes.length);
}

function listOrientations(reagent: DrawnFragment, contactIds: readonly AtomId[], changes: StepChanges): Orientation[] {
  const center = getReactionCenter(reagent, contactIds, changes);
  const { atoms: points, bonds } = reagent.depiction;
  const rotationCount = points.length === 1 ? 1 : ROTATION_COUNT;
  return (points.length > 2 ? [1, -1] : [1]).flatMap((mirror) =>
    Array.from({ length: rotationCount }, (_, index) => {
      const mapPoint = (point: Point): Point => {
        const { x, y } = subtractPoints(point, center);
        return rotatePoint({ x: mirror * x, y }, (index * FULL_TURN) / ROTATION_COUNT);
      };
      const getOffset = (atomId: AtomId): Point => mapPoint(getPoint(reagent.coordinates, atomId));
      const cost = getTiltCost(bonds.map(({ a, b }) => getAngle(getOffset(a), getOffset(b))));
      return { mapPoint, offsets: points.map(mapPoint), contactOffsets: contactIds.map(getOffset), cost };
    }),
  );
}

/** Returns the direction from which the reagent should come, and how much a deviation costs per radian. */
function findApproach(
  [[fixedId, reagentId], ...otherContacts]: readonly AtomPair[],
  coordinates: Coordinates,
  { changes: { backsideAttack }, productCoordinates }: PlacementContext,
): { angle: number; weight: number } {
  const origin = getPoint(coordinates, fixedId);
  if (backsideAttack?.centerId === fixedId)
    return { angle: getAngle(getPoint(coordinates, backsideAttack.leavingId), origin), weight: WEIGHTS.offBackside };
  const destination = productCoordinates.get(reagentId);
  return destination && productCoordinates.has(fixedId)
    ? {
        angle: getAngle(getPoint(productCoordinates, fixedId), destination),
        weight: WEIGHTS.offDestination / (1 + otherContacts.length),
      }
    : { angle: 0, weight: 0 };
}

/** The surroundings of the atoms with which a reagent reacts. */
interface Encounter {
  contacts: readonly AtomPair[];
  /** Those of the fixed fragments. */
  coordinates: Coordinates;
  /** The reaction center of the fixed fragments. */
  origin: Point;
  /** The part of their outline that is near `origin`. */
  outline: readonly Point[];
  corners: readonly Point[];
}

function describeEncounter(reagent: PositionedMolecule, context: PlacementContext): Encounter {
  const { changes, fixed } = context;
  const coordinates = new Map(fixed.flatMap((fragment) => Array.from(fragment.coordinates)));
  const fullOutline = fixed.flatMap((fragment) => fragment.outline);
  const getSiteId = (positioned: PositionedMolecule): AtomId =>
    [...changes.activeAtomIds, ...positioned.coordinates.keys()].find((atomId) =>
      positioned.coordinates.has(atomId),
    ) as AtomId;
  const foundContacts = findContacts(reagent.molecule, context);
  const contacts: AtomPair[] = foundContacts.length > 0 ? foundContacts : [[getSiteId(fixed[0]), getSiteId(reagent)]];
  const fixedIds = contacts.map(([atomId]) => atomId);
  const { molecule } = fixed.find((fragment) => hasAtom(fragment.molecule, fixedIds[0])) as DrawnFragment;
  const origin = getReactionCenter({ molecule, coordinates }, fixedIds, changes);
  const outline = fullOutline.filter((point) => getDistance(point, origin) < NEIGHBORHOOD_RADIUS);
  return { contacts, coordinates, origin, outline, corners: getCorners(getBounds(fullOutline)) };
}

/** Returns the best points for the reagent's reaction center, judged without the rest of the reagent. */
function listSites(
  { contacts, coordinates, origin, outline }: Encounter,
  context: PlacementContext,
): { point: Point; cost: number }[] {
  const approach = findApproach(contacts, coordinates, context);
  const bystanders = outline.filter((point) => getDistance(point, origin) > REACTION_CENTER_RADIUS);
  const sites = DISTANCES.flatMap((distance) =>
    Array.from({ length: DIRECTION_COUNT }, (_, index) => {
      const angle = (index * FULL_TURN) / DIRECTION_COUNT;
      const point = movePoint(origin, angle, distance);
      const cost =
        WEIGHTS.crowding * getCrowding(point, bystanders) +
        WEIGHTS.blockedByFixed * getCrowding(movePoint(origin, angle, 1), bystanders) +
        approach.weight * getAngleDifference(angle, approach.angle) +
        WEIGHTS.extraDistance * (distance - DISTANCES[0]) +
        WEIGHTS.verticalApproach * Math.abs(Math.sin(angle));
      return { point, cost };
    }),
  );
  const bestSites = sortBy(sites, ({ cost }) => cost).slice(0, sites.length / 2);
  return uniqueWith(bestSites, (first, second) => getDistance(first.point, second.point) < MIN_SITE_SPACING).slice(
    0,
    MAX_SITE_COUNT,
  );
}

/** Returns the cost of a reagent in `orientation` with its reaction center at `site`. */
function getOrientationCost({ offsets, contactOffsets, cost }: Orientation, site: Point, encounter: Encounter): number {
  const { contacts, coordinates, origin, outline, corners } = encounter;
  const points = offsets.map((offset) => addPoints(site, offset));
  const passage = [interpolatePoints(origin, site, 0.5)];
  const contactErrors = contacts.map(
    ([fixedId], index) =>
      getDistance(getPoint(coordinates, fixedId), addPoints(site, contactOffsets[index])) - DISTANCES[0],
  );
  return (
    cost +
    WEIGHTS.crowding * sumBy(points, (point) => getCrowding(point, outline)) +
    WEIGHTS.blockedByReagent * sumBy(points, (point) => getCrowding(point, passage)) +
    (contacts.length > 1 ? WEIGHTS.unevenContacts * sumBy(contactErrors, (error) => error ** 2) : 0) +
    WEIGHTS.figureWidth * getFigureWidth([...points, ...corners])
  );
}

/** Returns the most promising positions for `reagent` beside the atoms that it reacts with, best first. */
export function listReagentPlacements(reagent: PositionedMolecule, context: PlacementContext): ReagentPlacement[] {
  const { changes } = context;
  const encounter = describeEncounter(reagent, context);
  const contactIds = encounter.contacts.map(([, atomId]) => atomId);
  const orientations = listOrientations(drawFragment(reagent, changes), contactIds, changes);
  const placements = listSites(encounter, context).map(({ point: site, cost }): ReagentPlacement => {
    const orientation = minBy(orientations, (candidate) => getOrientationCost(candidate, site, encounter));
    const coordinates = mapCoordinates(reagent.coordinates, (point) => addPoints(site, orientation.mapPoint(point)));
    return {
      cost: cost + getOrientationCost(orientation, site, encounter),
      draw: () => drawFragment({ molecule: reagent.molecule, coordinates }, changes, { target: encounter.origin }),
    };
  });
  return sortBy(placements, ({ cost }) => cost);
}
