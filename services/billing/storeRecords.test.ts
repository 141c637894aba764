import { toEntitlement, toProducts } from './storeRecords';

const NOW = new Date('2027-03-01T00:00:00.000Z');
const REGULAR_PHASE = { displayPrice: '39,99 €', isFree: false, period: 'P1Y' };
const TRIAL_PHASE = { displayPrice: '0,00 €', isFree: true, period: 'P3D' };
const REGULAR_OFFER = { productId: 'pro_yearly', token: 'regular', isEligible: true, phases: [REGULAR_PHASE] };
const TRIAL_OFFER = { ...REGULAR_OFFER, token: 'trial', phases: [TRIAL_PHASE, REGULAR_PHASE] };
const PURCHASE = { token: 't', productId: 'pro_yearly', state: 'purchased', isAcknowledged: true };

test('an eligible user gets the trial and the price that follows it', () => {
  expect(toProducts([REGULAR_OFFER, TRIAL_OFFER])).toEqual([
    { id: 'pro_yearly', displayPrice: '39,99 €', trialDayCount: 3 },
  ]);
});

test('an ineligible user gets no trial', () => {
  expect(toProducts([REGULAR_OFFER, { ...TRIAL_OFFER, isEligible: false }])[0].trialDayCount).toBeUndefined();
});

test('the weekly plan has no trial', () => {
  const offers = [TRIAL_OFFER, REGULAR_OFFER].map((offer) => ({ ...offer, productId: 'pro_weekly' }));
  expect(toProducts(offers)).toEqual([{ id: 'pro_weekly', displayPrice: '39,99 €' }]);
});

test('a paid introductory offer is not a trial', () => {
  const paidOffer = { ...TRIAL_OFFER, phases: [{ ...TRIAL_PHASE, isFree: false }, REGULAR_PHASE] };
  expect(toProducts([paidOffer, REGULAR_OFFER])[0].trialDayCount).toBeUndefined();
});

test.each([
  ['P1W', 7],
  ['P1W3D', 10],
])('a trial of %s lasts %i days', (period, expected) => {
  const offer = { ...TRIAL_OFFER, phases: [{ ...TRIAL_PHASE, period }, REGULAR_PHASE] };
  expect(toProducts([offer])[0].trialDayCount).toBe(expected);
});

test('a purchase without an expiry date gets a 7-day lease', () => {
  expect(toEntitlement([PURCHASE], NOW).expiresAt).toBe('2027-03-08T00:00:00.000Z');
});

test('a purchase in the billing grace period of the store expires no earlier than now', () => {
  const purchase = { ...PURCHASE, expiresAtMs: Date.parse('2027-02-20') };
  expect(toEntitlement([purchase], NOW).expiresAt).toBe('2027-03-01T00:00:00.000Z');
});

test('the subscription that lasts longest is selected', () => {
  const weekly = { ...PURCHASE, productId: 'pro_weekly', expiresAtMs: Date.parse('2027-03-05') };
  const yearly = { ...PURCHASE, expiresAtMs: Date.parse('2028-01-01') };
  expect(toEntitlement([weekly, yearly], NOW).productId).toBe('pro_yearly');
});

test.each([{ state: 'pending' }, { state: 'unverified' }, { productId: 'other' }])(
  'a purchase with %j grants nothing',
  (changes) => {
    expect(toEntitlement([{ ...PURCHASE, ...changes }], NOW)).toEqual({ active: false, inTrial: false });
  },
);
