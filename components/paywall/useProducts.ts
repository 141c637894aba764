import { useEffect, useState } from 'react';

import type { Product } from '../../services/billing/BillingService';
import { useServices } from '../app/AppServices';

type ProductQuery = { status: 'loading' | 'unavailable' } | { status: 'loaded'; products: Product[] };

export function useProducts(): { query: ProductQuery; retryQuery: () => void } {
  const { billing } = useServices();
  const [query, setQuery] = useState<ProductQuery>({ status: 'loading' });

  useEffect(() => {
    if (query.status !== 'loading') return;
    billing.getProducts().then(
      (products) => setQuery({ status: 'loaded', products }),
      () => setQuery({ status: 'unavailable' }),
    );
  }, [billing, query.status]);

  return { query, retryQuery: () => setQuery({ status: 'loading' }) };
}
