import { useCallback, useEffect } from 'react';

import { cacheEntitlement } from '../../services/billing/cacheEntitlement';
import { useServices } from '../app/AppServices';
import { useOnForeground } from '../app/useOnForeground';

/** The only writer of the cached entitlement. It queries the store at launch and on return to the foreground. */
export function useEntitlementSync(): void {
  const { billing, database, getNow } = useServices();
  const refreshEntitlement = useCallback(() => {
    // The answer arrives through `subscribeToUpdates`. A failed query keeps the cache.
    billing.getEntitlement().catch(() => undefined);
  }, [billing]);

  useEffect(
    () => billing.subscribeToUpdates((entitlement) => cacheEntitlement(database.entitlement, entitlement, getNow())),
    [billing, database, getNow],
  );
  useEffect(refreshEntitlement, [refreshEntitlement]);
  useOnForeground(refreshEntitlement);
}
