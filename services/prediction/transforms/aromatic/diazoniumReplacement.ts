import { getSpecies } from '../../../../data/reagents';
import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/aromaticDiazonium.json';
import TEXT from '../../../../data/text/aromaticDiazonium.json';
import { fillText } from '../../../../utils/text';
import { type AtomId, getElement, getHydrogenIds, getNeighborIds } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { addParticipant, deprotonate, WATER } from '../../mechanism/protonTransfers';
import type { Transform, TrapCandidate } from '../../types';
import { replaceNitrogenGroup } from './diazotization';

type Pathway = keyof typeof TEXT.replacement.pathways;

const REACTION_IDS: Record<Pathway, string> = {
  copper: 'sandmeyer',
  iodide: 'sandmeyer',
  water: 'diazonium_hydrolysis',
  hydrogen: 'diazonium_reduction',
};

function replaceDiazonium(mechanism: Mechanism, [carbon, nitrogen]: readonly AtomId[], species: Species): Pathway {
  const nucleophile = addParticipant(mechanism, species);
  const values = { nucleophile: species.name };
  const [copper] = getNeighborIds(mechanism.molecule, nucleophile, 'Cu');
  if (copper !== undefined) {
    mechanism.applyStep(STEPS.electronTransfer, { carbon, nitrogen, donor: copper }, { donor: 'copper(I)' });
    mechanism.applyStep(STEPS.ligandTransfer, { carbon, nucleophile, copper }, values);
    return 'copper';
  }
  switch (getElement(mechanism.molecule, nucleophile)) {
    case 'I':
      mechanism.applyStep(STEPS.electronTransfer, { carbon, nitrogen, donor: nucleophile }, { donor: species.name });
      mechanism.applyStep(STEPS.iodineCapture, { carbon, nucleophile });
      return 'iodide';
    case 'P': {
      const [hydrogen] = getHydrogenIds(mechanism.molecule, nucleophile);
      const water = addParticipant(mechanism, WATER);
      mechanism.applyStep(STEPS.reduction, { carbon, nitrogen, hydrogen, phosphorus: nucleophile, water });
      return 'hydrogen';
    }
    default:
      mechanism.applyStep(STEPS.nitrogenLoss, { carbon, nitrogen });
      mechanism.applyStep(STEPS.arylCationCapture, { carbon, nucleophile });
      deprotonate(mechanism, nucleophile, { base: WATER });
      return 'water';
  }
}

export const applyDiazoniumReplacement: Transform = ({ molecule, reagent, sites, predictWith }) => {
  if (sites.length > 1) return { status: 'unsupported' };
  const [{ atomIds }] = sites;
  const species = getSpecies(reagent, 'nucleophile');
  const mechanism = new Mechanism(molecule);
  const pathway = replaceDiazonium(mechanism, atomIds, species);
  const { replacement: text } = TEXT;
  const values = { nucleophile: species.name };
  const action = fillText(text.pathways[pathway], values);
  const buildReplacementTrap = (
    trapText: Pick<TrapCandidate, 'title' | 'reason'>,
    smiles?: string,
    alternativeReagentId?: string,
  ): TrapCandidate =>
    buildTrap(trapText, values, {
      source: replaceNitrogenGroup(molecule, atomIds, smiles),
      occurrence: 'not_formed',
      alternativeReagentId,
    });
  const buildRingBrominationTrap = (): TrapCandidate => {
    const [aniline] = replaceNitrogenGroup(molecule, atomIds, 'N');
    const source = species.smiles.startsWith('Br') ? predictWith('br2_febr3', aniline) : [];
    return buildTrap(text.ringBromination, values, { source, occurrence: 'not_formed' });
  };
  return {
    status: 'reacted',
    reactionId: REACTION_IDS[pathway],
    mechanisms: [mechanism],
    explain: () => ({
      summary: fillText(text.summary, { action }),
      factors: [buildFactor(text.position, {}, buildMoleculeFigure(molecule, atomIds))],
      labelIds: [pathway === 'copper' ? 'sandmeyer' : 'diazoniumReplacement'],
    }),
    findTraps: () => [
      buildRingBrominationTrap(),
      buildReplacementTrap(text.phenol, 'O', 'h3o_heat'),
      buildReplacementTrap(text.chloride, 'Cl'),
      buildReplacementTrap(pathway === 'hydrogen' ? text.reducedToAmine : text.amine, 'N'),
      buildReplacementTrap(text.hydrogen, undefined, 'h3po2'),
    ],
  };
};
