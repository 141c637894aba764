import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/reduction.json';
import HYDROGENATION_TEXT from '../../../../data/text/reductionHydrogenation.json';
import TEXT from '../../../../data/text/reductionNitrogen.json';
import { fillText } from '../../../../utils/text';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getAtom, getBondOrder } from '../../../chemistry/molecule';
import { findSmallestRing, isAromatic } from '../../../chemistry/rings';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDROXIDE, protonate } from '../../mechanism/protonTransfers';
import { addSparedGroups, selectNextSite } from '../../selectivity/chemoselectivity';
import type { Transform, TransformContext, TrapCandidate } from '../../types';
import { buildReagentTrap, buildRewriteTrap, getProducts } from '../oxidation/outcomes';
import { findOverreductionTraps, findRingReductionTraps } from './overreduction';
import { deliverHydrogens, saturateBond } from './reductionSteps';

type NitrogenKind = 'nitro' | 'azide' | 'imine';

function reduceNitro({ molecule, reagent }: TransformContext, site: FunctionalGroup): Mechanism {
  const [, nitrogen, oxygen, anionicOxygen] = site.atomIds;
  const mechanism = new Mechanism(molecule);
  deliverHydrogens(mechanism, STEPS.nitrosoFormation, { reagent, roles: { nitrogen, oxygen: anionicOxygen } });
  saturateBond(mechanism, [nitrogen, oxygen], { reagent, ...TEXT.nitro.nitrosoStep });
  deliverHydrogens(mechanism, STEPS.hydrogenolysis, {
    reagent,
    roles: { first: nitrogen, second: oxygen },
    values: TEXT.nitro.hydroxylamineStep,
  });
  const { acid } = reagent.species;
  if (acid) {
    protonate(mechanism, nitrogen, { acid, ...TEXT.nitro.saltStep });
    deprotonate(mechanism, nitrogen, { base: HYDROXIDE, ...TEXT.nitro.workupStep });
  }
  return mechanism;
}

/** Serves both resonance forms in which an azide is drawn. */
function reduceAzide({ molecule, reagent }: TransformContext, site: FunctionalGroup): Mechanism {
  const [, inner, middle, outer] = site.atomIds;
  const roles = { inner, middle, outer };
  const template = {
    ...STEPS.azideReduction,
    bondChanges: [
      ...STEPS.azideReduction.bondChanges,
      { roles: ['inner', 'middle'], delta: -getBondOrder(molecule, inner, middle) },
      { roles: ['middle', 'outer'], delta: 3 - getBondOrder(molecule, middle, outer) },
    ],
    chargeChanges: Object.entries(roles).map(([role, atomId]) => ({ role, delta: -getAtom(molecule, atomId).charge })),
  };
  const mechanism = new Mechanism(molecule);
  deliverHydrogens(mechanism, template, { reagent, roles });
  return mechanism;
}

function reduceImine({ molecule, reagent }: TransformContext, site: FunctionalGroup): Mechanism {
  const mechanism = new Mechanism(molecule);
  saturateBond(mechanism, site.atomIds, { reagent, ...TEXT.imine.step });
  return mechanism;
}

const REDUCERS_BY_KIND = { nitro: reduceNitro, azide: reduceAzide, imine: reduceImine };

function findReductionTraps(context: TransformContext, site: FunctionalGroup, mechanism: Mechanism): TrapCandidate[] {
  const { molecule, reagent, groups } = context;
  const [carbonId, nitrogenId] = site.atomIds;
  const products = getProducts(mechanism, molecule);
  const hasRivalGroup = filterGroups(groups, 'ketone', 'alkene', 'michaelAcceptor').length > 0;
  const isMetalInAcid = reagent.species.acid !== undefined;
  return [
    ...(isMetalInAcid && hasRivalGroup ? [buildReagentTrap(context, TEXT.traps.hydrogenation, 'h2_pdc')] : []),
    ...findOverreductionTraps(products),
    ...(site.kind === 'nitro'
      ? [buildRewriteTrap(TEXT.traps.hydroxylamine, products, { substituents: [[nitrogenId, 'O']] })]
      : []),
    ...(site.kind === 'nitro' && isAromatic(molecule, carbonId) && filterGroups(groups, 'nitro').length === 1
      ? [buildRewriteTrap(TEXT.traps.unchanged, [molecule], {})]
      : []),
    ...(isMetalInAcid ? [] : findRingReductionTraps(products)),
    ...(site.kind === 'imine' && findSmallestRing(molecule, site.atomIds)
      ? []
      : [
          buildRewriteTrap(TEXT.traps.nitrogenLoss, products, {
            bonds: [[carbonId, nitrogenId, 0]],
            discardedAtomIds: [nitrogenId],
          }),
        ]),
  ];
}

export const applyNitrogenReduction: Transform = (context) => {
  const { molecule, reagent, sites } = context;
  const site = selectNextSite(molecule, sites);
  const kind = site.kind as NitrogenKind;
  const mechanism = REDUCERS_BY_KIND[kind](context, site);
  return {
    status: 'reacted',
    reactionId: kind === 'nitro' ? 'nitro_reduction' : 'azide_imine_hydrogenation',
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => {
      const isMetalInAcid = reagent.species.acid !== undefined;
      const values = { reductant: getSpecies(reagent, 'nucleophile').name };
      const factors = [buildFactor(TEXT[kind].factor, values, buildMoleculeFigure(molecule, site.atomIds))];
      const summary = fillText(isMetalInAcid ? TEXT.nitro.metalSummary : TEXT[kind].summary, values);
      return addSparedGroups(
        { summary, factors, labelIds: [kind === 'nitro' ? 'nitroReduction' : 'hydrogenation'] },
        context,
        {
          reasons: isMetalInAcid ? TEXT.sparedByMetal : HYDROGENATION_TEXT.spared,
        },
      );
    },
    findTraps: () => findReductionTraps(context, site, mechanism),
  };
};
