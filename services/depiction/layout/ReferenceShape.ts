import { getAngle, getDistance, type Point } from '../../../utils/geometry';
import { type AtomId, getHeavyNeighborIds, type Molecule } from '../../chemistry/molecule';
import type { Coordinates } from '../../chemistry/openChemLib';
import { areAnglesAcceptable, isLinearAtom } from './bondAngles';
import { getRingSystems } from './ringShapes';

/** A bond that is much shorter or longer in the reference did not exist there. */
const MIN_BOND_LENGTH = 0.6;
const MAX_BOND_LENGTH = 1.3;

/** Says which parts of an earlier drawing still fit a molecule. */
export class ReferenceShape {
  readonly coordinates: Coordinates;
  private readonly molecule: Molecule;

  constructor(molecule: Molecule, coordinates: Coordinates) {
    this.molecule = molecule;
    this.coordinates = coordinates;
  }

  getPoint(atomId: AtomId): Point {
    return this.coordinates.get(atomId) as Point;
  }

  hasBond(firstId: AtomId, secondId: AtomId): boolean {
    if (!this.coordinates.has(firstId) || !this.coordinates.has(secondId)) return false;
    const length = getDistance(this.getPoint(firstId), this.getPoint(secondId));
    return length > MIN_BOND_LENGTH && length < MAX_BOND_LENGTH;
  }

  getBondAngle(fromId: AtomId, toId: AtomId): number {
    return getAngle(this.getPoint(fromId), this.getPoint(toId));
  }

  hasRingSystem(system: readonly AtomId[]): boolean {
    return system.every((atomId) =>
      getHeavyNeighborIds(this.molecule, atomId).every(
        (neighborId) => !system.includes(neighborId) || this.hasBond(atomId, neighborId),
      ),
    );
  }

  /** True when all bonds of the atom are in the reference, at angles that suit its present shape. */
  fitsAtom(atomId: AtomId): boolean {
    const neighborIds = getHeavyNeighborIds(this.molecule, atomId);
    if (!neighborIds.every((neighborId) => this.hasBond(atomId, neighborId))) return false;
    const system = getRingSystems(this.molecule).find((atomIds) => atomIds.includes(atomId)) ?? [];
    const getAngles = (isInRing: boolean): number[] =>
      neighborIds
        .filter((neighborId) => system.includes(neighborId) === isInRing)
        .map((neighborId) => this.getBondAngle(atomId, neighborId));
    return areAnglesAcceptable(getAngles(true), getAngles(false), isLinearAtom(this.molecule, atomId));
  }
}
