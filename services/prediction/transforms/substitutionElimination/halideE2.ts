import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationHalides.json';
import { fillText } from '../../../../utils/text';
import { buildFactor, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import type { TransformContext, TransformResult, TrapCandidate } from '../../types';
import { findRearrangedAlkeneTraps } from './e1';
import { type Attack, displace, getAttackTextValues } from './displacement';
import { planE2 } from './elimination';
import {
  describeHydrogenChoice,
  explainElimination,
  findAlkeneTraps,
  getEliminationLabelIds,
} from './explainElimination';
import type { E2Cause } from './halidePathway';
import { buildSubstrateFigure, type Substrate } from './substrate';

/** The solvent that gives, by SN1, the substitution product of each base. */
const SOLVENT_IDS_BY_BASE: Readonly<Record<string, string>> = { hydroxide: 'h2o', methoxide: 'meoh', ethoxide: 'etoh' };

function buildSubstitutionTrap(attack: Attack, cause: E2Cause): TrapCandidate {
  return buildTrap({ title: TEXT.traps.sn2Title, reason: TEXT.e2[cause].trapReason }, getAttackTextValues(attack), {
    source: displace(attack),
    occurrence: cause === 'tertiary' ? 'not_formed' : 'minor',
    alternativeReagentId: SOLVENT_IDS_BY_BASE[attack.nucleophile.name],
  });
}

export function eliminateHalide(context: TransformContext, substrate: Substrate, cause: E2Cause): TransformResult {
  const { molecule, reagent } = context;
  const base = getSpecies(reagent, 'base');
  const isBulky = hasTrait(reagent, 'bulky');
  const start = new Mechanism(molecule);
  const elimination = planE2(substrate, { start, base, control: isBulky ? 'bulkyBase' : 'smallBase' });
  if (!elimination) return { status: 'unsupported' };
  const attack = { start, substrate, nucleophile: base };
  const textCause = isBulky && cause === 'secondary' ? 'bulky' : cause;
  return {
    status: 'reacted',
    reactionId: isBulky ? 'e2_hofmann' : 'e2_zaitsev',
    mechanisms: elimination.mechanisms,
    explain: () => {
      const values = { ...getAttackTextValues(attack), choice: describeHydrogenChoice(elimination) };
      return {
        summary: fillText(TEXT.e2[textCause].summary, values),
        factors: [
          buildFactor(TEXT.e2[textCause], values, buildSubstrateFigure(substrate)),
          ...explainElimination(elimination),
        ],
        labelIds: ['e2', ...getEliminationLabelIds(elimination)],
      };
    },
    findTraps: () => [
      ...findAlkeneTraps(elimination),
      buildSubstitutionTrap(attack, textCause),
      ...findRearrangedAlkeneTraps(substrate, elimination, 'etoh_heat'),
    ],
  };
}
