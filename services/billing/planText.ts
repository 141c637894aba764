import { formatCount } from '../../utils/text';
import type { Entitlement, Product, ProductId } from './BillingService';

const PLANS: Record<ProductId, { name: string; period: string }> = {
  pro_yearly: { name: 'Yearly', period: 'year' },
  pro_weekly: { name: 'Weekly', period: 'week' },
};

const CANCELLATION_TERMS = 'Cancel any time in your store account.';

export const GENERAL_RENEWAL_TERMS = `Subscriptions renew automatically.\n${CANCELLATION_TERMS}`;

interface PlanText {
  name: string;
  note: string;
  price: string;
  actionLabel: string;
  renewalTerms: string;
}

export function describePlan({ id, displayPrice, trialDayCount }: Product): PlanText {
  const { name, period } = PLANS[id];
  const trialTerms = trialDayCount ? `${formatCount(trialDayCount, 'day')} free, then ` : '';
  return {
    name,
    note: trialDayCount ? `${trialDayCount}-day free trial` : `Billed every ${period}`,
    price: `${displayPrice} / ${period}`,
    actionLabel: trialDayCount ? 'Start free trial' : 'Subscribe',
    renewalTerms: `${trialTerms}${displayPrice} a ${period}. Renews automatically. ${CANCELLATION_TERMS}`,
  };
}

/** Names no date: on Android `expiresAt` is a lease, not the renewal date. */
export function describeSubscription({ productId, inTrial }: Entitlement): string {
  const plan = productId ? `${PLANS[productId].name} plan` : 'Subscribed';
  return inTrial ? `${plan} · Free trial` : plan;
}
