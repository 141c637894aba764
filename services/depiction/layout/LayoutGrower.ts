import { maxBy, minBy, sumBy } from '../../../utils/collections';
import {
  addPoints,
  getAngle,
  getAngleDifference,
  getCentroid,
  getCrossProduct,
  getDistance,
  movePoint,
  type Point,
  rotatePoint,
  subtractPoints,
} from '../../../utils/geometry';
import {
  type AtomId,
  getBondOrder,
  getConnectedAtomIds,
  getHeavyAtoms,
  getHeavyNeighborIds,
  type Molecule,
} from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { areCis } from '../../chemistry/stereo';
import { getRigidFits, mapCoordinates, mirrorCoordinates } from '../alignCoordinates';
import { getIdealAngleSets, GRID_ANGLE, isLinearAtom } from './bondAngles';
import { ReferenceShape } from './ReferenceShape';
import { createRingShape, getRingSystems } from './ringShapes';

const ORIGIN: Point = { x: 0, y: 0 };
const WRONG_GEOMETRY_COST = 1000;
/** Following the reference matters more than the zigzag of a new chain. */
const ZIGZAG_WEIGHT = 0.2;
const COLLISION_DISTANCE = 0.9;
const COLLISION_COST = 40;
const MAX_EXACT_FIT_ERROR = 0.05;

function getPermutations<Item>(items: readonly Item[]): Item[][] {
  if (items.length < 2) return [[...items]];
  return items.flatMap((item, index) =>
    getPermutations(items.filter((_, otherIndex) => otherIndex !== index)).map((rest) => [item, ...rest]),
  );
}

/**
 * Lays a molecule out from its core outward. Each atom keeps the bond directions of the reference drawing where they
 * still suit it, so an unchanged part stays where it was and a displaced branch moves as a rigid whole.
 */
export class LayoutGrower {
  private readonly molecule: Molecule;
  private readonly reference: ReferenceShape;
  private readonly points = new Map<AtomId, Point>();
  private readonly branchSizes = new Map<string, number>();

  constructor(molecule: Molecule, referenceCoordinates: Coordinates) {
    this.molecule = molecule;
    this.reference = new ReferenceShape(molecule, referenceCoordinates);
  }

  grow(): Coordinates {
    this.positionCore();
    // A Map iterates over the entries that are added on the way, which makes this a breadth-first traversal.
    this.points.forEach((_point, atomId) => this.positionNeighbors(atomId));
    return this.points;
  }

  private getPoint(atomId: AtomId): Point {
    return this.points.get(atomId) as Point;
  }

  private getPositionedNeighborIds(atomId: AtomId): AtomId[] {
    return getHeavyNeighborIds(this.molecule, atomId).filter((neighborId) => this.points.has(neighborId));
  }

  private getBranchSize(parentId: AtomId, childId: AtomId): number {
    const key = `${parentId}:${childId}`;
    const size = this.branchSizes.get(key) ?? getConnectedAtomIds(this.molecule, childId, parentId).length;
    this.branchSizes.set(key, size);
    return size;
  }

  /** Measures how near `point` is to the atoms positioned so far, other than the one that it is bonded to. */
  private getCrowding(point: Point, bondedId: AtomId): number {
    let crowding = 0;
    this.points.forEach((other, atomId) => {
      if (atomId === bondedId) return;
      const distance = getDistance(point, other);
      crowding += distance < COLLISION_DISTANCE ? COLLISION_COST : 0.2 / distance ** 4;
    });
    return crowding;
  }

  private getShape(system: readonly AtomId[]): Coordinates {
    return this.reference.hasRingSystem(system)
      ? new Map(system.map((atomId) => [atomId, this.reference.getPoint(atomId)]))
      : createRingShape(this.molecule, system);
  }

