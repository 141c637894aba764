import type { Singleton } from '../../database/repositories';
import type { CachedEntitlement } from '../../database/schemas';
import type { Entitlement } from './BillingService';

const ENTITLEMENT_FIELDS = ['active', 'productId', 'expiresAt', 'inTrial'] as const;

/** Stores `entitlement` unless the cache already holds the same answer. */
export function cacheEntitlement(cache: Singleton<CachedEntitlement>, entitlement: Entitlement, now: Date): void {
  const isUnchanged = ENTITLEMENT_FIELDS.every((field) => cache.get()[field] === entitlement[field]);
  if (!isUnchanged) cache.set({ ...entitlement, checkedAt: now.toISOString() });
}
