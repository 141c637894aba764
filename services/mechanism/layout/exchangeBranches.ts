import { minBy } from '../../../utils/collections';
import { getAngleDifference } from '../../../utils/geometry';
import {
  type AtomId,
  type AtomPair,
  getElement,
  getHeavyNeighborIds,
  getNeighborIds,
  hasAtom,
  isSp3Carbon,
} from '../../chemistry/molecule';
import { findSmallestRing } from '../../chemistry/rings';
import type { PlacedMolecule } from '../../depiction/depiction';
import { getBondAngle, getBranchSize, swingBranch } from './conformation';
import { getPartnerIds, type StepChanges } from './stepChanges';

/** A branch with more atoms than an ethyl group is not moved out of another's way. */
const MAX_EXCHANGED_BRANCH_SIZE = 7;
const MAX_ADJACENT_ANGLE = (130 * Math.PI) / 180;

/** Returns the hydrogen, β carbon, α carbon and leaving atom of a concerted elimination. */
function findElimination({ molecule }: PlacedMolecule, { brokenBonds }: StepChanges): AtomId[] | undefined {
  const losses = brokenBonds
    .flat()
    .filter((atomId) => hasAtom(molecule, atomId) && isSp3Carbon(molecule, atomId))
    .map((carbonId) => [getPartnerIds(brokenBonds, carbonId)[0], carbonId]);
  const beta = losses.find(([lostId]) => getElement(molecule, lostId) === 'H');
  const alpha =
    beta &&
    losses.find(
      ([lostId, carbonId]) =>
        getElement(molecule, lostId) !== 'H' && getNeighborIds(molecule, beta[1]).includes(carbonId),
    );
  return beta && alpha && [beta[0], beta[1], alpha[1], alpha[0]];
}

/** Exchanges the branch beyond `bond` with the small branch of the same open-chain atom that points nearest to `angle`. */
function turnBranchToward(
  placed: PlacedMolecule,
  bond: AtomPair,
  { angle, fixedId }: { angle: number; fixedId: AtomId },
): PlacedMolecule {
  const { molecule } = placed;
  const [centerId] = bond;
  if (findSmallestRing(molecule, [centerId])) return placed;
  const otherBonds = getHeavyNeighborIds(molecule, centerId)
    .filter((atomId) => atomId !== fixedId)
    .map((atomId): AtomPair => [centerId, atomId])
    .filter((other) => getBranchSize(molecule, other) <= MAX_EXCHANGED_BRANCH_SIZE);
  const nearestBond = minBy([bond, ...otherBonds], (other) => getAngleDifference(getBondAngle(placed, other), angle));
  const turn = getBondAngle(placed, nearestBond) - getBondAngle(placed, bond);
  return swingBranch(swingBranch(placed, bond, turn), nearestBond, -turn);
}

/** Draws the leaving group of an E2 opposite its hydrogen. */
export function turnLeavingGroupAnti(placed: PlacedMolecule, changes: StepChanges): PlacedMolecule {
  const elimination = findElimination(placed, changes);
  if (!elimination) return placed;
  const [hydrogenId, betaId, alphaId, leavingId] = elimination;
  return turnBranchToward(placed, [alphaId, leavingId], {
    angle: getBondAngle(placed, [hydrogenId, betaId]),
    fixedId: betaId,
  });
}

/** Draws a migrating carbon next to the atom that it moves to, so that no other bond lies between them. */
export function turnMigrantToDestination(
  placed: PlacedMolecule,
  { arrows, formedBonds, brokenBonds }: StepChanges,
): PlacedMolecule {
  const { molecule } = placed;
  const migrantId = arrows
    .flatMap(({ from }) => from)
    .find(
      (atomId) =>
        hasAtom(molecule, atomId) &&
        getElement(molecule, atomId) === 'C' &&
        [formedBonds, brokenBonds].every((bonds) => getPartnerIds(bonds, atomId).length === 1),
    );
  if (migrantId === undefined) return placed;
  const [[originId], [destinationId]] = [brokenBonds, formedBonds].map((bonds) => getPartnerIds(bonds, migrantId));
  if (!getNeighborIds(molecule, originId).includes(destinationId)) return placed;
  const angle = getBondAngle(placed, [originId, destinationId]);
  const isAdjacent = getAngleDifference(getBondAngle(placed, [originId, migrantId]), angle) < MAX_ADJACENT_ANGLE;
  return isAdjacent ? placed : turnBranchToward(placed, [originId, migrantId], { angle, fixedId: destinationId });
}