  private positionCore(): void {
    const { coordinates } = this.reference;
    const countReferenced = (atomIds: readonly AtomId[]): number =>
      atomIds.filter((atomId) => coordinates.has(atomId)).length;
    const systems = getRingSystems(this.molecule).filter(
      (system) => countReferenced(system) > 1 || coordinates.size === 0,
    );
    if (systems.length > 0)
      return this.positionCoreRings(maxBy(systems, (system) => countReferenced(system) + system.length / 100));

    const isChainAtom = (atomId: AtomId): boolean =>
      !getRingSystems(this.molecule).some((system) => system.includes(atomId));
    const chainIds = getHeavyAtoms(this.molecule)
      .map(({ id }) => id)
      .filter(isChainAtom);
    if (chainIds.length === 0) return this.positionCoreRings(getRingSystems(this.molecule)[0]);
    const bonds = chainIds.flatMap((atomId) =>
      getHeavyNeighborIds(this.molecule, atomId)
        .filter((otherId) => atomId < otherId && isChainAtom(otherId) && this.reference.hasBond(atomId, otherId))
        .map((otherId) => [atomId, otherId]),
    );
    if (bonds.length === 0) {
      const atomId = maxBy(chainIds, (id) => Number(coordinates.has(id)));
      this.points.set(atomId, coordinates.get(atomId) ?? ORIGIN);
      return;
    }
    const center = getCentroid(bonds.map(([atomId]) => this.reference.getPoint(atomId)));
    const centralBond = minBy(bonds, (bond) =>
      sumBy(bond, (atomId) => getDistance(this.reference.getPoint(atomId), center)),
    );
    centralBond.forEach((atomId) => this.points.set(atomId, this.reference.getPoint(atomId)));
  }

  /** A shape that matches its reference atoms sits exactly on them. Any other keeps to the 30° grid. */
  private fitNewShape(shape: Coordinates): ReturnType<typeof getRigidFits> {
    const exactFits = getRigidFits(shape, this.reference.coordinates).filter(
      ({ error }) => error < MAX_EXACT_FIT_ERROR,
    );
    return exactFits.length > 0 ? exactFits : getRigidFits(shape, this.reference.coordinates, GRID_ANGLE);
  }

  private positionCoreRings(system: readonly AtomId[]): void {
    const shape = this.getShape(system);
    const fits = this.reference.hasRingSystem(system) ? [{ coordinates: shape, error: 0 }] : this.fitNewShape(shape);
    const substituentPoints = system
      .flatMap((atomId) => getHeavyNeighborIds(this.molecule, atomId))
      .filter((atomId) => !system.includes(atomId) && this.reference.coordinates.has(atomId))
      .map((atomId) => this.reference.getPoint(atomId));
    const getNearness = (point: Point): number =>
      sumBy(substituentPoints, (other) => 0.01 / (0.1 + getDistance(point, other)));
    const bestFit = minBy(
      fits,
      ({ coordinates, error }) => error + sumBy(Array.from(coordinates.values()), getNearness),
    );
    bestFit.coordinates.forEach((point, atomId) => this.points.set(atomId, point));
  }

  /** Returns the angle by which the drawing around `atomId` has turned from the reference. */
  private getRotation(atomId: AtomId): number {
    const neighborId = this.getPositionedNeighborIds(atomId).find((id) => this.reference.hasBond(atomId, id));
    return neighborId === undefined
      ? 0
      : getAngle(this.getPoint(atomId), this.getPoint(neighborId)) - this.reference.getBondAngle(atomId, neighborId);
  }

  private breaksGeometry(atomId: AtomId, childId: AtomId, childPoint: Point): boolean {
    const partnerId = this.getPositionedNeighborIds(atomId).find((id) => getBondOrder(this.molecule, atomId, id) === 2);
    const substituentId =
      partnerId === undefined ? undefined : this.getPositionedNeighborIds(partnerId).find((id) => id !== atomId);
    if (partnerId === undefined || substituentId === undefined) return false;
    const getSide = (point: Point): number =>
      Math.sign(getCrossProduct(this.getPoint(atomId), this.getPoint(partnerId), point));
    return (
      areCis(this.molecule, [childId, atomId, partnerId, substituentId]) ===
      (getSide(childPoint) !== getSide(this.getPoint(substituentId)))
    );
  }

  private getDirectionCost(atomId: AtomId, childId: AtomId, angle: number): number {
    const point = movePoint(this.getPoint(atomId), angle, 1);
    const weight = Math.sqrt(this.getBranchSize(atomId, childId));
    const baseCost =
      WRONG_GEOMETRY_COST * Number(this.breaksGeometry(atomId, childId, point)) + this.getCrowding(point, atomId);
    if (this.reference.hasBond(atomId, childId)) {
      return (
        baseCost +
        weight * getAngleDifference(angle, this.reference.getBondAngle(atomId, childId) + this.getRotation(atomId))
      );
    }
    // A new bond points away from the rest of the molecule, which extends a chain as a zigzag.
    const [parentId] = this.getPositionedNeighborIds(atomId);
    const [ancestorId] =
      parentId === undefined ? [] : this.getPositionedNeighborIds(parentId).filter((id) => id !== atomId);
    const zigzagAngle = ancestorId === undefined ? 0 : getAngle(this.getPoint(ancestorId), this.getPoint(parentId));
    const farCrowding =
      getHeavyNeighborIds(this.molecule, childId).length > 1
        ? this.getCrowding(movePoint(point, angle, 0.8), atomId)
        : 0;
    // Only one bond can continue the zigzag, so a near miss costs almost as much as a wide one.
    const zigzagCost = ZIGZAG_WEIGHT * weight * getAngleDifference(angle, zigzagAngle) ** 0.25;
    return baseCost + farCrowding / 2 + zigzagCost;
  }

