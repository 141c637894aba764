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

/** A branch with more atoms than an ethyl group is not moved out of the leaving group's way. */
const MAX_SWAPPED_BRANCH_SIZE = 7;

/** Returns the hydrogen, β carbon, α carbon and leaving atom of a concerted elimination. */
function findElimination({ molecule }: PlacedMolecule, { brokenBonds }: StepChanges): AtomId[] | undefined {
  const losses = brokenBonds
    .flat()
    .filter((atomId) => hasAtom(molecule, atomId) && isSp3Carbon(molecule, atomId))
    .map((carbonId) => [getPartnerIds(brokenBonds, carbonId)[0], carbonId]);
  const beta = losses.find(([lostId]) => getElement(molecule, lostId) === 'H');
  const alpha = beta && losses.find(([, carbonId]) => getNeighborIds(molecule, beta[1]).includes(carbonId));
  return beta && alpha && [beta[0], beta[1], alpha[1], alpha[0]];
}

/** Draws the leaving group of an E2 opposite its hydrogen, by exchanging it with another branch of its carbon. */
export function turnLeavingGroupAnti(placed: PlacedMolecule, changes: StepChanges): PlacedMolecule {
  const { molecule } = placed;
  const elimination = findElimination(placed, changes);
  if (!elimination) return placed;
  const [hydrogenId, betaId, alphaId, leavingId] = elimination;
  const leavingBond: AtomPair = [alphaId, leavingId];
  if (findSmallestRing(molecule, [alphaId]) || getElement(molecule, leavingId) === 'H') return placed;
  const otherBonds = getHeavyNeighborIds(molecule, alphaId)
    .filter((atomId) => atomId !== betaId)
    .map((atomId): AtomPair => [alphaId, atomId])
    .filter((bond) => getBranchSize(molecule, bond) <= MAX_SWAPPED_BRANCH_SIZE);
  const antiAngle = getBondAngle(placed, [hydrogenId, betaId]);
  const antiBond = minBy([leavingBond, ...otherBonds], (bond) =>
    getAngleDifference(getBondAngle(placed, bond), antiAngle),
  );
  const angle = getBondAngle(placed, antiBond) - getBondAngle(placed, leavingBond);
  return swingBranch(swingBranch(placed, leavingBond, angle), antiBond, -angle);
}
