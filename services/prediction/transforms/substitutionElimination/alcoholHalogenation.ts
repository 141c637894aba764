import { getSpecies } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/substitutionElimination.json';
import TEXT from '../../../../data/text/substitutionEliminationAlcohols.json';
import { fillText } from '../../../../utils/text';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate } from '../../mechanism/protonTransfers';
import type { Transform, TransformContext, TransformResult, TrapCandidate } from '../../types';
import {
  attackElectrophile,
  describeAlcohols,
  findMostIonizable,
  protonateHydroxyl,
  PYRIDINE,
} from './alcoholActivation';
import {
  displace,
  explainInversion,
  findRetentionTraps,
  getAttackTextValues,
  getInversionLabelIds,
} from './displacement';
import { planE2 } from './elimination';
import { getReactiveAtom } from './halidePathway';
import { findCationTraps } from './sn1';
import { buildSubstrateFigure, type Substrate } from './substrate';

/** Larger polyols, such as sugars, give cyclic esters and mixtures. */
const MAX_HYDROXYL_COUNT = 3;

interface Halogenation {
  reactionId: string;
  /** The hydrogen halide that makes the same substitution through a cation. */
  acidReagentId: string;
  run: (context: TransformContext, alcohol: Substrate) => Mechanism;
}

function runThionylChloride({ molecule, reagent }: TransformContext, { carbonId, leavingId }: Substrate): Mechanism {
  const mechanism = new Mechanism(molecule);
  const [center, firstChlorineId, secondChlorineId, oxo] = mechanism.addSpecies(
    getSpecies(reagent, 'electrophile').smiles,
  );
  mechanism.applyStep(STEPS.sulfinylAttack, { oxygen: leavingId, center, oxo });
  mechanism.applyStep(STEPS.sulfinylCollapse, { oxo, center, halogen: firstChlorineId });
  deprotonate(mechanism, leavingId, { base: PYRIDINE, purpose: TEXT.esterNeutralization });
  mechanism.applyStep(STEPS.chlorosulfiteDisplacement, {
    nucleophile: firstChlorineId,
    carbon: carbonId,
    oxygen: leavingId,
    center,
    halogen: secondChlorineId,
  });
  return mechanism;
}

function runPhosphorusTribromide({ reagent }: TransformContext, alcohol: Substrate): Mechanism {
  const { start, anionId } = attackElectrophile(alcohol, getSpecies(reagent, 'electrophile'));
  const nucleophile = { atomId: anionId, name: getSpecies(reagent, 'nucleophile').name };
  return displace({ start, substrate: { ...alcohol, leavingGroup: 'HOPBr₂' }, nucleophile });
}

function findConstitutionTraps(
  { reagent }: TransformContext,
  alcohol: Substrate,
  acidReagentId: string,
): TrapCandidate[] {
  const { name } = getSpecies(reagent, 'nucleophile');
  const halogen = getReactiveAtom(getSpecies(reagent, 'nucleophile')).element;
  const { start, anionId } = protonateHydroxyl(alcohol, { smiles: halogen, name: `H${halogen}` });
  const attack = { start, substrate: alcohol, nucleophile: { atomId: anionId, name } };
  const values = getAttackTextValues(attack);
  const alkene = planE2(alcohol, { start, base: PYRIDINE, control: 'smallBase' })?.mechanisms[0];
  const hypohalite = rewriteMolecule(alcohol.molecule, { substituents: [[alcohol.leavingId, halogen]] });
  return [
    ...findCationTraps(attack, acidReagentId),
    buildTrap(TEXT.halogenation.alkeneTrap, values, {
      source: alkene ?? [],
      occurrence: 'minor',
      alternativeReagentId: 'pocl3_pyridine',
    }),
    buildTrap(TEXT.halogenation.keptOxygenTrap, values, { source: hypohalite, occurrence: 'not_formed' }),
  ];
}

function halogenate(context: TransformContext, { reactionId, acidReagentId, run }: Halogenation): TransformResult {
  const { molecule, reagent } = context;
  const alcohols = describeAlcohols(context);
  const alcohol = findMostIonizable(alcohols);
  if (alcohols.length > MAX_HYDROXYL_COUNT || alcohols.some(({ cation }) => cation.degree === 3))
    return { status: 'unsupported' };
  const mechanism = run(context, alcohol);
  const attack = {
    start: new Mechanism(molecule),
    substrate: alcohol,
    nucleophile: getSpecies(reagent, 'nucleophile'),
  };
  return {
    status: 'reacted',
    reactionId,
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => {
      const values = { ...getAttackTextValues(attack), reagent: getSpecies(reagent, 'electrophile').name };
      return {
        summary: fillText(TEXT.halogenation.summary, values),
        factors: [
          buildFactor(TEXT.halogenation.factor, values, buildSubstrateFigure(alcohol)),
          ...explainInversion(attack, mechanism),
        ],
        labelIds: ['sn2', ...getInversionLabelIds(alcohol)],
      };
    },
    findTraps: () => [
      ...findRetentionTraps(attack, mechanism),
      ...findConstitutionTraps(context, alcohol, acidReagentId),
    ],
  };
}

export const applyThionylChlorination: Transform = (context) =>
  halogenate(context, { reactionId: 'alcohol_socl2', acidReagentId: 'hcl', run: runThionylChloride });

export const applyPhosphorusBromination: Transform = (context) =>
  halogenate(context, { reactionId: 'alcohol_pbr3', acidReagentId: 'hbr', run: runPhosphorusTribromide });
