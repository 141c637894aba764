import { router } from 'expo-router';

import { type AccessRequest, canAccess, getRemainingPredictionCount, hasPro } from '../../services/billing/access';
import { useServices } from '../app/AppServices';
import { useStored } from '../app/useStored';

export interface Access {
  isPro: boolean;
  remainingPredictionCount: number;
  canOpen: (request: AccessRequest) => boolean;
  /** Runs `action` if `request` is allowed. Otherwise it opens the Paywall. */
  requireAccess: (request: AccessRequest, action: () => void) => void;
}

export function useAccess(): Access {
  const { getNow } = useServices();
  const records = { entitlement: useStored('entitlement'), allowance: useStored('allowance') };
  const canOpen = (request: AccessRequest): boolean => canAccess(request, { ...records, now: getNow() });
  return {
    isPro: hasPro({ ...records, now: getNow() }),
    remainingPredictionCount: getRemainingPredictionCount({ ...records, now: getNow() }),
    canOpen,
    requireAccess: (request, action) => (canOpen(request) ? action() : router.push('/paywall')),
  };
}
