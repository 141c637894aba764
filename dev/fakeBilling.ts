import type { BillingService } from '../services/billing/BillingService';
import { StoreBilling } from '../services/billing/StoreBilling';
import { FakeStore, type FakeStoreOptions } from './fakeStore';

export type FakeBillingOptions = FakeStoreOptions;

export type FakeBilling = BillingService & { fakeStore: FakeStore };

/** Returns the app's real billing rules on an in-memory store. `fakeStore` sets the outcome and the expiry date. */
export function createFakeBilling(options: FakeBillingOptions): FakeBilling {
  const fakeStore = new FakeStore(options);
  return Object.assign(new StoreBilling(fakeStore, options.getNow), { fakeStore });
}
