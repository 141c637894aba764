import { GROUP_NAMES } from '../../../../data/groupKinds';
import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/carbonyl.json';
import COMMON_STEPS from '../../../../data/steps/common.json';
import PURPOSES from '../../../../data/text/carbonylPurposes.json';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  findPiPartnerId,
  getElement,
  getHydrogenIds,
  getNeighborIds,
  isCarbonylCarbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import type { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, HYDRONIUM, type Participant, protonate } from '../../mechanism/protonTransfers';
import { getElementName, getHalideName } from '../../naming';
import { removeReagentFragments } from '../../products';

/** A C=O, C=N or C≡N bond. `atomIds` starts with its carbon and its heteroatom. */
export interface Electrophile {
  atomIds: readonly AtomId[];
  name: string;
}

/** The atoms of a tetrahedral intermediate, as [carbon, heteroatom that donates, leaving atom]. */
export interface Departure {
  atomIds: readonly AtomId[];
  leavingGroup: string;
}

/** The atom that forms the new bond and, for a hydride or an organometallic, the metal whose bond supplies the pair. */
interface NucleophileRoles {
  nucleophile: AtomId;
  metal?: AtomId;
}

const HYDRIDE_CARRIERS = ['B', 'Al'];
const CARBANION_CARRIERS = ['Mg', 'Cu'];

export function addNucleophile(mechanism: Mechanism, participant: Participant): NucleophileRoles {
  const atomId = addParticipant(mechanism, participant);
  const { molecule } = mechanism;
  if (HYDRIDE_CARRIERS.includes(getElement(molecule, atomId))) {
    return { nucleophile: getHydrogenIds(molecule, atomId)[0], metal: atomId };
  }
  const metal = getNeighborIds(molecule, atomId).find((id) => CARBANION_CARRIERS.includes(getElement(molecule, id)));
  return { nucleophile: atomId, metal };
}

export function getAtomName(molecule: Molecule, atomId: AtomId): string {
  return getElementName(getElement(molecule, atomId));
}

export function toElectrophile({ kind, atomIds }: FunctionalGroup): Electrophile {
  return { atomIds, name: GROUP_NAMES[kind] };
}

/** Adds `participant` to the carbon of `electrophile`, from both faces. */
export function attackElectrophile(
  mechanism: Mechanism,
  participant: Participant,
  { atomIds: [carbon, heteroatom], name }: Electrophile,
): NucleophileRoles {
  const { nucleophile, metal } = addNucleophile(mechanism, participant);
  const roles = { nucleophile, carbon, heteroatom };
  const values = { nucleophile: participant.name, site: name, heteroatom: getAtomName(mechanism.molecule, heteroatom) };
  if (metal === undefined) {
    mechanism.applyStep(COMMON_STEPS.piBondAttack, roles, values);
  } else {
    const isHydride = getElement(mechanism.molecule, nucleophile) === 'H';
    mechanism.applyStep(isHydride ? STEPS.hydrideDelivery : STEPS.carbanionDelivery, { ...roles, metal }, values);
  }
  return { nucleophile, metal };
}

export function collapseIntermediate(
  mechanism: Mechanism,
  { atomIds: [carbon, heteroatom, leavingAtom], leavingGroup }: Departure,
): void {
  mechanism.applyStep(
    COMMON_STEPS.collapse,
    { carbon, heteroatom, leavingGroup: leavingAtom },
    { leavingGroup, heteroatom: getAtomName(mechanism.molecule, heteroatom) },
  );
}

/** Names the anion that an acid halide, anhydride, ester or amide expels. */
export function getLeavingGroupName(molecule: Molecule, { kind, atomIds: [, , leavingId] }: FunctionalGroup): string {
  if (kind === 'acidHalide') return getHalideName(getElement(molecule, leavingId));
  if (kind === 'anhydride') return 'a carboxylate';
  if (kind !== 'ester') return 'a nitrogen anion';
  if (getNeighborIds(molecule, leavingId).some((id) => isAromatic(molecule, id))) return 'a phenoxide';
  const isMethyl = getNeighborIds(molecule, leavingId).some((id) => getHydrogenIds(molecule, id).length === 3);
  return isMethyl ? 'methoxide' : 'an alkoxide';
}

/** Adds `participant` to an acid derivative and expels the leaving group, which restores the C=O. */
export function replaceLeavingGroup(
  mechanism: Mechanism,
  participant: Participant,
  site: FunctionalGroup,
): NucleophileRoles {
  const leavingGroup = getLeavingGroupName(mechanism.molecule, site);
  const roles = attackElectrophile(mechanism, participant, toElectrophile(site));
  collapseIntermediate(mechanism, { atomIds: site.atomIds, leavingGroup });
  return roles;
}

function getAnionName(molecule: Molecule, atomId: AtomId): string {
  const [carbonId] = getNeighborIds(molecule, atomId, 'C');
  if (getElement(molecule, atomId) === 'N') return 'nitrogen anion';
  if (isCarbonylCarbon(molecule, carbonId)) return 'carboxylate';
  return isAromatic(molecule, carbonId) ? 'phenoxide' : 'alkoxide';
}

/** Protonates every oxygen or nitrogen anion of the fragments that come from `reactant`. */
export function neutralizeAnions(mechanism: Mechanism, reactant: Molecule, acid: Species = HYDRONIUM): void {
  const molecule = removeReagentFragments(mechanism.molecule, reactant);
  const anions = molecule.atoms.filter(
    ({ id, element, charge }) =>
      charge === -1 && ['O', 'N'].includes(element) && getNeighborIds(molecule, id, 'N').length === 0,
  );
  const names = anions.map(({ id }) => getAnionName(molecule, id));
  anions.forEach(({ id }, index) => {
    const earlierCount = names.slice(0, index).filter((name) => name === names[index]).length;
    const site = `${['', 'other '][earlierCount] ?? 'remaining '}${names[index]}`;
    protonate(mechanism, id, { acid, site, purpose: acid === HYDRONIUM ? PURPOSES.workup : '' });
    if (index === 1) mechanism.allowSwappingLastSteps();
  });
}

/** Adds `participant` to the β carbon of a `michaelAcceptor` and returns the atom that has bonded there. */
export function attackBetaCarbon(mechanism: Mechanism, participant: Participant, site: FunctionalGroup): AtomId {
  const [alpha, beta, carbon] = site.atomIds;
  const heteroatom = findPiPartnerId(mechanism.molecule, carbon) as AtomId;
  const { nucleophile, metal } = addNucleophile(mechanism, participant);
  const roles = { nucleophile, alpha, beta, carbon, heteroatom };
  const values = { nucleophile: participant.name, heteroatom: getAtomName(mechanism.molecule, heteroatom) };
  if (metal === undefined) mechanism.applyStep(STEPS.conjugateAttack, roles, values);
  else mechanism.applyStep(STEPS.conjugateDelivery, { ...roles, metal }, values);
  return nucleophile;
}

/** `atomIds` is [α carbon, carbon, heteroatom] of an enolate or an enamine. */
export function protonateAlphaCarbon(
  mechanism: Mechanism,
  [alpha, carbon, heteroatom]: readonly AtomId[],
  acid: Participant,
): void {
  const acidId = addParticipant(mechanism, acid);
  mechanism.applyStep(
    COMMON_STEPS.enolProtonation,
    { alpha, carbon, heteroatom, acid: acidId, hydrogen: getHydrogenIds(mechanism.molecule, acidId)[0] },
    { acid: acid.name, heteroatom: getAtomName(mechanism.molecule, heteroatom) },
  );
}
