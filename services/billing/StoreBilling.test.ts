import { FakeStore, type FakeStoreOptions } from '../../dev/fakeStore';
import { StoreBilling } from './StoreBilling';

const NOW = new Date('2027-02-01T00:00:00.000Z');
const EXPIRES_AT = '2027-06-01T00:00:00.000Z';
const PURCHASE = { token: 't', productId: 'pro_weekly', state: 'purchased', isAcknowledged: false };

function createBilling(options: Partial<FakeStoreOptions> = {}) {
  const store = new FakeStore({ getNow: () => NOW, ...options });
  const billing = new StoreBilling(store, () => NOW);
  const activeUpdates: boolean[] = [];
  billing.subscribeToUpdates(({ active }) => activeUpdates.push(active));
  return { store, billing, activeUpdates };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['success', 'active', [true]],
  ['cancel', 'cancelled', []],
  ['pending', 'pending', []],
  ['unavailable', 'error', []],
])('the store outcome %s gives the purchase outcome %s and the updates %j', async (outcome, expected, updates) => {
  const { billing, activeUpdates } = createBilling({ outcome });
  expect([await billing.purchase('pro_weekly'), activeUpdates]).toEqual([expected, updates]);
});

test.each([
  ['pending', 'pending'],
  ['unverified', 'error'],
])('a completed flow with a purchase in state %s gives %s', async (state, expected) => {
  const { billing, store } = createBilling();
  jest.spyOn(store, 'purchase').mockResolvedValue({ status: 'completed', purchases: [{ ...PURCHASE, state }] });
  expect(await billing.purchase('pro_weekly')).toBe(expected);
});

test('buying a subscription that the account already owns activates it', async () => {
  const { billing, store } = createBilling({ expiresAt: EXPIRES_AT });
  jest.spyOn(store, 'purchase').mockResolvedValue({ status: 'alreadyOwned', purchases: [] });
  expect(await billing.purchase('pro_yearly')).toBe('active');
});

describe('a purchase that the store answers with an expired transaction', () => {
  function createReplayingBilling(options: Partial<FakeStoreOptions> = {}) {
    const context = createBilling(options);
    const purchases = [{ ...PURCHASE, expiresAtMs: NOW.getTime() - 1 }];
    jest.spyOn(context.store, 'purchase').mockResolvedValue({ status: 'completed', purchases });
    return context;
  }

  test('grants no Pro', async () => {
    const { billing, activeUpdates } = createReplayingBilling();
    expect([await billing.purchase('pro_weekly'), activeUpdates]).toEqual(['error', [false]]);
  });

  test('acknowledges the transaction', async () => {
    const { billing, store } = createReplayingBilling();
    const acknowledgePurchase = jest.spyOn(store, 'acknowledgePurchase');
    await billing.purchase('pro_weekly');
    expect(acknowledgePurchase).toHaveBeenCalledWith(PURCHASE.token);
  });

  test('is active if the store lists a current subscription', async () => {
    expect(await createReplayingBilling({ expiresAt: EXPIRES_AT }).billing.purchase('pro_weekly')).toBe('active');
  });
});

test('an eligible user buys the yearly plan with the token of the trial offer', async () => {
  const { billing, store } = createBilling();
  const purchase = jest.spyOn(store, 'purchase');
  await billing.purchase('pro_yearly');
  expect(purchase).toHaveBeenCalledWith('pro_yearly', 'trial');
});

test('the trial entitlement expires after 3 days', async () => {
  const { billing } = createBilling();
  await billing.purchase('pro_yearly');
  expect(await billing.getEntitlement()).toEqual({
    active: true,
    productId: 'pro_yearly',
    expiresAt: '2027-02-04T00:00:00.000Z',
    inTrial: true,
  });
});

test('an empty catalog counts as unavailable', async () => {
  const { billing, store } = createBilling();
  jest.spyOn(store, 'getOffers').mockResolvedValue([]);
  await expect(billing.getProducts()).rejects.toThrow('offers none');
});

