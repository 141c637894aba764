import { millisecondsInDay } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';

import { type AccessState, clampAllowanceDate, getGraceEndMs } from '../../services/billing/access';
import { useServices } from '../app/AppServices';
import { useStored } from '../app/useStored';
import { useToday } from '../app/useToday';

/** `setTimeout` overflows at about 25 days. A later deadline gets its timer on a later day. */
const MAX_TIMER_DELAY_MS = 2 * millisecondsInDay;

/** Returns what the access rules read, and renders again when the day changes or the grace period ends. */
export function useAccessState(): AccessState {
  const { database, getNow } = useServices();
  const entitlement = useStored('entitlement');
  const allowance = useStored('allowance');
  const today = useToday();
  const [timerCount, handleTimer] = useReducer((count: number) => count + 1, 0);
  const graceEndMs = getGraceEndMs(entitlement);

  useEffect(() => {
    if (graceEndMs === undefined) return undefined;
    const remainingMs = graceEndMs - getNow().getTime();
    if (remainingMs < 0 || remainingMs > MAX_TIMER_DELAY_MS) return undefined;
    const timer = setTimeout(handleTimer, remainingMs + 1);
    return () => clearTimeout(timer);
  }, [graceEndMs, getNow, today, timerCount]);

  useEffect(() => {
    const storedAllowance = database.allowance.get();
    const clampedAllowance = clampAllowanceDate(storedAllowance, getNow());
    if (clampedAllowance !== storedAllowance) database.allowance.set(clampedAllowance);
  }, [database, getNow, today]);

  return { entitlement, allowance, now: getNow() };
}
