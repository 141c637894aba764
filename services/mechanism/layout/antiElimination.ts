import { minBy } from '../../../utils/collections';
import { getAngleDifference } from '../../../utils/geometry';
import {
  type AtomId,
  type AtomPair,
  getElement,
  getHydrogenIds,
  getNeighborIds,
  hasAtom,
  isSp3Carbon,
  type Molecule,
} from '../../chemistry/molecule';
import { findSmallestRing } from '../../chemistry/rings';
import type { Depiction, PositionedMolecule } from '../../depiction/depiction';
import { exchangeBranches, listOtherBonds } from './bondDirections';
import { getBondAngle, getBranchSize } from './conformation';
import { getPartnerIds, type StepChanges } from './stepChanges';

/** A branch with more atoms than an ethyl group is not moved out of a leaving group's way. */
const MAX_EXCHANGED_BRANCH_SIZE = 7;

interface Elimination {
  hydrogenId: AtomId;
  betaId: AtomId;
  alphaId: AtomId;
  leavingId: AtomId;
}

/** Finds neighboring sp³ carbons of a reactant that lose a hydrogen and another atom in one step. */
function findElimination(molecule: Molecule, { brokenBonds }: StepChanges): Elimination | undefined {
  const losses = brokenBonds
    .flat()
    .filter((atomId) => hasAtom(molecule, atomId) && isSp3Carbon(molecule, atomId))
    .map((carbonId) => ({ carbonId, lostId: getPartnerIds(brokenBonds, carbonId)[0] }))
    .filter(({ carbonId, lostId }) => getNeighborIds(molecule, carbonId).includes(lostId));
  const beta = losses.find(({ lostId }) => getElement(molecule, lostId) === 'H');
  const alpha =
    beta &&
    losses.find(
      ({ lostId, carbonId }) =>
        getElement(molecule, lostId) !== 'H' && getNeighborIds(molecule, beta.carbonId).includes(carbonId),
    );
  return (
    beta &&
    alpha && { hydrogenId: beta.lostId, betaId: beta.carbonId, alphaId: alpha.carbonId, leavingId: alpha.lostId }
  );
}

/** Draws the leaving group of an open-chain E2 opposite its hydrogen. */
export function turnLeavingGroupAnti(positioned: PositionedMolecule, changes: StepChanges): PositionedMolecule {
  const { molecule } = positioned;
  const elimination = findElimination(molecule, changes);
  if (!elimination || findSmallestRing(molecule, [elimination.alphaId])) return positioned;
  const { hydrogenId, betaId, alphaId, leavingId } = elimination;
  const leavingBond: AtomPair = [alphaId, leavingId];
  const otherBonds = listOtherBonds(positioned, leavingBond).filter(
    (bond) => bond[1] !== betaId && getBranchSize(molecule, bond) <= MAX_EXCHANGED_BRANCH_SIZE,
  );
  const antiAngle = getBondAngle(positioned, [hydrogenId, betaId]);
  const antiBond = minBy([leavingBond, ...otherBonds], (bond) =>
    getAngleDifference(getBondAngle(positioned, bond), antiAngle),
  );
  return exchangeBranches(positioned, [leavingBond, antiBond]);
}

/** Of the two hydrogens of a ring CH₂, shows that an E2 takes the one on the face opposite the leaving group. */
export function redrawAntiHydrogen(
  depiction: Depiction,
  { molecule }: PositionedMolecule,
  changes: StepChanges,
): Depiction {
  const elimination = findElimination(molecule, changes);
  if (!elimination) return depiction;
  const { hydrogenId, betaId, alphaId, leavingId } = elimination;
  const leavingBond = depiction.bonds.find(({ a, b, stereo }) => a === alphaId && b === leavingId && stereo !== 'none');
  if (!leavingBond || getHydrogenIds(molecule, betaId).length !== 2 || !findSmallestRing(molecule, [alphaId, betaId]))
    return depiction;
  const antiBond = {
    a: betaId,
    b: hydrogenId,
    order: 1,
    stereo: leavingBond.stereo === 'wedge' ? 'dash' : 'wedge',
  } as const;
  return {
    ...depiction,
    bonds: depiction.bonds.map((bond) => ([bond.a, bond.b].includes(hydrogenId) ? antiBond : bond)),
  };
}
