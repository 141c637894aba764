import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/addition.json';
import COMMON_STEPS from '../../../../data/steps/common.json';
import { type AtomId, getBondOrder, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import type { Mechanism, StepTemplateJson } from '../../mechanism/Mechanism';
import { deprotonate } from '../../mechanism/protonTransfers';
import type { Orientation } from './orientation';

/** An open cation, just after the π bond has taken H⁺ or X⁺. */
export interface AdductCation {
  mechanism: Mechanism;
  /** The hydrogen or halogen that has added. */
  addedId: AtomId;
  /** The reactive atom of what the electrophile has left behind: a halide, water or an alcohol. */
  nucleophileId: AtomId;
}

/** The words for the parts of an acid or a halogen. */
export function getReagentNames(reagent: Reagent): Record<'source' | 'nucleophile' | 'electrophile', string> {
  const { acid } = reagent.species;
  const nucleophile = getSpecies(reagent, 'nucleophile').name;
  const source = (acid ?? getSpecies(reagent, 'electrophile')).name;
  return { source, nucleophile, electrophile: acid ? 'H⁺' : source };
}

/** Returns the nucleophile as a neutral substituent for `rewriteMolecule`: Br, O or OC. */
export function getNucleophileSmiles(reagent: Reagent): string {
  return getSpecies(reagent, 'nucleophile').smiles.replace(/[[\]-]/g, '');
}

/** Continues `mechanism` with the attack of the π bond on the reagent's acid, or else on its halogen. */
export function addElectrophile(
  mechanism: Mechanism,
  { attackedId, centerId }: Orientation,
  { reagent, cation, template }: { reagent: Reagent; cation: string; template?: StepTemplateJson },
): AdductCation {
  const { acid } = reagent.species;
  const [nucleophileId, halogenId] = mechanism.addSpecies((acid ?? getSpecies(reagent, 'electrophile')).smiles);
  const addedId = acid ? getHydrogenIds(mechanism.molecule, nucleophileId)[0] : halogenId;
  mechanism.applyStep(
    template ?? (acid ? STEPS.piProtonation : STEPS.piHalogenation),
    { attacked: attackedId, center: centerId, electrophile: addedId, leaving: nucleophileId },
    { ...getReagentNames(reagent), cation },
  );
  return { mechanism, addedId, nucleophileId };
}

/** Returns a copy of the cation's mechanism in which its nucleophile has bonded to `carbonId`. */
export function captureCation(
  { mechanism: cation, nucleophileId }: Pick<AdductCation, 'mechanism' | 'nucleophileId'>,
  carbonId: AtomId,
  reagent: Reagent,
): Mechanism {
  const mechanism = cation.clone();
  const roles = { nucleophile: nucleophileId, carbon: carbonId };
  mechanism.applyStep(COMMON_STEPS.cationCapture, roles, getReagentNames(reagent));
  if (reagent.species.base) deprotonate(mechanism, nucleophileId, { base: reagent.species.base });
  return mechanism;
}

/** Adds across the π bond without a mechanism, for a trap. A carbon without a SMILES gets a hydrogen. */
export function sketchAddition(
  molecule: Molecule,
  { attackedId, centerId }: Orientation,
  { attacked, center }: { attacked?: string; center?: string },
): Molecule[] {
  return rewriteMolecule(molecule, {
    bonds: [[attackedId, centerId, getBondOrder(molecule, attackedId, centerId) - 1]],
    substituents: [
      ...(attacked ? [[attackedId, attacked] as const] : []),
      ...(center ? [[centerId, center] as const] : []),
    ],
  });
}

/** Reagents that put the nucleophile on both carbons, keyed by `getNucleophileSmiles`. */
export const DOUBLE_ADDITION_REAGENT_IDS: Readonly<Record<string, string | undefined>> = {
  Br: 'br2',
  Cl: 'cl2',
  O: 'oso4',
};
