import { getReaction } from '../../data/reactions';
import type { Allowance, CachedEntitlement } from '../../database/schemas';
import { toLocalDate } from '../../utils/localDate';

export const FREE_PREDICTIONS_PER_DAY = 3;
const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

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

export function hasPro({ entitlement: { active, expiresAt }, now }: Omit<AccessState, 'allowance'>): boolean {
  return active && expiresAt !== undefined && now.getTime() <= Date.parse(expiresAt) + GRACE_PERIOD_MS;
}

function getTodayKeys({ allowance, now }: AccessState): readonly string[] {
  return allowance.date === toLocalDate(now) ? allowance.predictionKeys : [];
}

export function getRemainingPredictionCount(state: AccessState): number {
  return Math.max(0, FREE_PREDICTIONS_PER_DAY - getTodayKeys(state).length);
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
      return getTodayKeys(state).includes(request.predictionKey) || getRemainingPredictionCount(state) > 0;
  }
}

/** Returns the allowance after a matched prediction. Pro users and repeats of today's predictions spend nothing. */
export function spendAllowance(predictionKey: string, state: AccessState): Allowance {
  const todayKeys = getTodayKeys(state);
  if (hasPro(state) || todayKeys.includes(predictionKey)) return state.allowance;
  return { date: toLocalDate(state.now), predictionKeys: [...todayKeys, predictionKey] };
}
