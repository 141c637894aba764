import { isHalogen } from '../elements';
import {
  type AtomId,
  findPiPartnerId,
  getAtom,
  getBondOrder,
  getElement,
  getHeavyNeighborIds,
  getHydrogenIds,
  getSubstituentIds,
  type Molecule,
} from '../molecule';
import { isAromatic } from '../rings';
import type { GroupMatch, GroupMatcher } from './functionalGroup';

function findCarbonPartnerId(molecule: Molecule, atomId: AtomId, order: number): AtomId | undefined {
  const partnerId = findPiPartnerId(molecule, atomId);
  if (partnerId === undefined || getBondOrder(molecule, atomId, partnerId) !== order) return undefined;
  return getElement(molecule, atomId) === 'C' && getElement(molecule, partnerId) === 'C' ? partnerId : undefined;
}

/** True for the carbon of C=O or C≡N, and for the nitrogen of NO₂. */
export function isAcceptorAtom(molecule: Molecule, atomId: AtomId): boolean {
  const partnerId = findPiPartnerId(molecule, atomId);
  if (partnerId === undefined || !['C', 'N'].includes(getElement(molecule, atomId))) return false;
  const partnerElement = getElement(molecule, partnerId);
  return partnerElement === 'O' || (partnerElement === 'N' && getBondOrder(molecule, atomId, partnerId) === 3);
}

/** True for a carbon of a C=C outside aromatic rings. */
export function isAlkeneCarbon(molecule: Molecule, atomId: AtomId): boolean {
  return findCarbonPartnerId(molecule, atomId, 2) !== undefined && !isAromatic(molecule, atomId);
}

function matchEnolDerivative(molecule: Molecule, carbonId: AtomId, partnerId: AtomId): GroupMatch | undefined {
  const heteroatom = getSubstituentIds(molecule, carbonId, partnerId)
    .map((atomId) => getAtom(molecule, atomId))
    .find(
      ({ id, element, charge }) =>
        ['O', 'N'].includes(element) && charge === 0 && findPiPartnerId(molecule, id) === undefined,
    );
  if (!heteroatom || getHeavyNeighborIds(molecule, heteroatom.id).some((id) => getElement(molecule, id) !== 'C'))
    return undefined;
  const atomIds = [partnerId, carbonId, heteroatom.id];
  if (heteroatom.element === 'N') return { kind: 'enamine', atomIds };
  return { kind: getHydrogenIds(molecule, heteroatom.id).length > 0 ? 'enol' : 'enolEther', atomIds };
}

function matchMichaelAcceptor(molecule: Molecule, alphaId: AtomId, betaId: AtomId): GroupMatch | undefined {
  const acceptorId = getSubstituentIds(molecule, alphaId, betaId).find((atomId) => isAcceptorAtom(molecule, atomId));
  return acceptorId === undefined
    ? undefined
    : { kind: 'michaelAcceptor', atomIds: [alphaId, betaId, acceptorId], coveredAtomIds: [alphaId, betaId] };
}

export const matchAlkene: GroupMatcher = (molecule, firstId) => {
  const secondId = findCarbonPartnerId(molecule, firstId, 2);
  if (secondId === undefined || [firstId, secondId].some((id) => getAtom(molecule, id).bonds.length !== 3))
    return undefined;
  const substituentIds = [
    ...getSubstituentIds(molecule, firstId, secondId),
    ...getSubstituentIds(molecule, secondId, firstId),
  ];
  return (
    matchEnolDerivative(molecule, firstId, secondId) ??
    matchEnolDerivative(molecule, secondId, firstId) ??
    matchMichaelAcceptor(molecule, firstId, secondId) ??
    matchMichaelAcceptor(molecule, secondId, firstId) ?? {
      kind: substituentIds.some((atomId) => isAlkeneCarbon(molecule, atomId)) ? 'conjugatedAlkene' : 'alkene',
      atomIds: [firstId, secondId],
    }
  );
};

export const matchAlkyne: GroupMatcher = (molecule, firstId) => {
  const secondId = findCarbonPartnerId(molecule, firstId, 3);
  if (secondId === undefined) return undefined;
  const ends = [
    [firstId, secondId],
    [secondId, firstId],
  ];
  if (
    ends.some(([id, partnerId]) =>
      getSubstituentIds(molecule, id, partnerId).some((other) => isHalogen(getElement(molecule, other))),
    )
  )
    return undefined;
  const anionEnd = ends.find(([, outerId]) => getAtom(molecule, outerId).charge === -1);
  if (anionEnd) return { kind: 'acetylide', atomIds: anionEnd };
  if (ends.some(([id]) => getAtom(molecule, id).bonds.length !== 2)) return undefined;
  const terminalEnd = ends.find(([, outerId]) => getHydrogenIds(molecule, outerId).length > 0);
  return terminalEnd ? { kind: 'terminalAlkyne', atomIds: terminalEnd } : { kind: 'internalAlkyne', atomIds: ends[0] };
};
