import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/aromaticDiazonium.json';
import TEXT from '../../../../data/text/aromaticDiazonium.json';
import { type AtomId, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, deprotonate, HYDRONIUM, protonate, WATER } from '../../mechanism/protonTransfers';
import type { Transform } from '../../types';

/** Replaces the whole group that `nitrogenId` attaches to `carbonId`, with hydrogen if there is no `smiles`. */
export function replaceNitrogenGroup(
  molecule: Molecule,
  [carbonId, nitrogenId]: readonly AtomId[],
  smiles?: string,
): Molecule[] {
  return rewriteMolecule(molecule, {
    bonds: [[carbonId, nitrogenId, 0]],
    substituents: smiles ? [[carbonId, smiles]] : [],
    discardedAtomIds: [nitrogenId],
  });
}

/** Only a primary aryl amine has the two N–H protons that it takes to reach the diazonium ion. */
export const applyDiazotization: Transform = ({ molecule, reagent, sites }) => {
  const [amine, carbonId] = sites[0].atomIds;
  if (sites.length > 1 || getHydrogenIds(molecule, amine).length < 2) return { status: 'unsupported' };
  const { diazotization: text } = TEXT;
  const mechanism = new Mechanism(molecule);
  const [nitrogen, oxygen, hydroxyl] = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
  protonate(mechanism, hydroxyl, { acid: HYDRONIUM, ...text.nitrousAcidProtonation });
  mechanism.applyStep(STEPS.nitrosoniumFormation, { oxygen, nitrogen, water: hydroxyl });
  mechanism.applyStep(STEPS.nitrosation, { amine, nitrogen, oxygen });
  deprotonate(mechanism, amine, { base: WATER, ...text.amineDeprotonation });
  protonate(mechanism, oxygen, { acid: HYDRONIUM, ...text.nitrosoProtonation });
  const base = addParticipant(mechanism, WATER);
  const [hydrogen] = getHydrogenIds(mechanism.molecule, amine);
  mechanism.applyStep(STEPS.diazoBondFormation, { base, hydrogen, amine, nitrogen, oxygen });
  protonate(mechanism, oxygen, { acid: HYDRONIUM, ...text.hydroxylProtonation });
  mechanism.applyStep(STEPS.diazoniumFormation, { amine, nitrogen, water: oxygen });

  const replaceAmine = (smiles: string): Molecule[] => replaceNitrogenGroup(molecule, [carbonId, amine], smiles);
  return {
    status: 'reacted',
    reactionId: 'diazotization',
    mechanisms: [mechanism],
    explain: () => ({
      summary: text.summary,
      factors: [
        buildFactor(text.site, {}, buildMoleculeFigure(molecule, [amine])),
        buildFactor(text.stability, {}, buildMoleculeFigure(mechanism.molecule, [amine, nitrogen])),
      ],
      labelIds: ['diazotization'],
    }),
    findTraps: () => [
      buildTrap(text.nitro, {}, { source: replaceAmine('[NH+](=O)[O-]'), occurrence: 'not_formed' }),
      buildTrap(text.chloride, {}, { source: replaceAmine('Cl'), occurrence: 'not_formed' }),
      buildTrap(text.phenol, {}, { source: replaceAmine('O'), occurrence: 'minor' }),
      buildTrap(text.nitrosamine, {}, { source: replaceAmine('NN=O'), occurrence: 'not_formed' }),
    ],
  };
};
