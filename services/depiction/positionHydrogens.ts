import { maxBy } from '../../utils/collections';
import { getAngle, getAngularGaps, getDistance, movePoint, type Point } from '../../utils/geometry';
import { type AtomId, getHydrogenIds, getNeighborIds, isCarbonylCarbon, type Molecule } from '../chemistry/molecule';
import type { Coordinates } from '../chemistry/openChemLib';
import type { PositionedMolecule } from './depiction';

const HYDROGEN_BOND_LENGTH = 0.85;
const TRIGONAL_ANGLE = (2 * Math.PI) / 3;
const MIN_GAP_ANGLE = Math.PI / 2 - 0.01;

function getCandidateAngles(bondAngles: readonly number[], isLinear: boolean): number[] {
  if (bondAngles.length === 1)
    return isLinear ? [bondAngles[0] + Math.PI] : [bondAngles[0] + TRIGONAL_ANGLE, bondAngles[0] - TRIGONAL_ANGLE];
  const gaps = getAngularGaps(bondAngles);
  const usableGaps = gaps.filter(({ width }, index) => index === 0 || (bondAngles.length > 2 && width > MIN_GAP_ANGLE));
  return usableGaps.map(({ startAngle, width }) => startAngle + width / 2);
}

/** A textbook draws these although the formula is skeletal. */
export function getAldehydeHydrogenIds(molecule: Molecule): AtomId[] {
  return molecule.atoms
    .filter(({ id }) => isCarbonylCarbon(molecule, id))
    .flatMap(({ id }) => getHydrogenIds(molecule, id));
}

/** Adds coordinates for each of `hydrogenIds` that has none, in the emptiest direction around its parent atom. */
export function positionHydrogens(
  { molecule, coordinates }: PositionedMolecule,
  hydrogenIds: readonly AtomId[],
): Coordinates {
  const positioned = new Map(coordinates);
  hydrogenIds.forEach((hydrogenId) => {
    const [parentId] = getNeighborIds(molecule, hydrogenId);
    const parent = positioned.get(parentId);
    if (positioned.has(hydrogenId) || !parent) return;
    const neighborIds = getNeighborIds(molecule, parentId);
    const bondAngles = neighborIds
      .filter((atomId) => positioned.has(atomId))
      .map((atomId) => getAngle(parent, positioned.get(atomId) as Point));
    const isLinear = molecule.atomsById[parentId]?.bonds.some((bond) => bond.order === 3) ?? false;
    const otherPoints = Array.from(positioned.values()).filter((point) => point !== parent);
    const candidates = getCandidateAngles(bondAngles, isLinear).map((angle) =>
      movePoint(parent, angle, HYDROGEN_BOND_LENGTH),
    );
    // The inverse fourth power makes near atoms count far more than distant ones.
    positioned.set(
      hydrogenId,
      maxBy(
        candidates,
        (candidate) => -otherPoints.reduce((crowding, point) => crowding + getDistance(point, candidate) ** -4, 0),
      ),
    );
  });
  return positioned;
}
