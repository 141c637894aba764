import { requireOptionalNativeModule } from 'expo';

import type { BillingService } from './BillingService';
import type { NativeStore } from './NativeStore';
import { StoreBilling } from './StoreBilling';

const MODULE_NAME = 'NativeStore';

function rejectCall(): Promise<never> {
  return Promise.reject(new Error(`native module ${MODULE_NAME} is not in this build`));
}

const UNAVAILABLE_BILLING: BillingService = {
  getProducts: rejectCall,
  getEntitlement: rejectCall,
  restore: rejectCall,
  purchase: () => Promise.resolve('error'),
  subscribeToUpdates: () => () => undefined,
};

/** Returns billing on the phone's app store. In a build without the native module, such as Expo Go, the store is unavailable. */
export function createDeviceBilling(getNow: () => Date): BillingService {
  const store = requireOptionalNativeModule<NativeStore>(MODULE_NAME);
  return store ? new StoreBilling(store, getNow) : UNAVAILABLE_BILLING;
}
