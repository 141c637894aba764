import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/oxidation.json';
import TEXT from '../../../../data/text/oxidationCleavage.json';
import { sortBy } from '../../../../utils/collections';
import { filterGroups } from '../../../chemistry/groups/functionalGroup';
import {
  type AtomId,
  type AtomPair,
  getHydrogenIds,
  getSubstituentIds,
  type Molecule,
} from '../../../chemistry/molecule';
import { isAromatic } from '../../../chemistry/rings';
import { getSymmetryClasses } from '../../../chemistry/symmetry';
import { Mechanism } from '../../mechanism/Mechanism';
import { retainAddition } from '../../mechanism/stereoFilters';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import { addSparedGroups, selectNextSite } from '../../selectivity/chemoselectivity';
import type { Transform, TransformContext } from '../../types';
import { explainCleavage } from './cleavageOutcome';
import { buildReagentTrap, buildRewriteTrap, getProducts } from './outcomes';
import { addMetalOxide, oxidizeAldehydes, oxidizeFormicAcid } from './oxidationSteps';

/** The carbon with fewer hydrogens comes second, because it holds the charge of the carbonyl oxide. */
function selectDoubleBond({ molecule, sites }: TransformContext): AtomPair {
  const classes = getSymmetryClasses(molecule);
  const carbonIds = sortBy(getPiBond(selectNextSite(molecule, sites)), (carbonId) => classes[carbonId]);
  const [firstId, secondId] = sortBy(carbonIds, (carbonId) => -getHydrogenIds(molecule, carbonId).length);
  return [firstId, secondId];
}

function ozonize({ molecule, reagent }: TransformContext, [first, second]: AtomPair): Mechanism {
  const mechanism = new Mechanism(molecule);
  const [firstOxygen, middleOxygen, secondOxygen] = mechanism.addSpecies(getSpecies(reagent, 'electrophile').smiles);
  const roles = { first, second, firstOxygen, middleOxygen, secondOxygen };
  mechanism.applyStep(STEPS.ozoneCycloaddition, roles);
  retainAddition(mechanism, molecule, {
    mode: 'syn',
    attachments: [
      [first, firstOxygen],
      [second, secondOxygen],
    ],
  });
  mechanism.applyStep(STEPS.molozonideCleavage, roles);
  mechanism.applyStep(STEPS.ozonideFormation, roles);
  const [sulfur] = mechanism.addSpecies(getSpecies(reagent, 'nucleophile').smiles);
  mechanism.applyStep(STEPS.ozonideReduction, { ...roles, sulfur });
  return mechanism;
}

/** Cleavage would turn a vinyl halide into an acid halide, which neither workup leaves intact. */
function hasVinylHalide({ groups }: TransformContext): boolean {
  return filterGroups(groups, 'vinylHalide').length > 0;
}

export const applyOzonolysis: Transform = (context) => {
  if (hasVinylHalide(context)) return { status: 'unsupported' };
  const { molecule } = context;
  const text = TEXT.ozonolysis;
  const doubleBond = selectDoubleBond(context);
  const mechanism = ozonize(context, doubleBond);
  const aldehydeIds = doubleBond.filter((carbonId) => getHydrogenIds(molecule, carbonId).length > 0);
  return {
    status: 'reacted',
    reactionId: 'alkene_ozonolysis',
    mechanisms: [mechanism],
    extent: 'exhaustive',
    explain: () => {
      const factors = explainCleavage(molecule, context.sites.map(getPiBond), {
        fates: TEXT.carbonylFates,
        cause: text.cause,
      });
      const explanation = { summary: text.summary, factors, labelIds: ['ozonolysis', 'oxidativeCleavage'] } as const;
      return addSparedGroups(explanation, context, { reasons: text.spared });
    },
    findTraps: () => [
      {
        ...buildRewriteTrap(text.traps.acid, getProducts(mechanism, molecule), {
          substituents: aldehydeIds.map((carbonId) => [carbonId, 'O']),
        }),
        alternativeReagentId: 'kmno4_heat',
      },
      buildReagentTrap(context, text.traps.diol, 'oso4'),
      buildRewriteTrap(text.traps.alcohols, [molecule], {
        bonds: [[...doubleBond, 0]],
        substituents: doubleBond.map((carbonId) => [carbonId, 'O']),
      }),
    ],
  };
};

/** Permanganate slowly takes an alkyl aryl ketone on to the benzoic acid, and courses differ on where it stops. */
function formsAlkylArylKetone(molecule: Molecule, carbonId: AtomId, partnerId: AtomId): boolean {
  const arylIds = getSubstituentIds(molecule, carbonId, partnerId).filter((atomId) => isAromatic(molecule, atomId));
  return arylIds.length === 1 && getHydrogenIds(molecule, carbonId).length === 0;
}

export const applyPermanganateCleavage: Transform = (context) => {
  if (hasVinylHalide(context)) return { status: 'unsupported' };
  const { molecule, reagent } = context;
  const text = TEXT.permanganate;
  const doubleBond = selectDoubleBond(context);
  const [firstId, secondId] = doubleBond;
  if (formsAlkylArylKetone(molecule, firstId, secondId) || formsAlkylArylKetone(molecule, secondId, firstId))
    return { status: 'unsupported' };
  const mechanism = new Mechanism(molecule);
  const roles = addMetalOxide(mechanism, doubleBond, reagent);
  retainAddition(mechanism, molecule, {
    mode: 'syn',
    attachments: [
      [firstId, roles.firstOxygen],
      [secondId, roles.secondOxygen],
    ],
  });
  mechanism.applyStep(STEPS.cyclicEsterCleavage, roles, { center: 'manganese' });
  oxidizeAldehydes(mechanism, doubleBond);
  oxidizeFormicAcid(mechanism, doubleBond);
  return {
    status: 'reacted',
    reactionId: 'permanganate_alkene_cleavage',
    mechanisms: [mechanism],
    extent: 'exhaustive',
    explain: () => ({
      summary: text.summary,
      factors: explainCleavage(molecule, context.sites.map(getPiBond), { fates: text.fates, cause: text.cause }),
      labelIds: ['oxidativeCleavage'],
    }),
    findTraps: () => [
      buildReagentTrap(context, text.traps.aldehyde, 'ozone_dms'),
      buildReagentTrap(context, text.traps.diol, 'kmno4_cold'),
    ],
  };
};
