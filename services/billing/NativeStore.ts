interface PricingPhase {
  displayPrice: string;
  isFree: boolean;
  /** An ISO 8601 duration, such as `P3D`. */
  period: string;
}

/** One way to buy a product. The last phase is the recurring price. */
export interface StoreOffer {
  productId: string;
  /** Google Play's offer token. Empty on the App Store, which applies an introductory offer by itself. */
  token: string;
  isEligible: boolean;
  phases: PricingPhase[];
}

export interface StorePurchase {
  /** The App Store's transaction id or Google Play's purchase token. */
  token: string;
  productId: string;
  state: 'purchased' | 'pending' | 'unverified';
  isAcknowledged: boolean;
  /** Google Play reports neither this nor `isTrial` to the client. */
  expiresAtMs?: number;
  isTrial?: boolean;
}

export interface StorePurchaseResult {
  status: 'completed' | 'cancelled' | 'pending' | 'alreadyOwned';
  purchases: StorePurchase[];
}

/** The interface of the Expo module in `native-store/`. Every function rejects when the store reports an error. */
export interface NativeStore {
  getOffers(productIds: readonly string[]): Promise<StoreOffer[]>;
  /** Lists the subscriptions that are neither expired nor refunded. */
  getPurchases(): Promise<StorePurchase[]>;
  /** Shows the store's purchase sheet. */
  purchase(productId: string, offerToken: string): Promise<StorePurchaseResult>;
  acknowledgePurchase(token: string): Promise<void>;
  /** Can show the store's sign-in sheet. */
  syncPurchases(): Promise<void>;
  addListener(
    eventName: 'onPurchasesUpdated',
    listener: (event: { purchases: StorePurchase[] }) => void,
  ): { remove(): void };
}
