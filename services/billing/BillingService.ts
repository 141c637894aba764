export type ProductId = 'pro_weekly' | 'pro_yearly';

export interface Product {
  id: ProductId;
  /** The store's localized price. */
  displayPrice: string;
  /** Present on the yearly plan, for an eligible user only. */
  trialDayCount?: number;
}

export interface Entitlement {
  active: boolean;
  productId?: ProductId;
  expiresAt?: string;
  inTrial: boolean;
}

export type PurchaseOutcome = 'active' | 'cancelled' | 'pending' | 'error';

/** `getProducts`, `restore` and `getEntitlement` reject when the store is unavailable. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports a change that happens outside a call, such as a pending purchase that completes. Returns an unsubscribe function. */
  subscribeToUpdates(listener: (entitlement: Entitlement) => void): () => void;
}
