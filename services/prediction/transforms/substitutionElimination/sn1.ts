import type { LabelId } from '../../../../data/glossary';
import TEXT from '../../../../data/text/substitutionEliminationCations.json';
import { fillText } from '../../../../utils/text';
import { buildTrap } from '../../explanation';
import { WATER } from '../../mechanism/protonTransfers';
import type { Factor, TrapCandidate } from '../../types';
import { findBetaSites } from './betaSites';
import {
  bondToCation,
  type Captor,
  type Capture,
  captureCation,
  explainCapture,
  findAllylicEndTraps,
  findAllylicIsomer,
  hasNewStereocenter,
} from './capture';
import { type Cation, explainCation, findMissedShiftTraps, formCation, isRearranged, planE1 } from './cation';
import { type Attack, displace, getAttackTextValues, hasConfiguration } from './displacement';
import { canIonize } from './substrate';

/** A substitution through a carbocation. */
export interface Sn1 {
  attack: Attack;
  cation: Cation;
  capture: Capture;
}

export function planSn1(attack: Attack, base?: Captor['base']): Sn1 | undefined {
  const cation = formCation(attack.start, attack.substrate);
  const capture = cation && captureCation(cation, { nucleophile: attack.nucleophile, base });
  return cation && capture && { attack, cation, capture };
}

export function explainSn1({ cation, capture }: Sn1): Factor[] {
  return [...explainCation(cation), ...explainCapture(cation, capture)];
}

/** The second sentence of a summary, on what becomes of the cation. */
export function summarizeCapture({ attack, cation }: Sn1): string {
  return fillText(TEXT.captureSummaries[isRearranged(cation) ? 'rearranged' : 'direct'], getAttackTextValues(attack));
}

export function getRearrangementLabelIds(cation: Cation): LabelId[] {
  return isRearranged(cation) ? ['rearrangement'] : [];
}

function findOneFaceTraps({ attack, cation, capture }: Sn1): TrapCandidate[] {
  const isAtOriginalCenter = !isRearranged(cation) && capture.carbonId === attack.substrate.carbonId;
  if (!isAtOriginalCenter || !hasConfiguration(attack.substrate) || !hasNewStereocenter(capture)) return [];
  return [
    buildTrap(TEXT.oneFaceTrap, getAttackTextValues(attack), {
      source: displace(attack),
      occurrence: 'minor',
      isIncompleteAnswer: true,
    }),
  ];
}

/** With SN2 blocked and no β-hydrogen to lose, "no reaction" is the tempting answer. */
function findUnchangedTraps(attack: Attack): TrapCandidate[] {
  const { substrate } = attack;
  if (substrate.cation.degree < 3 || findBetaSites(substrate).length > 0) return [];
  const details = { source: [substrate.molecule], occurrence: 'not_formed' } as const;
  return [buildTrap(TEXT.unchangedTrap, getAttackTextValues(attack), details)];
}

/** The alternative reagents are those that avoid the shift, and that eliminate. */
export function findSn1Traps(sn1: Sn1, alternativeIds: { unshifted?: string; alkene: string }): TrapCandidate[] {
  const { attack, cation, capture } = sn1;
  const elimination = planE1(cation.mechanism, cation.cationId, capture.base ?? WATER);
  return [
    ...findMissedShiftTraps(
      cation,
      (start, cationId) => bondToCation(start, cationId, capture),
      alternativeIds.unshifted,
    ),
    ...findOneFaceTraps(sn1),
    ...findAllylicEndTraps(capture),
    buildTrap(capture.base ? TEXT.e1Trap : TEXT.e1InAcidTrap, getAttackTextValues(attack), {
      source: elimination?.mechanisms[0] ?? [],
      occurrence: 'minor',
      alternativeReagentId: alternativeIds.alkene,
    }),
    ...findUnchangedTraps(attack),
  ];
}

/** The products that a cation would give, as traps of an SN2 that has none. */
export function findCationTraps(attack: Attack, alternativeReagentId?: string): TrapCandidate[] {
  const cation = canIonize(attack.substrate) ? formCation(attack.start, attack.substrate) : undefined;
  if (!cation) return [];
  const { nucleophile } = attack;
  const captor = { nucleophile, base: 'smiles' in nucleophile ? nucleophile : undefined };
  const [text, source] = isRearranged(cation)
    ? [TEXT.needlessShiftTrap, bondToCation(cation.mechanism, cation.cationId, captor)]
    : [TEXT.allylicShiftTrap, findAllylicIsomer(cation, captor) ?? []];
  return [buildTrap(text, getAttackTextValues(attack), { source, occurrence: 'not_formed', alternativeReagentId })];
}
