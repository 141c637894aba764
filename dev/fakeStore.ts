import { addDays } from 'date-fns/addDays';

import type { ProductId } from '../services/billing/BillingService';
import type { NativeStore, StoreOffer, StorePurchase, StorePurchaseResult } from '../services/billing/NativeStore';

/** Longer than the app's query timeout. */
const QUERY_DELAY_MS = 20_000;
const TRIAL_DAY_COUNT = 3;
const DEFAULT_PRICES = { pro_yearly: '$39.99', pro_weekly: '$4.99' };

type FakeOutcome = 'success' | 'cancel' | 'pending' | 'unavailable' | 'delayed';

export interface FakeStoreOptions {
  getNow: () => Date;
  outcome?: FakeOutcome;
  /** Starts with a yearly subscription that ends at this instant. */
  expiresAt?: string;
  prices?: Record<ProductId, string>;
  /** How long the user takes in the purchase sheet. */
  sheetDurationMs?: number;
}

function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** An in-memory stand-in for the native module. Only an account that has never subscribed gets the trial. */
export class FakeStore implements NativeStore {
  /** The product id of each purchase sheet that was opened. */
  readonly requestedProductIds: string[] = [];
  private outcome: FakeOutcome;
  private subscription: (StorePurchase & { expiresAtMs: number }) | undefined;
  private readonly listeners = new Set<(event: { purchases: StorePurchase[] }) => void>();

  constructor(private readonly options: FakeStoreOptions) {
    this.outcome = options.outcome ?? 'success';
    if (options.expiresAt) this.setExpiresAt(options.expiresAt);
  }

  setOutcome(outcome: FakeOutcome): void {
    this.outcome = outcome;
  }

  /** Gives the account a yearly subscription without an update event, like a purchase on another device. */
  setExpiresAt(expiresAt: string): void {
    this.subscription = {
      ...this.createSubscription('pro_yearly'),
      expiresAtMs: Date.parse(expiresAt),
      isTrial: false,
    };
  }

  approvePendingPurchase(): void {
    const subscription = this.createSubscription(this.requestedProductIds[this.requestedProductIds.length - 1]);
    this.subscription = subscription;
    this.listeners.forEach((listener) => listener({ purchases: [subscription] }));
  }

  refundSubscription(): void {
    this.setExpiresAt(new Date(0).toISOString());
    this.listeners.forEach((listener) => listener({ purchases: [] }));
  }

  async getOffers(productIds: readonly string[]): Promise<StoreOffer[]> {
    await this.simulateNetwork();
    const { prices = DEFAULT_PRICES } = this.options;
    const yearlyPhase = { displayPrice: prices.pro_yearly, isFree: false, period: 'P1Y' };
    const weeklyPhase = { displayPrice: prices.pro_weekly, isFree: false, period: 'P1W' };
    const trialPhase = { displayPrice: 'Free', isFree: true, period: `P${TRIAL_DAY_COUNT}D` };
    return [
      { productId: 'pro_weekly', token: 'weekly', isEligible: true, phases: [weeklyPhase] },
      { productId: 'pro_yearly', token: 'yearly', isEligible: true, phases: [yearlyPhase] },
      { productId: 'pro_yearly', token: 'trial', isEligible: !this.subscription, phases: [trialPhase, yearlyPhase] },
    ].filter(({ productId }) => productIds.includes(productId));
  }

  async getPurchases(): Promise<StorePurchase[]> {
    await this.simulateNetwork();
    return this.subscription && this.subscription.expiresAtMs > this.options.getNow().getTime()
      ? [this.subscription]
      : [];
  }

  async purchase(productId: string): Promise<StorePurchaseResult> {
    this.requestedProductIds.push(productId);
    if (this.options.sheetDurationMs) await waitMs(this.options.sheetDurationMs);
    await this.simulateNetwork();
    if (this.outcome === 'cancel') return { status: 'cancelled', purchases: [] };
    if (this.outcome === 'pending') return { status: 'pending', purchases: [] };
    this.subscription = this.createSubscription(productId);
    return { status: 'completed', purchases: [this.subscription] };
  }

  async acknowledgePurchase(token: string): Promise<void> {
    await this.simulateNetwork();
    if (this.subscription?.token === token) this.subscription = { ...this.subscription, isAcknowledged: true };
  }

  /** Resolves at once, as on Google Play. */
  async syncPurchases(): Promise<void> {}

  addListener(...[, listener]: Parameters<NativeStore['addListener']>): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  private async simulateNetwork(): Promise<void> {
    if (this.outcome === 'unavailable') throw new Error('fake store outcome is "unavailable"');
    if (this.outcome === 'delayed') await waitMs(QUERY_DELAY_MS);
  }

  private createSubscription(productId: string): StorePurchase & { expiresAtMs: number } {
    const isTrial = productId === 'pro_yearly' && !this.subscription;
    const paidDayCount = productId === 'pro_yearly' ? 365 : 7;
    const expiresAtMs = addDays(this.options.getNow(), isTrial ? TRIAL_DAY_COUNT : paidDayCount).getTime();
    return { token: `${productId}_token`, productId, state: 'purchased', isAcknowledged: false, expiresAtMs, isTrial };
  }
}
