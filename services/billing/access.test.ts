import {
  type AccessState,
  canAccess,
  clampAllowanceDate,
  getRemainingPredictionCount,
  hasPro,
  spendAllowance,
} from './access';

const NOW = new Date(2027, 2, 10, 12);
const SPENT_ALLOWANCE = { date: '2027-03-10', predictionKeys: ['a', 'b', 'c'] };
const SUBSCRIPTION = { active: true, expiresAt: '2027-04-01T00:00:00.000Z', inTrial: false, checkedAt: '' };

function createState(changes: Partial<AccessState> = {}): AccessState {
  return {
    entitlement: { active: false, inTrial: false, checkedAt: '' },
    allowance: { date: '1970-01-01', predictionKeys: [] },
    now: NOW,
    ...changes,
  };
}

test.each([
  ['2027-04-04T00:00:00.000Z', true],
  ['2027-04-04T00:00:00.001Z', false],
])('at %s, Pro from a subscription that expired on April 1 is %s', (instant, expected) => {
  expect(hasPro({ entitlement: SUBSCRIPTION, now: new Date(instant) })).toBe(expected);
});

test('an inactive entitlement has no grace period', () => {
  expect(hasPro({ entitlement: { ...SUBSCRIPTION, active: false }, now: NOW })).toBe(false);
});

test.each([
  [{ kind: 'reaction', reactionId: 'sn2' }, true],
  [{ kind: 'reaction', reactionId: 'e2_hofmann' }, false],
  [{ kind: 'drill' }, false],
  [{ kind: 'prediction', predictionKey: 'a' }, true],
  [{ kind: 'prediction', predictionKey: 'd' }, false],
])('access to %j for a free user with a spent allowance is %s', (request, expected) => {
  expect(canAccess(request, createState({ allowance: SPENT_ALLOWANCE }))).toBe(expected);
});

test.each([
  { kind: 'reaction', reactionId: 'e2_hofmann' },
  { kind: 'drill' },
  { kind: 'prediction', predictionKey: 'd' },
])('Pro allows %j', (request) => {
  expect(canAccess(request, createState({ entitlement: SUBSCRIPTION, allowance: SPENT_ALLOWANCE }))).toBe(true);
});

test('a new prediction spends one of the allowance', () => {
  expect(spendAllowance('a', createState())).toEqual({ date: '2027-03-10', predictionKeys: ['a'] });
});

test('a repeated prediction spends nothing', () => {
  expect(spendAllowance('a', createState({ allowance: SPENT_ALLOWANCE }))).toEqual(SPENT_ALLOWANCE);
});

test('a Pro prediction spends nothing', () => {
  expect(spendAllowance('a', createState({ entitlement: SUBSCRIPTION })).predictionKeys).toEqual([]);
});

test.each([
  [new Date(2027, 2, 10, 23, 59, 59), 0],
  [new Date(2027, 2, 11), 3],
])('the allowance renews at local midnight: at %s the remaining count is %i', (now, expected) => {
  expect(getRemainingPredictionCount(createState({ allowance: SPENT_ALLOWANCE, now }))).toBe(expected);
});

test('a clock moved backward restores no prediction', () => {
  expect(getRemainingPredictionCount(createState({ allowance: SPENT_ALLOWANCE, now: new Date(2027, 2, 9) }))).toBe(0);
});

test('a prediction made with the clock moved backward counts for the later date', () => {
  const state = createState({ allowance: { date: '2027-03-10', predictionKeys: ['a'] }, now: new Date(2027, 2, 9) });
  expect(spendAllowance('b', state)).toEqual({ date: '2027-03-10', predictionKeys: ['a', 'b'] });
});

test('an allowance with a future date moves to today and stays spent', () => {
  expect(clampAllowanceDate({ ...SPENT_ALLOWANCE, date: '2028-01-01' }, NOW)).toEqual(SPENT_ALLOWANCE);
});

test('an allowance with a past date keeps its date', () => {
  expect(clampAllowanceDate(SPENT_ALLOWANCE, new Date(2027, 2, 11))).toBe(SPENT_ALLOWANCE);
});
