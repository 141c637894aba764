import { isHalogen } from '../elements';
import {
  type AtomId,
  findPiPartnerId,
  getAtom,
  getBondOrder,
  getElement,
  getHydrogenIds,
  getNeighborIds,
  getSubstituentIds,
  isCarbonylCarbon,
  type Molecule,
} from '../molecule';
import { findSmallestRing } from '../rings';
import type { GroupMatch, GroupMatcher } from './functionalGroup';

function isCarbonOrHydrogen(molecule: Molecule, atomId: AtomId): boolean {
  return ['C', 'H'].includes(getElement(molecule, atomId));
}

function matchAcylOxygen(
  molecule: Molecule,
  [carbonId, oxygenId, esterOxygenId]: readonly AtomId[],
): GroupMatch | undefined {
  const atomIds = [carbonId, oxygenId, esterOxygenId];
  const { charge } = getAtom(molecule, esterOxygenId);
  if (charge !== 0) return charge === -1 ? { kind: 'carboxylate', atomIds } : undefined;
  if (getHydrogenIds(molecule, esterOxygenId).length > 0) return { kind: 'carboxylicAcid', atomIds };
  const [attachedId] = getSubstituentIds(molecule, esterOxygenId, carbonId);
  if (attachedId === undefined || getElement(molecule, attachedId) !== 'C') return undefined;
  if (!isCarbonylCarbon(molecule, attachedId)) return { kind: 'ester', atomIds };
  return { kind: 'anhydride', atomIds: [...atomIds, attachedId, findPiPartnerId(molecule, attachedId) as AtomId] };
}

/** Matches a ring nitrogen, neutral or anionic, between exactly two acyl groups. */
function matchImide(molecule: Molecule, [carbonId, oxygenId, nitrogenId]: readonly AtomId[]): GroupMatch | undefined {
  const { charge } = getAtom(molecule, nitrogenId);
  const substituentIds = getSubstituentIds(molecule, nitrogenId, carbonId);
  const acylIds = substituentIds.filter((id) => isCarbonylCarbon(molecule, id));
  const [otherCarbonId] = acylIds;
  const isCyclicImide =
    acylIds.length === 1 &&
    substituentIds.length === 2 + charge &&
    substituentIds.every((id) => isCarbonOrHydrogen(molecule, id)) &&
    getNeighborIds(molecule, otherCarbonId, 'C').length === 1 &&
    findSmallestRing(molecule, [carbonId, nitrogenId, otherCarbonId]) !== undefined;
  if (!isCyclicImide || charge > 0) return undefined;
  return {
    kind: charge === 0 ? 'imide' : 'imideAnion',
    atomIds: [carbonId, oxygenId, nitrogenId, otherCarbonId, findPiPartnerId(molecule, otherCarbonId) as AtomId],
  };
}

export const matchCarbonyl: GroupMatcher = (molecule, carbonId) => {
  if (!isCarbonylCarbon(molecule, carbonId) || getAtom(molecule, carbonId).bonds.length !== 3) return undefined;
  const oxygenId = findPiPartnerId(molecule, carbonId) as AtomId;
  const heteroatomIds = getSubstituentIds(molecule, carbonId, oxygenId).filter(
    (id) => !isCarbonOrHydrogen(molecule, id),
  );
  if (getAtom(molecule, oxygenId).charge !== 0 || heteroatomIds.length > 1) return undefined;
  if (heteroatomIds.length === 0) {
    return {
      kind: getHydrogenIds(molecule, carbonId).length > 0 ? 'aldehyde' : 'ketone',
      atomIds: [carbonId, oxygenId],
    };
  }
  const heteroatom = getAtom(molecule, heteroatomIds[0]);
  const atomIds = [carbonId, oxygenId, heteroatom.id];
  if (heteroatom.element === 'O') return matchAcylOxygen(molecule, atomIds);
  if (isHalogen(heteroatom.element)) return { kind: 'acidHalide', atomIds };
  if (heteroatom.element !== 'N') return undefined;
  const isAmideNitrogen =
    heteroatom.bonds.length === 3 &&
    heteroatom.charge === 0 &&
    getSubstituentIds(molecule, heteroatom.id, carbonId).every(
      (id) => isCarbonOrHydrogen(molecule, id) && !isCarbonylCarbon(molecule, id),
    );
  return isAmideNitrogen ? { kind: 'amide', atomIds } : matchImide(molecule, atomIds);
};

export const matchNitrileOrImine: GroupMatcher = (molecule, carbonId) => {
  const nitrogenId = findPiPartnerId(molecule, carbonId);
  if (nitrogenId === undefined || getElement(molecule, carbonId) !== 'C' || getElement(molecule, nitrogenId) !== 'N')
    return undefined;
  const substituentIds = [
    ...getSubstituentIds(molecule, carbonId, nitrogenId),
    ...getSubstituentIds(molecule, nitrogenId, carbonId),
  ];
  if (getAtom(molecule, nitrogenId).charge !== 0 || !substituentIds.every((id) => isCarbonOrHydrogen(molecule, id)))
    return undefined;
  const atomIds = [carbonId, nitrogenId];
  if (getBondOrder(molecule, carbonId, nitrogenId) === 3)
    return substituentIds.length === 1 ? { kind: 'nitrile', atomIds } : undefined;
  return substituentIds.length === 3 ? { kind: 'imine', atomIds } : undefined;
};

/** Matches both resonance forms, C=C–O⁻ and ⁻C–C=O. The alkoxy or amino group of an ester or amide enolate is included. */
export const matchEnolate: GroupMatcher = (molecule, atomId) => {
  const { element, charge } = getAtom(molecule, atomId);
  if (charge !== -1) return undefined;
  for (const centerId of getNeighborIds(molecule, atomId, 'C')) {
    const partnerId = findPiPartnerId(molecule, centerId);
    if (partnerId === undefined) continue;
    const partnerElement = getElement(molecule, partnerId);
    const coveredAtomIds = [
      atomId,
      centerId,
      partnerId,
      ...getNeighborIds(molecule, centerId).filter((id) => ['O', 'N'].includes(getElement(molecule, id))),
    ];
    if (element === 'O' && partnerElement === 'C' && getBondOrder(molecule, centerId, partnerId) === 2) {
      return { kind: 'enolate', atomIds: [partnerId, centerId, atomId], coveredAtomIds };
    }
    if (element === 'C' && ['O', 'N'].includes(partnerElement)) {
      return { kind: 'enolate', atomIds: [atomId, centerId, partnerId], coveredAtomIds };
    }
  }
  return undefined;
};
