import { subDays } from 'date-fns/subDays';

import { toLocalDate } from '../../utils/localDate';
import { drawSmiles, type Scenario } from './scenario';

const PAST_INSTANT = '2020-01-01T00:00:00.000Z';

function seedExpiredSubscription(daysSinceExpiry: number): Scenario['seed'] {
  return (database, now) => {
    const expiresAt = subDays(now, daysSinceExpiry).toISOString();
    database.entitlement.set({
      active: true,
      productId: 'pro_weekly',
      expiresAt,
      inTrial: false,
      checkedAt: expiresAt,
    });
  };
}

export const BILLING_SCENARIOS: Record<string, Scenario> = {
  allowance_spent: {
    seed: (database, now) => {
      database.allowance.set({ date: toLocalDate(now), predictionKeys: ['first', 'second', 'third'] });
      database.draft.set({ drawing: drawSmiles('CCC(C)(C)Br'), reagentIds: ['naoet_etoh_heat'] });
    },
  },
  purchase_cancelled: { billing: { outcome: 'cancel' } },
  purchase_pending: { billing: { outcome: 'pending' } },
  purchase_slow: { billing: { sheetDurationMs: 60_000 } },
  store_unavailable: { billing: { outcome: 'unavailable' } },
  store_delayed: { billing: { outcome: 'delayed' } },
  long_prices: { billing: { prices: { pro_yearly: 'Rp 1.299.000,00', pro_weekly: 'Rp 129.000,00' } } },
  trial_used: { billing: { expiresAt: PAST_INSTANT } },
  offline_in_grace: { billing: { outcome: 'unavailable' }, seed: seedExpiredSubscription(2) },
  offline_after_grace: { billing: { outcome: 'unavailable' }, seed: seedExpiredSubscription(4) },
};