  private chooseAngles(atomId: AtomId, childIds: readonly AtomId[]): number[] {
    const existingAngles = this.getPositionedNeighborIds(atomId).map((id) =>
      getAngle(this.getPoint(atomId), this.getPoint(id)),
    );
    if (this.reference.fitsAtom(atomId)) {
      const rotation = this.getRotation(atomId);
      const angles = childIds.map((childId) => this.reference.getBondAngle(atomId, childId) + rotation);
      const isUsable = (angle: number, index: number): boolean => {
        const point = movePoint(this.getPoint(atomId), angle, 1);
        return !this.breaksGeometry(atomId, childIds[index], point) && this.getCrowding(point, atomId) < COLLISION_COST;
      };
      if (angles.every(isUsable)) return angles;
    }
    const isLinear = isLinearAtom(this.molecule, atomId);
    const angleSets =
      existingAngles.length > 0
        ? getIdealAngleSets(existingAngles, childIds.length, isLinear)
        : getIdealAngleSets([-GRID_ANGLE], childIds.length - 1, isLinear && childIds.length > 1).map((angles) => [
            -GRID_ANGLE,
            ...angles,
          ]);
    return minBy(angleSets.flatMap(getPermutations), (angles) =>
      sumBy(childIds, (childId) => this.getDirectionCost(atomId, childId, angles[childIds.indexOf(childId)])),
    );
  }

  private positionNeighbors(atomId: AtomId): void {
    const childIds = getHeavyNeighborIds(this.molecule, atomId).filter((neighborId) => !this.points.has(neighborId));
    if (childIds.length === 0) return;
    const angles = this.chooseAngles(atomId, childIds);
    childIds.forEach((childId, index) => {
      const length = this.reference.hasBond(atomId, childId)
        ? getDistance(this.reference.getPoint(atomId), this.reference.getPoint(childId))
        : 1;
      this.points.set(childId, movePoint(this.getPoint(atomId), angles[index], length));
    });
    childIds.forEach((childId) => {
      const system = getRingSystems(this.molecule).find((atomIds) => atomIds.includes(childId));
      if (system) this.attachRings(system, atomId, childId);
    });
  }

  private attachRings(system: readonly AtomId[], parentId: AtomId, jointId: AtomId): void {
    const joint = this.getPoint(jointId);
    const transport = (shape: Coordinates, parentAngle: number): Coordinates => {
      const rotation = getAngle(joint, this.getPoint(parentId)) - parentAngle;
      return mapCoordinates(shape, (point) =>
        addPoints(joint, rotatePoint(subtractPoints(point, shape.get(jointId) as Point), rotation)),
      );
    };
    const shape = this.getShape(system);
    const isReferenced = this.reference.hasRingSystem(system) && this.reference.hasBond(jointId, parentId);
    const expected = isReferenced ? transport(shape, this.reference.getBondAngle(jointId, parentId)) : undefined;
    const ringNeighborIds = getHeavyNeighborIds(this.molecule, jointId).filter((atomId) => system.includes(atomId));
    const chainBondCount = getHeavyNeighborIds(this.molecule, jointId).length - ringNeighborIds.length;
    const candidates = [shape, mirrorCoordinates(shape)].flatMap((variant) => {
      const ringAngles = ringNeighborIds.map((atomId) =>
        getAngle(variant.get(jointId) as Point, variant.get(atomId) as Point),
      );
      return getIdealAngleSets(ringAngles, chainBondCount, false)
        .flat()
        .map((parentAngle) => transport(variant, parentAngle));
    });
    const getCost = (candidate: Coordinates): number =>
      sumBy(Array.from(candidate), ([atomId, point]) => {
        const target = (expected ?? this.reference.coordinates).get(atomId);
        const isWrongGeometry = ringNeighborIds.includes(atomId) && this.breaksGeometry(jointId, atomId, point);
        return (
          (target ? getDistance(point, target) : 0) +
          this.getCrowding(point, jointId) +
          WRONG_GEOMETRY_COST * Number(isWrongGeometry)
        );
      });
    const best = minBy(expected && this.reference.fitsAtom(jointId) ? [expected, ...candidates] : candidates, getCost);
    best.forEach((point, atomId) => this.points.set(atomId, point));
  }
}