test.each(['getProducts', 'getEntitlement', 'restore'])('%s times out at exactly 15 seconds', async (methodName) => {
  const handleError = jest.fn();
  createBilling({ outcome: 'delayed' }).billing[methodName]().catch(handleError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(new Error('store query exceeded 15000 ms'));
});

test('a purchase whose offer query times out never opens the sheet', async () => {
  const { billing, store } = createBilling({ outcome: 'delayed' });
  const outcome = billing.purchase('pro_weekly');
  await jest.advanceTimersByTimeAsync(60_000);
  expect([await outcome, store.requestedProductIds]).toEqual(['error', []]);
});

test('time in the purchase sheet does not count toward the timeout', async () => {
  const outcome = createBilling({ sheetDurationMs: 120_000 }).billing.purchase('pro_weekly');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await outcome).toBe('active');
});

test('a subscription that the store reports after the timeout is still published', async () => {
  const { billing, activeUpdates } = createBilling({ outcome: 'delayed', expiresAt: EXPIRES_AT });
  const rejection = expect(billing.restore()).rejects.toThrow('exceeded');
  await jest.advanceTimersByTimeAsync(20_000);
  await rejection;
  expect(activeUpdates).toEqual([true]);
});

test('a pending purchase that completes later is published', async () => {
  const { billing, store, activeUpdates } = createBilling({ outcome: 'pending' });
  await billing.purchase('pro_weekly');
  store.approvePendingPurchase();
  await jest.runAllTimersAsync();
  expect(activeUpdates).toEqual([true]);
});

test('a refund publishes an inactive entitlement', async () => {
  const { store, activeUpdates } = createBilling({ expiresAt: EXPIRES_AT });
  store.refundSubscription();
  await jest.runAllTimersAsync();
  expect(activeUpdates).toEqual([false]);
});

test('an empty answer from an unreachable store does not end Pro', async () => {
  const { billing, store, activeUpdates } = createBilling({ outcome: 'unavailable' });
  jest.spyOn(store, 'getPurchases').mockResolvedValue([]);
  await expect(billing.getEntitlement()).rejects.toThrow('unavailable');
  expect(activeUpdates).toEqual([]);
});

test('an empty answer from a store with an empty catalog does not end Pro', async () => {
  const { billing, store, activeUpdates } = createBilling();
  jest.spyOn(store, 'getOffers').mockResolvedValue([]);
  await expect(billing.getEntitlement()).rejects.toThrow('offers none');
  expect(activeUpdates).toEqual([]);
});

test('an empty answer to a query that started before a purchase does not end Pro', async () => {
  const { billing, store, activeUpdates } = createBilling();
  jest.spyOn(store, 'getPurchases').mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000, [])));
  void billing.getEntitlement();
  await billing.purchase('pro_weekly');
  await jest.runAllTimersAsync();
  expect(activeUpdates).toEqual([true]);
});

test('a completed purchase is acknowledged', async () => {
  const { billing, store } = createBilling();
  await billing.purchase('pro_weekly');
  await jest.runAllTimersAsync();
  expect(await store.getPurchases()).toMatchObject([{ isAcknowledged: true }]);
});

test('a failed acknowledgment is retried by the next query', async () => {
  const { billing, store } = createBilling();
  jest.spyOn(store, 'acknowledgePurchase').mockRejectedValueOnce(new Error('offline'));
  await billing.purchase('pro_weekly');
  await billing.getEntitlement();
  await jest.runAllTimersAsync();
  expect(await store.getPurchases()).toMatchObject([{ isAcknowledged: true }]);
});

test.each([{ state: 'pending' }, { state: 'unverified' }, { isAcknowledged: true }])(
  'a purchase with %j is not acknowledged',
  async (changes) => {
    const { billing, store } = createBilling();
    jest.spyOn(store, 'getPurchases').mockResolvedValue([{ ...PURCHASE, ...changes }]);
    const acknowledgePurchase = jest.spyOn(store, 'acknowledgePurchase');
    await billing.getEntitlement();
    expect(acknowledgePurchase).not.toHaveBeenCalled();
  },
);
