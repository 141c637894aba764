import type { ReactElement } from 'react';

import type { Product } from '../../services/billing/BillingService';
import { describePlan } from '../../services/billing/planText';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import type { StoreActions } from './useStoreActions';

const BUSY_LABELS = { purchase: 'Waiting for the store', restore: 'Restoring purchases' };

/** The purchase button of `product`, and the terms that the user accepts with it. */
export function PaywallAction({ product, actions }: { product: Product; actions: StoreActions }): ReactElement {
  const { actionLabel, renewalTerms } = describePlan(product);
  const { runningAction, purchase } = actions;
  return (
    <>
      <Button
        label={runningAction ? BUSY_LABELS[runningAction] : actionLabel}
        isBusy={runningAction !== undefined}
        onPress={() => purchase(product.id)}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {renewalTerms}
      </Text>
    </>
  );
}
