import { useRef, useState } from 'react';

import type { ProductId, PurchaseOutcome } from '../../services/billing/BillingService';
import { useServices } from '../app/AppServices';

export type StoreNoticeKind = 'pending' | 'unavailable' | 'nothingToRestore' | 'restored';
type StoreAction = 'purchase' | 'restore';

const NOTICES_BY_OUTCOME: Record<PurchaseOutcome, StoreNoticeKind | undefined> = {
  active: undefined,
  cancelled: undefined,
  pending: 'pending',
  error: 'unavailable',
};

interface StoreActions {
  runningAction: StoreAction | undefined;
  /** The outcome of the last action, where the user needs to be told. */
  notice: StoreNoticeKind | undefined;
  purchase: (productId: ProductId) => void;
  restore: () => void;
  clearNotice: () => void;
}

/** Runs one purchase or restore at a time. */
export function useStoreActions(): StoreActions {
  const { billing } = useServices();
  const [status, setStatus] = useState<{ runningAction?: StoreAction; notice?: StoreNoticeKind }>({});
  // State would miss a second tap that arrives before the next render.
  const isRunning = useRef(false);

  async function runAction(action: StoreAction, request: () => Promise<StoreNoticeKind | undefined>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus({ runningAction: action });
    const notice = await request().catch(() => 'unavailable' as const);
    isRunning.current = false;
    setStatus({ notice });
  }

  return {
    runningAction: status.runningAction,
    notice: status.notice,
    clearNotice: () => setStatus({ runningAction: status.runningAction }),
    purchase: (productId) =>
      void runAction('purchase', async () => NOTICES_BY_OUTCOME[await billing.purchase(productId)]),
    restore: () =>
      void runAction('restore', async () => ((await billing.restore()).active ? 'restored' : 'nothingToRestore')),
  };
}
