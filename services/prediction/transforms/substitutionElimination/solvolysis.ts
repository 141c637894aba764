import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationHalides.json';
import { fillText } from '../../../../utils/text';
import { getNeighborIds } from '../../../chemistry/molecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { WATER } from '../../mechanism/protonTransfers';
import type { Factor, ReactedResult, TransformContext, TransformResult, TrapCandidate } from '../../types';
import { bondToCation, findInternalHydroxylIds } from './capture';
import { type Attack, findReplacedHydrogenTraps, getAttackTextValues } from './displacement';
import { type E1, eliminateFromCation, explainE1, findE1Traps, getE1LabelIds, summarizeProtonLoss } from './e1';
import { closeRingOnCation } from './internalCapture';
import { explainSn1, findSn1Traps, getRearrangementLabelIds, planSn1, type Sn1, summarizeCapture } from './sn1';
import { buildSubstrateFigure, type Substrate } from './substrate';

function explainIonization(attack: Attack): Factor {
  const { resonance, degree } = attack.substrate.cation;
  const text = TEXT.ionization[resonance ? 'resonance' : degree === 3 ? 'tertiary' : 'secondary'];
  return buildFactor(text, getAttackTextValues(attack), buildSubstrateFigure(attack.substrate));
}

function summarize(attack: Attack, outcome: string): string {
  return `${fillText(TEXT.solvolysisSummary, getAttackTextValues(attack))} ${outcome}`;
}

function findAlcoholTraps({ attack, cation }: Sn1): TrapCandidate[] {
  if (attack.nucleophile.name === WATER.name) return [];
  return [
    buildTrap(TEXT.traps.alcohol, getAttackTextValues(attack), {
      source: bondToCation(cation.mechanism, cation.cationId, { nucleophile: WATER, base: WATER }),
      occurrence: 'not_formed',
      alternativeReagentId: 'h2o',
    }),
  ];
}

function reportSn1(sn1: Sn1): ReactedResult {
  return {
    status: 'reacted',
    reactionId: 'sn1',
    mechanisms: sn1.capture.mechanisms,
    explain: () => ({
      summary: summarize(sn1.attack, summarizeCapture(sn1)),
      factors: [explainIonization(sn1.attack), ...explainSn1(sn1)],
      labelIds: ['sn1', ...getRearrangementLabelIds(sn1.cation)],
    }),
    findTraps: () => [
      ...findSn1Traps(sn1, { alkene: 'etoh_heat' }),
      ...findAlcoholTraps(sn1),
      ...findReplacedHydrogenTraps(sn1.attack),
    ],
  };
}

function reportE1(e1: E1, { attack, capture }: Sn1): ReactedResult {
  return {
    status: 'reacted',
    reactionId: 'e1',
    mechanisms: e1.elimination.mechanisms,
    explain: () => {
      const figure = buildMoleculeFigure(e1.cation.molecule, [e1.cation.cationId]);
      return {
        summary: summarize(attack, summarizeProtonLoss(e1)),
        factors: [
          explainIonization(attack),
          ...explainE1(e1, buildFactor(TEXT.heat, getAttackTextValues(attack), figure)),
        ],
        labelIds: getE1LabelIds(e1),
      };
    },
    findTraps: () => [
      ...findE1Traps(e1, 'naoet_etoh_heat'),
      buildTrap(TEXT.traps.sn1, getAttackTextValues(attack), {
        source: capture.mechanisms[0],
        occurrence: 'minor',
        alternativeReagentId: 'etoh',
      }),
    ],
  };
}

export function solvolyzeHalide({ molecule, reagent }: TransformContext, substrate: Substrate): TransformResult {
  const solvent = getSpecies(reagent, 'nucleophile');
  // Water would give a hemiacetal, which falls apart.
  const isHaloEther = getNeighborIds(molecule, substrate.carbonId, 'O').some(
    (atomId) => atomId !== substrate.leavingId,
  );
  if (isHaloEther && solvent.smiles === WATER.smiles) return { status: 'unsupported' };
  const sn1 = planSn1({ start: new Mechanism(molecule), substrate, nucleophile: solvent }, solvent);
  if (!sn1) return { status: 'unsupported' };
  if (findInternalHydroxylIds(sn1.cation).length > 0) return closeRingOnCation(sn1.cation, solvent, 'sn1');
  const e1 = hasTrait(reagent, 'heated') ? eliminateFromCation(sn1.cation, solvent) : undefined;
  return e1 ? reportE1(e1, sn1) : reportSn1(sn1);
}
