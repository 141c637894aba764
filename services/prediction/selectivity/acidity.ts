import type { GroupKind } from '../../../data/groupKinds';
import { hasTrait } from '../../../data/reagents';
import type { Reagent } from '../../../data/schemas';
import { sortBy, uniqueBy } from '../../../utils/collections';
import { memoizeByIdentity } from '../../../utils/memoize';
import { classifyGroups } from '../../chemistry/groups/classifyGroups';
import type { FunctionalGroup } from '../../chemistry/groups/functionalGroup';
import { type AtomId, getHydrogenIds, getNeighborIds, isSp3Carbon, type Molecule } from '../../chemistry/molecule';
import { isAromatic, isBridgehead } from '../../chemistry/rings';
import { getSymmetryClasses } from '../../chemistry/symmetry';

/** A gap of two pKa units is a 100:1 preference, the smallest that a course predicts from. */
export const DECISIVE_PKA_GAP = 2;
export const WATER_PKA = 16;

/** The rounded pKa of a group's own proton, and the index in `atomIds` of the atom that carries it. */
const GROUP_ACIDITIES: Partial<Record<GroupKind, { pKa: number; atomIndex: number }>> = {
  carboxylicAcid: { pKa: 5, atomIndex: 2 },
  imide: { pKa: 9, atomIndex: 2 },
  phenol: { pKa: 10, atomIndex: 1 },
  thiol: { pKa: 10, atomIndex: 1 },
  alcohol: { pKa: 16, atomIndex: 1 },
  amide: { pKa: 17, atomIndex: 2 },
  terminalAlkyne: { pKa: 25, atomIndex: 1 },
  arylAmine: { pKa: 30, atomIndex: 0 },
  amine: { pKa: 36, atomIndex: 0 },
};
const THIOPHENOL_PKA = 7;
const ALPHA_PKAS: Partial<Record<GroupKind, number>> = {
  nitro: 10,
  aldehyde: 17,
  ketone: 19,
  ester: 25,
  nitrile: 25,
  amide: 30,
};
/** By the number of aldehydes and ketones among the activating groups: diester, keto ester, diketone. */
const DOUBLY_ACTIVATED_PKAS = [13, 11, 9, 6];

export interface AcidicSite {
  /** The atom that carries the proton. */
  atomId: AtomId;
  pKa: number;
  isAlpha: boolean;
  /** The groups that make the proton acidic, strongest first. */
  groups: readonly FunctionalGroup[];
}

export function isAldehydeOrKetone({ kind }: FunctionalGroup): boolean {
  return kind === 'aldehyde' || kind === 'ketone';
}

export function findEnolizableCarbonIds(molecule: Molecule, { kind, atomIds }: FunctionalGroup): AtomId[] {
  return getEnolizableIds(molecule, atomIds[kind === 'nitro' ? 1 : 0]);
}

/** Returns the carbons next to `centerId` that can lose a proton. A bridgehead anion cannot overlap with a π bond. */
export function getEnolizableIds(molecule: Molecule, centerId: AtomId): AtomId[] {
  return getNeighborIds(molecule, centerId, 'C').filter(
    (id) => isSp3Carbon(molecule, id) && getHydrogenIds(molecule, id).length > 0 && !isBridgehead(molecule, id),
  );
}

function findGroupSites(molecule: Molecule): AcidicSite[] {
  return classifyGroups(molecule).flatMap((group) => {
    const acidity = GROUP_ACIDITIES[group.kind];
    if (!acidity) return [];
    const atomId = group.atomIds[acidity.atomIndex];
    const pKa = group.kind === 'thiol' && isAromatic(molecule, group.atomIds[0]) ? THIOPHENOL_PKA : acidity.pKa;
    return getHydrogenIds(molecule, atomId).length > 0 ? [{ atomId, pKa, isAlpha: false, groups: [group] }] : [];
  });
}

function findAlphaSites(molecule: Molecule): AcidicSite[] {
  const activations = classifyGroups(molecule).flatMap((group) => {
    const pKa = ALPHA_PKAS[group.kind];
    return pKa === undefined ? [] : findEnolizableCarbonIds(molecule, group).map((atomId) => ({ atomId, pKa, group }));
  });
  const strongestFirst = sortBy(activations, ({ pKa }) => pKa);
  return uniqueBy(strongestFirst, ({ atomId }) => atomId).map(({ atomId, pKa }) => {
    const groups = strongestFirst.filter((other) => other.atomId === atomId).map(({ group }) => group);
    const combinedPka = groups.length > 1 ? DOUBLY_ACTIVATED_PKAS[groups.filter(isAldehydeOrKetone).length] : pKa;
    return { atomId, pKa: Math.min(pKa, combinedPka), isAlpha: true, groups };
  });
}

/** Returns every acidic site, most acidic first. The order of equal acids does not depend on atom order. */
export const findAcidicSites = memoizeByIdentity((molecule: Molecule): AcidicSite[] => {
  const classes = getSymmetryClasses(molecule);
  const sites = sortBy([...findGroupSites(molecule), ...findAlphaSites(molecule)], ({ atomId }) => classes[atomId]);
  return sortBy(sites, ({ pKa }) => pKa);
});

export function removeEquivalentSites(molecule: Molecule, sites: readonly AcidicSite[]): AcidicSite[] {
  const classes = getSymmetryClasses(molecule);
  return uniqueBy(sites, ({ atomId }) => classes[atomId]);
}

/** Returns the inequivalent sites that a base cannot tell from the most acidic one, that one first. */
export function findMostAcidicSites(molecule: Molecule): AcidicSite[] {
  const sites = findAcidicSites(molecule);
  return removeEquivalentSites(
    molecule,
    sites.filter(({ pKa }) => pKa < sites[0].pKa + DECISIVE_PKA_GAP),
  );
}

/** Returns the rounded pKa of the conjugate acid of a strong base: water or an alcohol, or else H₂ or an amine. */
export function getConjugateAcidPka(reagent: Reagent): number {
  if (!hasTrait(reagent, 'protic')) return 35;
  return hasTrait(reagent, 'bulky') ? 18 : WATER_PKA;
}

export function canDeprotonate(reagent: Reagent, site: AcidicSite): boolean {
  return site.pKa + DECISIVE_PKA_GAP <= getConjugateAcidPka(reagent);
}
