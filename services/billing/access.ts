import { millisecondsInDay } from 'date-fns/constants';

import { getReaction } from '../../data/reactions';
import type { Allowance, CachedEntitlement } from '../../database/schemas';
import { toLocalDate } from '../../utils/localDate';

export const FREE_PREDICTIONS_PER_DAY = 3;
const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export type AccessRequest =
  /** A library entry, its mechanism and its practice. */
  | { kind: 'reaction'; reactionId: string }
  | { kind: 'drill' }
  /** A matched prediction. Equal keys are the same problem. */
  | { kind: 'prediction'; predictionKey: string };

export interface AccessState {
  entitlement: CachedEntitlement;
  allowance: Allowance;
  now: Date;
}

/** Returns the last instant at which `entitlement` is honored, or `undefined` without a subscription. */
export function getGraceEndMs({ active, expiresAt }: CachedEntitlement): number | undefined {
  return active && expiresAt !== undefined ? Date.parse(expiresAt) + GRACE_PERIOD_MS : undefined;
}

export function hasPro({ entitlement, now }: Omit<AccessState, 'allowance'>): boolean {
  const graceEndMs = getGraceEndMs(entitlement);
  return graceEndMs !== undefined && now.getTime() <= graceEndMs;
}

/** Only a later date renews the allowance, so a clock that moves backward restores nothing. */
function getCurrentAllowance({ allowance, now }: AccessState): Allowance {
  const today = toLocalDate(now);
  return today > allowance.date ? { date: today, predictionKeys: [] } : allowance;
}

/**
 * Moves a future date back to today and keeps what was spent, so that the allowance renews at the next midnight after a
 * wrong clock is corrected. Returns `allowance` itself when its date is not in the future.
 */
export function clampAllowanceDate(allowance: Allowance, now: Date): Allowance {
  const today = toLocalDate(now);
  return allowance.date > today ? { ...allowance, date: today } : allowance;
}

export function getRemainingPredictionCount(state: AccessState): number {
  return Math.max(0, FREE_PREDICTIONS_PER_DAY - getCurrentAllowance(state).predictionKeys.length);
}

/** The one place that decides what a user may open. */
export function canAccess(request: AccessRequest, state: AccessState): boolean {
  if (hasPro(state)) return true;
  switch (request.kind) {
    case 'reaction':
      return getReaction(request.reactionId).free;
    case 'drill':
      return false;
    case 'prediction':
      return (
        getCurrentAllowance(state).predictionKeys.includes(request.predictionKey) ||
        getRemainingPredictionCount(state) > 0
      );
  }
}

/** Returns the allowance after a matched prediction. Pro users and repeats of today's predictions spend nothing. */
export function spendAllowance(predictionKey: string, state: AccessState): Allowance {
  const { date, predictionKeys } = getCurrentAllowance(state);
  if (hasPro(state) || predictionKeys.includes(predictionKey)) return state.allowance;
  return { date, predictionKeys: [...predictionKeys, predictionKey] };
}
