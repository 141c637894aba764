/** In the order that the Paywall lists them. */
export const PRODUCT_IDS = ['pro_yearly', 'pro_weekly'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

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

/** `getProducts`, `restore` and `getEntitlement` reject when the store is unavailable or a query times out. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /**
   * Reports every entitlement that the store confirms: during a call, after its timeout, or outside any call, such as
   * a pending purchase that completes. Returns an unsubscribe function.
   */
  subscribeToUpdates(listener: (entitlement: Entitlement) => void): () => void;
}
