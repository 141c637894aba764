import type { GroupKind } from '../../../data/groupKinds';
import { isDefined, sortBy } from '../../../utils/collections';
import { isHalogen } from '../elements';
import {
  type AtomId,
  getAtom,
  getBondOrder,
  getConnectedAtomIds,
  getElement,
  getHeavyNeighborIds,
  getHydrogenIds,
  getNeighborIds,
  getSubstituentIds,
  isSp3Carbon,
  type Molecule,
} from '../molecule';
import { findSmallestRing, isAromatic } from '../rings';
import type { GroupMatch, GroupMatcher } from './functionalGroup';

const LARGEST_STRAINED_RING_SIZE = 4;

/** Returns a match that covers only `coveredId`, so that the carbons stay available to other groups. */
function createMatch(kind: GroupKind, atomIds: readonly AtomId[], coveredId: AtomId): GroupMatch {
  return { kind, atomIds, coveredAtomIds: [coveredId] };
}

function sortAromaticFirst(molecule: Molecule, atomIds: readonly AtomId[]): AtomId[] {
  return sortBy(atomIds, (atomId) => (isAromatic(molecule, atomId) ? 0 : 1));
}

function areSp3OrAromaticCarbons(molecule: Molecule, atomIds: readonly AtomId[]): boolean {
  return (
    atomIds.length > 0 &&
    atomIds.every((id) => isSp3Carbon(molecule, id) || (getElement(molecule, id) === 'C' && isAromatic(molecule, id)))
  );
}

/** True for a methyl, trifluoromethyl, phenyl or tolyl group on sulfur. */
function isPlainSulfonylSubstituent(molecule: Molecule, branchIds: readonly AtomId[]): boolean {
  const carbonIds = branchIds.filter((atomId) => getElement(molecule, atomId) === 'C');
  const isAryl = carbonIds.length <= 7 && carbonIds.filter((atomId) => isAromatic(molecule, atomId)).length === 6;
  return (
    (carbonIds.length === 1 || isAryl) &&
    branchIds.every((atomId) => ['C', 'H', 'F'].includes(getElement(molecule, atomId)))
  );
}

export const matchSulfonyl: GroupMatcher = (molecule, sulfurId) => {
  if (getElement(molecule, sulfurId) !== 'S') return undefined;
  const oxygenIds = getNeighborIds(molecule, sulfurId, 'O');
  const singleOxygenIds = oxygenIds.filter((oxygenId) => getBondOrder(molecule, sulfurId, oxygenId) === 1);
  const [carbonId] = getNeighborIds(molecule, sulfurId, 'C');
  if (oxygenIds.length !== 3 || singleOxygenIds.length !== 1 || carbonId === undefined) return undefined;
  const [oxygenId] = singleOxygenIds;
  const [attachedId] = getSubstituentIds(molecule, oxygenId, sulfurId);
  if (attachedId === undefined) return undefined;
  if (getElement(molecule, attachedId) === 'H') {
    return { kind: 'sulfonicAcid', atomIds: [sulfurId, oxygenId], coveredAtomIds: [sulfurId, ...oxygenIds] };
  }
  const branchIds = getConnectedAtomIds(molecule, carbonId, sulfurId);
  if (!isSp3Carbon(molecule, attachedId) || !isPlainSulfonylSubstituent(molecule, branchIds)) return undefined;
  return {
    kind: 'sulfonate',
    atomIds: [attachedId, oxygenId, sulfurId],
    coveredAtomIds: [sulfurId, ...oxygenIds, ...branchIds],
  };
};

export const matchGrignard: GroupMatcher = (molecule, magnesiumId) => {
  if (getElement(molecule, magnesiumId) !== 'Mg') return undefined;
  const [carbonId] = getNeighborIds(molecule, magnesiumId, 'C');
  const halogenId = getNeighborIds(molecule, magnesiumId).find((id) => isHalogen(getElement(molecule, id)));
  if (carbonId === undefined || halogenId === undefined) return undefined;
  return { kind: 'grignard', atomIds: [carbonId, magnesiumId, halogenId], coveredAtomIds: [magnesiumId, halogenId] };
};

/** Nitro, azide and diazonium groups, found from the nitrogen that is bonded to carbon. */
export const matchNitrogenCluster: GroupMatcher = (molecule, nitrogenId) => {
  if (getElement(molecule, nitrogenId) !== 'N') return undefined;
  const carbonIds = getNeighborIds(molecule, nitrogenId, 'C');
  if (carbonIds.length !== 1) return undefined;
  const [carbonId] = carbonIds;
  const branchIds = getConnectedAtomIds(molecule, nitrogenId, carbonId);
  const elements = branchIds.map((atomId) => getElement(molecule, atomId)).join('');
  const isCation = getAtom(molecule, nitrogenId).charge === 1;
  if (elements === 'NOO' && isCation) {
    const oxygenIds = sortBy(branchIds.slice(1), (oxygenId) => -getBondOrder(molecule, nitrogenId, oxygenId));
    return { kind: 'nitro', atomIds: [carbonId, nitrogenId, ...oxygenIds], coveredAtomIds: branchIds };
  }
  const atomIds = [carbonId, ...branchIds];
  if (elements === 'NNN' && areSp3OrAromaticCarbons(molecule, carbonIds))
    return { kind: 'azide', atomIds, coveredAtomIds: branchIds };
  if (elements === 'NN' && isCation && isAromatic(molecule, carbonId))
    return { kind: 'diazonium', atomIds, coveredAtomIds: branchIds };
  return undefined;
};

