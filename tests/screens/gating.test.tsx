import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { getScenario } from '../../dev/scenarios';
import { renderApp, TEST_NOW } from '../support/renderApp';
import { pressButton, returnToForeground } from '../support/settingsScreen';

const LOCKED_ROUTE = '/library/e2_hofmann';
const LOCKED_NAME = 'E2 with a bulky base';
const LOCKED_CAPTION = 'This reaction is part of Pro';
const NEXT_YEAR = '2028-01-01T00:00:00.000Z';
const HOUR_MS = 3_600_000;

async function makeFourthPrediction(billing = {}) {
  const app = await renderApp({ route: '/reagents', scenario: { ...getScenario('allowance_spent'), billing } });
  await pressButton('Predict');
  await screen.findByRole('button', { name: 'Start free trial' });
  return app;
}

async function advanceClock(clock, durationMs) {
  clock.now = new Date(clock.now.getTime() + durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('acceptance 9: the fourth prediction of a day opens the Paywall', async () => {
  const { database } = await renderApp({ route: '/reagents', scenario: 'reagent_chosen_free' });
  for (const reagentId of ['naoet_etoh_heat', 'kotbu', 'koh_etoh_heat']) {
    act(() => database.draft.update({ reagentIds: [reagentId] }));
    await pressButton('Predict');
    await screen.findByText('Trap answers');
    await pressButton('Back');
  }
  act(() => database.draft.update({ reagentIds: ['kotbu', 'hydroboration'] }));
  await pressButton('Predict');
  expect(await screen.findByText('3 of 3 free predictions used')).toBeOnTheScreen();
  expect(screen).toHavePathname('/paywall');
});

test('acceptance 10: Pro content stays open after an offline relaunch', async () => {
  const { storage, database } = await renderApp({ route: LOCKED_ROUTE, scenario: 'free' });
  await pressButton('Start free trial');
  await act(() => database.storage.flush());
  screen.unmount();
  await renderApp({ route: LOCKED_ROUTE, scenario: 'store_unavailable', storage });
  expect(screen.getByText(LOCKED_NAME)).toBeOnTheScreen();
  await returnToForeground();
  expect(screen.queryByText(LOCKED_CAPTION)).toBeNull();
});

test('a purchase continues the blocked prediction once', async () => {
  const { database } = await makeFourthPrediction();
  await pressButton('Start free trial');
  await screen.findByText('Trap answers');
  await pressButton('Back');
  expect(screen).toHavePathname('/reagents');
  expect(database.predictions.getAll()).toHaveLength(1);
});

test('a restore continues the blocked prediction', async () => {
  const { billing } = await makeFourthPrediction();
  billing.fakeStore.setExpiresAt(NEXT_YEAR);
  await pressButton('Restore purchases');
  expect(await screen.findByText('Trap answers')).toBeOnTheScreen();
});

test('closing the Paywall discards the blocked prediction', async () => {
  const { billing, database } = await makeFourthPrediction({ outcome: 'pending' });
  await pressButton('Start free trial');
  await pressButton('Close');
  await act(async () => billing.fakeStore.approvePendingPurchase());
  act(() => router.push('/terms'));
  await pressButton('Back');
  expect(screen).toHavePathname('/reagents');
  expect(database.predictions.getAll()).toEqual([]);
});

test('the allowance renews at midnight while the app is open', async () => {
  const { clock } = await renderApp({ route: '/reagents', scenario: 'allowance_spent' });
  await screen.findByText('No free predictions left today');
  await advanceClock(clock, 14 * HOUR_MS);
  expect(screen.getByText('3 free predictions left today')).toBeOnTheScreen();
});

test('predictions made under a future date renew on the day after the clock is corrected', async () => {
  const { clock } = await renderApp({ route: '/reagents', scenario: 'allowance_spent' });
  clock.now = new Date(2026, 0, 1);
  await returnToForeground();
  clock.now = new Date(2026, 0, 2);
  await returnToForeground();
  expect(screen.getByText(/^3 .*free predictions left/)).toBeOnTheScreen();
});

test('a clock moved backward restores no prediction', async () => {
  const { clock } = await renderApp({ route: '/reagents', scenario: 'allowance_spent' });
  clock.now = new Date(2026, 0, 1);
  await returnToForeground();
  expect(screen.getByText('No free predictions left today')).toBeOnTheScreen();
});

test.each([
  LOCKED_ROUTE,
  '/mechanism?reactionId=e2_hofmann&exampleIndex=0',
  '/practice?reactionId=e2_hofmann&exampleIndex=0',
  '/drill',
])('a deep link to %s shows the Paywall to a free user', async (route) => {
  await renderApp({ route, scenario: 'free' });
  expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

test('a free reaction opens for a free user', async () => {
  await renderApp({ route: '/library/sn2', scenario: 'free' });
  expect(await screen.findByRole('heading', { name: 'SN2 substitution' })).toBeOnTheScreen();
});

test('closing the Paywall of a deep link goes to Home', async () => {
  await renderApp({ route: LOCKED_ROUTE, scenario: 'free' });
  await pressButton('Close');
  expect(screen).toHavePathname('/');
});

test('the reminder shows the Paywall to a free user', async () => {
  const { reminders } = await renderApp({ scenario: 'free' });
  await act(async () => reminders.tap());
  expect(await screen.findByText('The Daily Drill is part of Pro')).toBeOnTheScreen();
});

test.each([
  ['offline_in_grace', LOCKED_NAME],
  ['offline_after_grace', LOCKED_CAPTION],
])('in scenario %s a locked reaction shows "%s"', async (scenario, expectedText) => {
  await renderApp({ route: LOCKED_ROUTE, scenario });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('content locks when the grace period ends while the app is open', async () => {
  const { clock, database } = await renderApp({ route: LOCKED_ROUTE, scenario: 'offline_in_grace' });
  act(() => database.entitlement.update({ expiresAt: new Date(TEST_NOW.getTime() - 71 * HOUR_MS).toISOString() }));
  await advanceClock(clock, HOUR_MS);
  expect(screen.getByText(LOCKED_NAME)).toBeOnTheScreen();
  await advanceClock(clock, 1);
  expect(screen.getByText(LOCKED_CAPTION)).toBeOnTheScreen();
});

test('a return to the foreground refreshes the entitlement', async () => {
  const { billing } = await renderApp({ route: LOCKED_ROUTE, scenario: 'free' });
  await screen.findByRole('button', { name: 'Start free trial' });
  billing.fakeStore.setExpiresAt(NEXT_YEAR);
  await returnToForeground();
  expect(screen.getByText(LOCKED_NAME)).toBeOnTheScreen();
});

test('the launch query ends a cached subscription that the store no longer lists', async () => {
  await renderApp({ route: LOCKED_ROUTE, scenario: { ...getScenario('offline_in_grace'), billing: {} } });
  expect(await screen.findByText(LOCKED_CAPTION)).toBeOnTheScreen();
});

test('a refund locks content at once', async () => {
  const { billing } = await renderApp({ route: LOCKED_ROUTE, scenario: 'pro' });
  await screen.findByText(LOCKED_NAME);
  await act(async () => billing.fakeStore.refundSubscription());
  expect(screen.getByText(LOCKED_CAPTION)).toBeOnTheScreen();
});

test('a lapsed subscriber can still open a stored prediction', async () => {
  const { billing, database } = await renderApp({ route: '/result?predictionId=e2', scenario: 'results' });
  await act(async () => billing.fakeStore.refundSubscription());
  expect(database.entitlement.get().active).toBe(false);
  expect(await screen.findByText('Trap answers')).toBeOnTheScreen();
});
