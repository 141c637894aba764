import { millisecondsInDay } from 'date-fns/constants';

import { sortBy } from '../../utils/collections';
import { type Entitlement, type Product, PRODUCT_IDS, type ProductId } from './BillingService';
import type { StoreOffer, StorePurchase } from './NativeStore';

/** Stands in for the expiry date that Google Play does not report. Each successful query renews it. */
const LEASE_DURATION_MS = 7 * millisecondsInDay;
const DAY_COUNTS_BY_PERIOD_UNIT: Readonly<Record<string, number>> = { D: 1, W: 7, M: 30, Y: 365 };

function countPeriodDays(period: string): number {
  return [...period.matchAll(/(\d+)([DWMY])/g)].reduce(
    (dayCount, [, count, unit]) => dayCount + Number(count) * DAY_COUNTS_BY_PERIOD_UNIT[unit],
    0,
  );
}

function isFreeTrial({ phases }: StoreOffer): boolean {
  return phases.length === 2 && phases[0].isFree;
}

/** Returns the yearly plan's free trial for an eligible user, and otherwise the offer at the regular price. */
export function selectOffer(offers: readonly StoreOffer[], productId: ProductId): StoreOffer | undefined {
  const eligibleOffers = offers.filter((offer) => offer.productId === productId && offer.isEligible);
  const trialOffer = productId === 'pro_yearly' ? eligibleOffers.find(isFreeTrial) : undefined;
  return trialOffer ?? eligibleOffers.find(({ phases }) => phases.length === 1);
}

export function toProducts(offers: readonly StoreOffer[]): Product[] {
  return PRODUCT_IDS.flatMap((id) => {
    const offer = selectOffer(offers, id);
    if (!offer) return [];
    const { displayPrice } = offer.phases[offer.phases.length - 1];
    return {
      id,
      displayPrice,
      trialDayCount: isFreeTrial(offer) ? countPeriodDays(offer.phases[0].period) : undefined,
    };
  });
}

export function isExpired({ expiresAtMs }: StorePurchase, now: Date): boolean {
  return expiresAtMs !== undefined && expiresAtMs < now.getTime();
}

/** The App Store lists a subscription past its expiry date during the billing grace period, so the result is never before `now`. */
function getExpiryMs({ expiresAtMs }: StorePurchase, now: Date): number {
  return Math.max(expiresAtMs ?? now.getTime() + LEASE_DURATION_MS, now.getTime());
}

/** Returns the entitlement of the paid subscription that lasts longest. */
export function toEntitlement(purchases: readonly StorePurchase[], now: Date): Entitlement {
  for (const purchase of sortBy(purchases, (candidate) => -getExpiryMs(candidate, now))) {
    const productId = PRODUCT_IDS.find((id) => id === purchase.productId);
    if (!productId || purchase.state !== 'purchased') continue;
    const expiresAt = new Date(getExpiryMs(purchase, now)).toISOString();
    return { active: true, productId, expiresAt, inTrial: purchase.isTrial ?? false };
  }
  return { active: false, inTrial: false };
}