function matchAcetalCarbon(molecule: Molecule, carbonId: AtomId): GroupMatch | undefined {
  if (!isSp3Carbon(molecule, carbonId)) return undefined;
  const oxygenIds = sortBy(
    getNeighborIds(molecule, carbonId, 'O'),
    (oxygenId) => -getHydrogenIds(molecule, oxygenId).length,
  );
  const isPlainOxygen = (oxygenId: AtomId): boolean =>
    getAtom(molecule, oxygenId).charge === 0 &&
    (findSmallestRing(molecule, [oxygenId])?.length ?? Infinity) > LARGEST_STRAINED_RING_SIZE &&
    areSp3OrAromaticCarbons(molecule, getHeavyNeighborIds(molecule, oxygenId));
  if (oxygenIds.length !== 2 || !oxygenIds.every(isPlainOxygen) || getHydrogenIds(molecule, oxygenIds[1]).length > 0)
    return undefined;
  return {
    kind: getHydrogenIds(molecule, oxygenIds[0]).length > 0 ? 'hemiacetal' : 'acetal',
    atomIds: [carbonId, ...oxygenIds],
  };
}

export const matchAcetal: GroupMatcher = (molecule, oxygenId) =>
  getElement(molecule, oxygenId) === 'O'
    ? getNeighborIds(molecule, oxygenId, 'C')
        .map((carbonId) => matchAcetalCarbon(molecule, carbonId))
        .find(isDefined)
    : undefined;

export const matchHalide: GroupMatcher = (molecule, halogenId) => {
  const { element, charge, bonds } = getAtom(molecule, halogenId);
  if (!isHalogen(element) || charge !== 0 || bonds.length !== 1) return undefined;
  const carbon = getAtom(molecule, bonds[0].neighborId);
  const atomIds = [carbon.id, halogenId];
  if (carbon.element !== 'C' || carbon.bonds.length < 3) return undefined;
  if (carbon.bonds.length === 4)
    return createMatch(element === 'F' ? 'alkylFluoride' : 'alkylHalide', atomIds, halogenId);
  return createMatch(isAromatic(molecule, carbon.id) ? 'arylHalide' : 'vinylHalide', atomIds, halogenId);
};

/** True when a carbon of `carbonIds` carries another O, N or S, as in a hydrate or an aminal. */
function hasGeminalHeteroatom(molecule: Molecule, carbonIds: readonly AtomId[], heteroatomId: AtomId): boolean {
  return carbonIds.some(
    (carbonId) =>
      isSp3Carbon(molecule, carbonId) &&
      getSubstituentIds(molecule, carbonId, heteroatomId).some((id) =>
        ['O', 'N', 'S'].includes(getElement(molecule, id)),
      ),
  );
}

export const matchOxygenOrSulfur: GroupMatcher = (molecule, atomId) => {
  const { element, charge, bonds } = getAtom(molecule, atomId);
  if (element !== 'O' && element !== 'S') return undefined;
  const carbonIds = sortAromaticFirst(molecule, getHeavyNeighborIds(molecule, atomId));
  if (!areSp3OrAromaticCarbons(molecule, carbonIds) || hasGeminalHeteroatom(molecule, carbonIds, atomId))
    return undefined;
  const isAryl = isAromatic(molecule, carbonIds[0]);
  const atomIds = [carbonIds[0], atomId, ...carbonIds.slice(1)];
  const createFor = (kinds: { sulfur: GroupKind; aryl: GroupKind; alkyl: GroupKind }): GroupMatch =>
    createMatch(element === 'S' ? kinds.sulfur : isAryl ? kinds.aryl : kinds.alkyl, atomIds, atomId);
  if (charge === -1) return createFor({ sulfur: 'thiolate', aryl: 'phenoxide', alkyl: 'alkoxide' });
  if (charge !== 0 || bonds.length !== 2) return undefined;
  if (carbonIds.length === 1) return createFor({ sulfur: 'thiol', aryl: 'phenol', alkyl: 'alcohol' });
  if (findSmallestRing(molecule, [atomId])?.length === 3)
    return element === 'O' ? createMatch('epoxide', atomIds, atomId) : undefined;
  if (findSmallestRing(molecule, [atomId])?.length === 4)
    return element === 'O' ? createMatch('oxetane', atomIds, atomId) : undefined;
  return createFor({ sulfur: 'sulfide', aryl: 'arylEther', alkyl: 'ether' });
};

export const matchAmine: GroupMatcher = (molecule, nitrogenId) => {
  const { element, charge, bonds } = getAtom(molecule, nitrogenId);
  if (element !== 'N') return undefined;
  const carbonIds = sortAromaticFirst(molecule, getHeavyNeighborIds(molecule, nitrogenId));
  if (!areSp3OrAromaticCarbons(molecule, carbonIds) || hasGeminalHeteroatom(molecule, carbonIds, nitrogenId))
    return undefined;
  const atomIds = [nitrogenId, ...carbonIds];
  if (carbonIds.length === 4) return createMatch('ammonium', atomIds, nitrogenId);
  if (charge !== 0 || bonds.length !== 3 || findSmallestRing(molecule, [nitrogenId])?.length === 3) return undefined;
  if (isAromatic(molecule, carbonIds[0])) return createMatch('arylAmine', atomIds, nitrogenId);
  return createMatch(carbonIds.length === 3 ? 'tertiaryAmine' : 'amine', atomIds, nitrogenId);
};
