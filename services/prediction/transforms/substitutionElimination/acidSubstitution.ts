import type { LabelId } from '../../../../data/glossary';
import TEXT from '../../../../data/text/substitutionEliminationDisplacement.json';
import { buildTrap } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { WATER } from '../../mechanism/protonTransfers';
import type { Factor, TrapCandidate } from '../../types';
import { isRearranged } from './cation';
import {
  type Attack,
  displace,
  explainInversion,
  findRetentionTraps,
  getAttackTextValues,
  getInversionLabelIds,
} from './displacement';
import { planE2 } from './elimination';
import { explainSn1, findSn1Traps, getRearrangementLabelIds, planSn1 } from './sn1';

/** A halide ion or water replacing a protonated oxygen, by either mechanism. */
export interface AcidSubstitution {
  mechanisms: readonly Mechanism[];
  isRearranged: boolean;
  labelIds: LabelId[];
  explain: () => Factor[];
  findTraps: () => TrapCandidate[];
}

function buildAlkeneTrap(attack: Attack): TrapCandidate {
  const elimination = planE2(attack.substrate, { start: attack.start, base: WATER, control: 'smallBase' });
  return buildTrap(TEXT.alkeneInAcidTrap, getAttackTextValues(attack), {
    source: elimination?.mechanisms[0] ?? [],
    occurrence: 'not_formed',
    alternativeReagentId: 'pocl3_pyridine',
  });
}

export function substituteFromBack(attack: Attack): AcidSubstitution {
  const mechanism = displace(attack);
  return {
    mechanisms: [mechanism],
    isRearranged: false,
    labelIds: ['sn2', ...getInversionLabelIds(attack.substrate)],
    explain: () => explainInversion(attack, mechanism),
    findTraps: () => [...findRetentionTraps(attack, mechanism), buildAlkeneTrap(attack)],
  };
}

/** `unshiftedReagentId` makes the same halide without a cation. */
export function substituteThroughCation(attack: Attack, unshiftedReagentId?: string): AcidSubstitution | undefined {
  const { nucleophile } = attack;
  const sn1 = planSn1(attack, 'smiles' in nucleophile ? nucleophile : undefined);
  return (
    sn1 && {
      mechanisms: sn1.capture.mechanisms,
      isRearranged: isRearranged(sn1.cation),
      labelIds: ['sn1', ...getRearrangementLabelIds(sn1.cation)],
      explain: () => explainSn1(sn1),
      findTraps: () => findSn1Traps(sn1, { unshifted: unshiftedReagentId, alkene: 'h2so4_heat' }),
    }
  );
}
