import { type ReactElement, useState } from 'react';

import { type AccessRequest, FREE_PREDICTIONS_PER_DAY } from '../../services/billing/access';
import type { ProductId } from '../../services/billing/BillingService';
import { Button } from '../ui/Button';
import { PaywallAction } from './PaywallAction';
import { PaywallFrame } from './PaywallFrame';
import { PaywallLinks } from './PaywallLinks';
import { PlanOptions, PlanSkeletons } from './PlanOptions';
import { ProBenefits } from './ProBenefits';
import { StoreNotice } from './StoreNotice';
import { useProducts } from './useProducts';
import { useStoreActions } from './useStoreActions';

const CAPTIONS_BY_REASON: Partial<Record<string, string>> = {
  prediction: `You’ve used today’s ${FREE_PREDICTIONS_PER_DAY} free predictions`,
  reaction: 'This reaction is part of Pro',
  drill: 'The Daily Drill is part of Pro',
} satisfies Record<AccessRequest['kind'], string>;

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
            <PaywallAction product={product} actions={actions} />
          ) : (
            <Button
              label={query.status === 'loading' ? 'Loading prices' : 'Try again'}
              isBusy={query.status === 'loading' || isRunning}
              onPress={retry}
            />
          )}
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
