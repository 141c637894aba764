import { GROUP_NAMES, type GroupKind } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import TEXT from '../../../../data/text/anion.json';
import { fillText, type TextValues } from '../../../../utils/text';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  findPiPartnerId,
  getAtom,
  getBondOrder,
  getElement,
  getHeavyNeighborIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism, type Roles, type StepTemplateJson } from '../../mechanism/Mechanism';
import { deprotonate } from '../../mechanism/protonTransfers';
import { buildResonanceFigure, type ResonanceForm, shiftCenter } from '../../resonance';
import type { AcidicSite } from '../../selectivity/acidity';
import type { Factor, Figure } from '../../types';

const DONOR_ATOM_INDEXES: Partial<Record<GroupKind, number>> = {
  alkoxide: 1,
  phenoxide: 1,
  thiolate: 1,
  acetylide: 1,
  carboxylate: 2,
  imideAnion: 2,
};

/** Returns the nucleophilic atom. For an enolate or an enamine, the other two atoms of its π system follow. */
export function getDonorIds({ kind, atomIds }: FunctionalGroup): readonly AtomId[] {
  return kind === 'enolate' || kind === 'enamine' ? atomIds : [atomIds[DONOR_ATOM_INDEXES[kind] ?? 0]];
}

/**
 * Applies a template whose first arrow starts at the lone pair of the role `nucleophile`. For a donor that is drawn
 * with a C=C, the heteroatom pushes that π bond out in its place.
 */
export function applyDonorStep(
  mechanism: Mechanism,
  template: StepTemplateJson,
  { donorIds, roles, values }: { donorIds: readonly AtomId[]; roles: Roles; values: TextValues },
): void {
  const [nucleophile, donorCenter, donorHeteroatom] = donorIds;
  if (donorIds.length === 1 || getBondOrder(mechanism.molecule, nucleophile, donorCenter) === 1) {
    mechanism.applyStep(template, { ...roles, nucleophile }, values);
    return;
  }
  const [firstArrow, ...otherArrows] = template.arrows;
  const arrows = [
    { from: ['donorHeteroatom'], to: ['donorHeteroatom', 'donorCenter'] },
    { from: ['donorCenter', 'nucleophile'], to: firstArrow.to },
    ...otherArrows,
  ];
  mechanism.applyStep({ ...template, arrows }, { ...roles, nucleophile, donorCenter, donorHeteroatom }, values);
}

/** Returns the resonance form with the charge of `anionId` moved across the π bond of each neighbor, and its atom. */
export function getResonanceForms(molecule: Molecule, anionId: AtomId): ResonanceForm[] {
  return getHeavyNeighborIds(molecule, anionId).flatMap((centerId) => {
    const partnerId = findPiPartnerId(molecule, centerId);
    if (partnerId === undefined || partnerId === anionId) return [];
    if (getElement(molecule, anionId) === 'C' && getElement(molecule, partnerId) === 'C') return [];
    return [shiftCenter({ molecule, centerId: anionId }, [centerId, partnerId])];
  });
}

/** Shows the resonance forms of a delocalized anion, or else marks the charged atom. */
export function buildAnionFigure(molecule: Molecule, anionId: AtomId): Figure {
  const otherForms = getAtom(molecule, anionId).charge === -1 ? getResonanceForms(molecule, anionId) : [];
  if (otherForms.length === 0) return buildMoleculeFigure(molecule, [anionId]);
  return buildResonanceFigure([{ molecule, centerId: anionId }, ...otherForms]);
}

/** Returns, for example, "alcohol O–H" or "ketone α-hydrogen". */
export function getSiteName(molecule: Molecule, { atomId, isAlpha, groups }: AcidicSite): string {
  if (groups.length > 1) return TEXT.siteNames.doublyActivated;
  const values = { group: GROUP_NAMES[groups[0].kind], element: getElement(molecule, atomId) };
  return fillText(isAlpha ? TEXT.siteNames.alpha : TEXT.siteNames.other, values);
}

export function buildAcidityFactor(molecule: Molecule, site: AcidicSite, rival: AcidicSite): Factor {
  const values = {
    site: getSiteName(molecule, site),
    pKa: site.pKa,
    rival: getSiteName(molecule, rival),
    rivalPka: rival.pKa,
  };
  const annotations = [site, rival].map(({ atomId, pKa }) => ({ atomId, text: `pKa ${pKa}` }));
  return buildFactor(TEXT.mostAcidic, values, buildMoleculeFigure(molecule, [site.atomId], annotations));
}

/** Returns the one-step mechanism in which the reagent's base takes a proton from `atomId`. */
export function removeProton(molecule: Molecule, atomId: AtomId, reagent: Reagent): Mechanism {
  const mechanism = new Mechanism(molecule);
  deprotonate(mechanism, atomId, { base: getSpecies(reagent, 'base') });
  return mechanism;
}
