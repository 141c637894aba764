import type { BillingService, Entitlement, Product, ProductId } from '../services/billing/BillingService';

const DAY_MS = 24 * 60 * 60 * 1000;
const PRODUCTS: Product[] = [
  { id: 'pro_yearly', displayPrice: '$39.99', trialDayCount: 3 },
  { id: 'pro_weekly', displayPrice: '$4.99' },
];

export type FakeOutcome = 'success' | 'cancel' | 'pending' | 'unavailable' | 'delayed';

export interface FakeBillingOptions {
  getNow: () => Date;
  outcome?: FakeOutcome;
  /** Starts with a yearly subscription that ends at this instant. */
  expiresAt?: string;
}

export interface FakeBilling extends BillingService {
  setOutcome(outcome: FakeOutcome): void;
}

export function createFakeBilling({
  getNow,
  outcome: initialOutcome = 'success',
  expiresAt,
}: FakeBillingOptions): FakeBilling {
  let outcome = initialOutcome;
  let entitlement: Entitlement = expiresAt
    ? { active: true, productId: 'pro_yearly', expiresAt, inTrial: false }
    : { active: false, inTrial: false };
  const listeners = new Set<(entitlement: Entitlement) => void>();

  async function answerQuery<Value>(value: Value): Promise<Value> {
    if (outcome === 'unavailable') throw new Error('fake store outcome is "unavailable"');
    return outcome === 'delayed' ? new Promise(() => undefined) : value;
  }

  function grant(productId: ProductId): void {
    const dayCount = productId === 'pro_yearly' ? 3 : 7;
    entitlement = {
      active: true,
      productId,
      inTrial: productId === 'pro_yearly',
      expiresAt: new Date(getNow().getTime() + dayCount * DAY_MS).toISOString(),
    };
    listeners.forEach((listener) => listener(entitlement));
  }

  return {
    setOutcome: (nextOutcome) => (outcome = nextOutcome),
    getProducts: () => answerQuery(PRODUCTS),
    getEntitlement: () => answerQuery(entitlement),
    restore: () => answerQuery(entitlement),
    async purchase(productId) {
      if (outcome === 'cancel') return 'cancelled';
      if (outcome === 'pending') return 'pending';
      if (outcome === 'unavailable') return 'error';
      await answerQuery(undefined);
      grant(productId);
      return 'active';
    },
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
