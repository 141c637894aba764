import { getSpecies } from '../../../../data/reagents';
import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/carbonyl.json';
import PURPOSES from '../../../../data/text/carbonylPurposes.json';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, getHydrogenIds, getNeighborIds, type Molecule } from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import type { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDROXIDE, protonate, WATER } from '../../mechanism/protonTransfers';
import { addUnderAcid, captureCation, getAmineName, getMedium, restoreCarbonyl } from './acidCatalysis';
import {
  attackElectrophile,
  collapseIntermediate,
  getAtomName,
  getLeavingGroupName,
  neutralizeAnions,
  replaceLeavingGroup,
  toElectrophile,
} from './additionSteps';
import type { SiteReaction } from './siteReaction';

/** Water, an alcohol or an amine attacks, and a second molecule of it removes the proton. */
export function substituteWithNeutralNucleophile(
  mechanism: Mechanism,
  nucleophile: Species,
  site: FunctionalGroup,
): void {
  const reactant = mechanism.molecule;
  const leavingGroup = getLeavingGroupName(reactant, site);
  const addedId = attackElectrophile(mechanism, nucleophile, toElectrophile(site)).nucleophile;
  const removeProton = (): AtomId =>
    deprotonate(mechanism, addedId, {
      base: nucleophile,
      site: `the added ${getAtomName(mechanism.molecule, addedId)}`,
    });
  if (site.kind === 'ester') {
    // An alkoxide is a worse leaving group than an amine, so the proton must go ahead of the collapse.
    const acid = { atomId: removeProton(), name: 'the ammonium ion' };
    collapseIntermediate(mechanism, { atomIds: site.atomIds, leavingGroup });
    protonate(mechanism, site.atomIds[2], { acid, site: 'released oxygen' });
    return;
  }
  collapseIntermediate(mechanism, { atomIds: site.atomIds, leavingGroup });
  removeProton();
  neutralizeAnions(mechanism, reactant);
}

/** Replaces the leaving group of `site`, without workup. Hydroxide ends at the carboxylate. */
export function cleaveWithAnion({ context, mechanism }: SiteReaction, site: FunctionalGroup): void {
  const nucleophile = getSpecies(context.reagent, 'nucleophile');
  const leavingGroup = getLeavingGroupName(mechanism.molecule, site).replace(/^an? /, 'the ');
  const addedId = replaceLeavingGroup(mechanism, nucleophile, site).nucleophile;
  if (getHydrogenIds(mechanism.molecule, addedId).length > 0) {
    const isLeavingGroupBasic = ['ester', 'amide', 'imide'].includes(site.kind);
    const base = isLeavingGroupBasic ? { atomId: site.atomIds[2], name: leavingGroup } : nucleophile;
    deprotonate(mechanism, addedId, { base, site: 'the acid’s oxygen', purpose: PURPOSES.carboxylate });
  }
}

/** Returns the amide that hydroxide makes from a nitrile. */
export function hydrateNitrileInBase(mechanism: Mechanism, site: FunctionalGroup): FunctionalGroup {
  const [carbonId, nitrogenId] = site.atomIds;
  const oxygenId = attackElectrophile(mechanism, HYDROXIDE, toElectrophile(site)).nucleophile;
  protonate(mechanism, nitrogenId, { acid: WATER, site: 'nitrogen anion' });
  deprotonate(mechanism, oxygenId, { base: HYDROXIDE, site: 'the added oxygen' });
  mechanism.allowSwappingLastSteps();
  const [acid] = mechanism.addSpecies(WATER.smiles);
  const [hydrogen] = getHydrogenIds(mechanism.molecule, acid);
  mechanism.applyStep(STEPS.amideTautomerization, {
    oxygen: oxygenId,
    carbon: carbonId,
    nitrogen: nitrogenId,
    acid,
    hydrogen,
  });
  return { kind: 'amide', atomIds: [carbonId, oxygenId, nitrogenId] };
}

function describeNeutralLeavingGroup(
  molecule: Molecule,
  { kind, atomIds }: FunctionalGroup,
): { leavingGroup: string; site: string } {
  if (kind === 'carboxylicAcid') return { leavingGroup: 'water', site: 'OH group' };
  if (kind === 'ester') {
    const isAryl = getNeighborIds(molecule, atomIds[2]).some((id) => isAromatic(molecule, id));
    return { leavingGroup: isAryl ? 'the phenol' : 'the alcohol', site: 'original OR group' };
  }
  return { leavingGroup: getAmineName(molecule, atomIds[2]), site: 'amino group' };
}

/** Expels the leaving group of `site` from its tetrahedral intermediate and restores the neutral C=O. */
export function eliminateUnderAcid({ context, mechanism }: SiteReaction, site: FunctionalGroup): void {
  const { acid, base } = getMedium(context.reagent);
  const [, oxygenId, leavingId] = site.atomIds;
  const description = describeNeutralLeavingGroup(mechanism.molecule, site);
  protonate(mechanism, leavingId, { acid, site: description.site, purpose: PURPOSES.leavingGroup });
  mechanism.allowSwappingLastSteps();
  collapseIntermediate(mechanism, { atomIds: site.atomIds, leavingGroup: description.leavingGroup });
  if (site.kind !== 'amide') return restoreCarbonyl(mechanism, oxygenId, base);
  const amine = { atomId: leavingId, name: description.leavingGroup };
  deprotonate(mechanism, oxygenId, { base: amine, site: 'the carbonyl oxygen', purpose: PURPOSES.ammonium });
  if (getNeighborIds(mechanism.molecule, leavingId, 'C').length > 0) {
    deprotonate(mechanism, leavingId, { base: HYDROXIDE, site: 'the ammonium nitrogen', purpose: PURPOSES.freeAmine });
  }
}

/** Fischer esterification, transesterification, and the hydrolysis of an ester, amide or nitrile. */
export function substituteUnderAcid(reaction: SiteReaction): void {
  const { context, mechanism, site } = reaction;
  const nucleophile = getSpecies(context.reagent, 'nucleophile');
  const medium = getMedium(context.reagent);
  const addedId = addUnderAcid(mechanism, toElectrophile(site), { nucleophile, ...medium });
  if (site.kind !== 'nitrile') return eliminateUnderAcid(reaction, site);
  const [carbonId, nitrogenId] = site.atomIds;
  protonate(mechanism, nitrogenId, { acid: medium.acid, site: 'C=N nitrogen', purpose: PURPOSES.protonatedAmide });
  captureCation(
    mechanism,
    { atomIds: site.atomIds, name: 'protonated amide' },
    { nucleophile, base: medium.base, site: 'the other added oxygen' },
  );
  eliminateUnderAcid(reaction, { kind: 'amide', atomIds: [carbonId, addedId, nitrogenId] });
}
