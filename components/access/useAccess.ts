import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { type AccessRequest, canAccess, getRemainingPredictionCount, hasPro } from '../../services/billing/access';
import { useServices } from '../app/AppServices';
import { useAccessState } from './useAccessState';

interface Access {
  isPro: boolean;
  remainingPredictionCount: number;
  canOpen: (request: AccessRequest) => boolean;
  /** Runs `action` if `request` is allowed. Otherwise it opens the Paywall, and runs `action` if the user returns with Pro. */
  requireAccess: (request: AccessRequest, action: () => void) => void;
}

export function useAccess(): Access {
  const { database, getNow } = useServices();
  const state = useAccessState();
  const blockedAction = useRef<() => void>(undefined);
  const canOpen = (request: AccessRequest): boolean => canAccess(request, { ...state, now: getNow() });

  useFocusEffect(
    useCallback(() => {
      const action = blockedAction.current;
      blockedAction.current = undefined;
      if (hasPro({ entitlement: database.entitlement.get(), now: getNow() })) action?.();
    }, [database, getNow]),
  );

  return {
    isPro: hasPro(state),
    remainingPredictionCount: getRemainingPredictionCount(state),
    canOpen,
    requireAccess(request, action) {
      if (canOpen(request)) return action();
      blockedAction.current = action;
      router.navigate({ pathname: '/paywall', params: { reason: request.kind } });
    },
  };
}
