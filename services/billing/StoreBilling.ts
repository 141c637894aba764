import {
  type BillingService,
  type Entitlement,
  type Product,
  PRODUCT_IDS,
  type ProductId,
  type PurchaseOutcome,
} from './BillingService';
import type { NativeStore, StorePurchase } from './NativeStore';
import { isExpired, selectOffer, toEntitlement, toProducts } from './storeRecords';

const QUERY_TIMEOUT_MS = 15_000;

function withQueryTimeout<Value>(query: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`store query exceeded ${QUERY_TIMEOUT_MS} ms`)), QUERY_TIMEOUT_MS);
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Makes every billing decision for both stores. The timeout covers queries, never the time spent in a store's sheet. */
export class StoreBilling implements BillingService {
  private readonly listeners = new Set<(entitlement: Entitlement) => void>();
  private lastActiveEntitlement: Entitlement | undefined;

  constructor(
    private readonly store: NativeStore,
    private readonly getNow: () => Date,
  ) {
    store.addListener('onPurchasesUpdated', ({ purchases }) => {
      // The event can hold a refunded or expired transaction, so the entitlement comes from a new query.
      void Promise.allSettled([this.acknowledgePurchases(purchases), this.queryEntitlement()]);
    });
  }

  getProducts(): Promise<Product[]> {
    return withQueryTimeout(this.queryProducts());
  }

  purchase(productId: ProductId): Promise<PurchaseOutcome> {
    return this.requestPurchase(productId).catch(() => 'error');
  }

  async restore(): Promise<Entitlement> {
    await this.store.syncPurchases();
    return this.getEntitlement();
  }

  getEntitlement(): Promise<Entitlement> {
    return withQueryTimeout(this.queryEntitlement());
  }

  subscribeToUpdates(listener: (entitlement: Entitlement) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async queryProducts(): Promise<Product[]> {
    const products = toProducts(await this.store.getOffers(PRODUCT_IDS));
    if (products.length === 0) throw new Error(`the store offers none of ${PRODUCT_IDS.join(', ')}`);
    return products;
  }

  private async requestPurchase(productId: ProductId): Promise<PurchaseOutcome> {
    // Google Play's offer tokens go stale, so each purchase queries its own.
    const offer = selectOffer(await withQueryTimeout(this.store.getOffers([productId])), productId);
    if (!offer) return 'error';
    const { status, purchases } = await this.store.purchase(productId, offer.token);
    if (status === 'cancelled' || status === 'pending') return status;
    // The App Store can answer with an old unfinished transaction, without a charge, until that one is acknowledged.
    if (status === 'alreadyOwned' || purchases.some((purchase) => isExpired(purchase, this.getNow()))) {
      void this.acknowledgePurchases(purchases);
      return (await this.getEntitlement()).active ? 'active' : 'error';
    }

    const entitlement = toEntitlement(purchases, this.getNow());
    if (!entitlement.active) return purchases.some(({ state }) => state === 'pending') ? 'pending' : 'error';
    this.publishEntitlement(entitlement);
    void this.acknowledgePurchases(purchases);
    return 'active';
  }

  private async queryEntitlement(): Promise<Entitlement> {
    const activeBeforeQuery = this.lastActiveEntitlement;
    const purchases = await this.store.getPurchases();
    const entitlement = toEntitlement(purchases, this.getNow());
    if (!entitlement.active) {
      // Offline, a store answers from a cache that lacks the last renewal. Only a reachable store may end Pro.
      await this.queryProducts();
      // A purchase that completed during this query is newer than its answer.
      const activeAfterQuery = this.lastActiveEntitlement;
      if (activeAfterQuery && activeAfterQuery !== activeBeforeQuery) return activeAfterQuery;
    }
    this.publishEntitlement(entitlement);
    void this.acknowledgePurchases(purchases);
    return entitlement;
  }

  private publishEntitlement(entitlement: Entitlement): void {
    if (entitlement.active) this.lastActiveEntitlement = entitlement;
    this.listeners.forEach((listener) => listener(entitlement));
  }

  /** Never rejects: a purchase stays unacknowledged after a failure, so the next query retries it. */
  private async acknowledgePurchases(purchases: readonly StorePurchase[]): Promise<void> {
    const duePurchases = purchases.filter(({ state, isAcknowledged }) => state === 'purchased' && !isAcknowledged);
    await Promise.allSettled(duePurchases.map(({ token }) => this.store.acknowledgePurchase(token)));
  }
}
