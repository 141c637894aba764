import { type ReactElement, useState } from 'react';

import { type AccessRequest, FREE_PREDICTIONS_PER_DAY } from '../../services/billing/access';
import type { ProductId } from '../../services/billing/BillingService';
import { describePlan, GENERAL_RENEWAL_TERMS } from '../../services/billing/planText';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { PaywallFrame } from './PaywallFrame';
import { PaywallLinks } from './PaywallLinks';
import { PlanOptions, PlanSkeletons } from './PlanOptions';
import { ProBenefits } from './ProBenefits';
import { StoreNotice } from './StoreNotice';
import { useProducts } from './useProducts';
import { useStoreActions } from './useStoreActions';

const CAPTIONS_BY_REASON: Partial<Record<string, string>> = {
  prediction: `${FREE_PREDICTIONS_PER_DAY} of ${FREE_PREDICTIONS_PER_DAY} free predictions used`,
  reaction: 'This reaction is part of Pro',
  drill: 'The Daily Drill is part of Pro',
} satisfies Record<AccessRequest['kind'], string>;

const BUSY_LABELS = { purchase: 'Waiting for the store', restore: 'Restoring purchases' };

/** `reason` is the kind of the blocked request. The caller reacts to the entitlement that a purchase caches. */
export function Paywall({ reason = '' }: { reason?: string }): ReactElement {
  const { query, retryQuery } = useProducts();
  const actions = useStoreActions();
  const [selectedId, setSelectedId] = useState<ProductId>();
  const products = query.status === 'loaded' ? query.products : [];
  const product = products.find(({ id }) => id === selectedId) ?? products.at(0);
  const isRunning = actions.runningAction !== undefined;
  const notice = query.status === 'unavailable' ? 'unavailable' : actions.notice;

  const retry = (): void => {
    actions.clearNotice();
    retryQuery();
  };

  return (
    <PaywallFrame
      caption={CAPTIONS_BY_REASON[reason] ?? 'Arrowise Pro'}
      footer={
        <>
          {notice && <StoreNotice kind={notice} />}
          {product ? (
            <Button
              label={actions.runningAction ? BUSY_LABELS[actions.runningAction] : describePlan(product).actionLabel}
              isBusy={isRunning}
              onPress={() => actions.purchase(product.id)}
            />
          ) : (
            <Button
              label={query.status === 'loading' ? 'Loading prices' : 'Try again'}
              isBusy={query.status === 'loading' || isRunning}
              onPress={retry}
            />
          )}
          <Text variant="caption" color="textSecondary" isCentered>
            {product ? describePlan(product).renewalTerms : GENERAL_RENEWAL_TERMS}
          </Text>
          <PaywallLinks onRestore={actions.restore} />
        </>
      }
    >
      <ProBenefits title={'Know why every\nproduct wins'} />
      {query.status === 'loading' && <PlanSkeletons />}
      {product && (
        <PlanOptions products={products} selectedId={product.id} isDisabled={isRunning} onSelect={setSelectedId} />
      )}
    </PaywallFrame>
  );
}
