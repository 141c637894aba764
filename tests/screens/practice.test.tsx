import { act, fireEvent, screen } from 'expo-router/testing-library';

import { MAX_ATTEMPT_COUNT } from '../../database/openDatabase';
import type { Scenario } from '../../dev/scenarios/scenario';
import { pressGuardedButton } from '../support/pressGuardedButton';
import { renderApp, TEST_NOW } from '../support/renderApp';

const SN1_ROUTE = '/practice?reactionId=sn1';
const [DEPARTURE, ATTACK, DEPROTONATION] = [/Bromide leaves/, /Water bonds to the carbocation/, /Water removes H⁺/];
const RIGHT_SN2_ARROWS = /from C to a new C–C bond\. .* to Br\.$/;

type User = Awaited<ReturnType<typeof renderApp>>['user'];

function getCard(name: RegExp) {
  return screen.getByRole('listitem', { name });
}

function getPosition(name: RegExp): number {
  return screen.getAllByRole('listitem').indexOf(getCard(name));
}

function moveCard(name: RegExp, actionName: 'moveUp' | 'moveDown'): void {
  fireEvent(getCard(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function submitOrder(names: readonly RegExp[]): Promise<void> {
  await screen.findByRole('button', { name: 'Check' });
  names.forEach((name, position) => {
    for (let moveCount = getPosition(name) - position; moveCount > 0; moveCount--) moveCard(name, 'moveUp');
  });
  await pressGuardedButton('Check');
}

async function submitOption(user: User, name: RegExp): Promise<void> {
  await user.press(await screen.findByRole('radio', { name }));
  await pressGuardedButton('Check');
}

test('acceptance 6: a wrong SN1 order flags the wrong cards and stores an Attempt with orderCorrect false', async () => {
  const { database } = await renderApp({ route: '/practice', scenario: 'free' });
  await pressGuardedButton('SN1 substitution');
  await submitOrder([ATTACK, DEPARTURE, DEPROTONATION]);
  expect(screen.getAllByText(/^\d · /).map(({ props }) => props.children)).toEqual([
    '1 · Wrong',
    '2 · Wrong',
    '3 · Right',
  ]);
  expect(database.attempts.getAll()).toMatchObject([
    { reactionId: 'sn1', mode: 'practice', orderCorrect: false, wrongPositions: [0, 1] },
  ]);
});

test('a miss adds the reaction to the drill in box 0', async () => {
  const { database } = await renderApp({ route: SN1_ROUTE });
  await pressGuardedButton('Check');
  expect(database.drillItems.getAll()).toMatchObject([{ reactionId: 'sn1', box: 0, lastResult: 'mechanism_wrong' }]);
});

test('a right order adds nothing to the drill', async () => {
  const { database } = await renderApp({ route: SN1_ROUTE });
  await submitOrder([DEPARTURE, ATTACK, DEPROTONATION]);
  expect(screen.getByText('That’s the right order')).toBeOnTheScreen();
  expect(database.drillItems.getAll()).toEqual([]);
});

test('another try stores another Attempt', async () => {
  const { database } = await renderApp({ route: SN1_ROUTE });
  await pressGuardedButton('Check');
  await pressGuardedButton('Try again');
  await submitOrder([DEPARTURE, ATTACK, DEPROTONATION]);
  expect(database.attempts.getAll().map(({ orderCorrect }) => orderCorrect)).toEqual([false, true]);
});

test('Move down puts a card one position lower', async () => {
  await renderApp({ route: SN1_ROUTE });
  await submitOrder([ATTACK, DEPARTURE, DEPROTONATION]);
  await pressGuardedButton('Try again');
  moveCard(ATTACK, 'moveDown');
  expect(getPosition(ATTACK)).toBe(1);
});

test('the top card has no Move up action', async () => {
  await renderApp({ route: SN1_ROUTE });
  const [topCard] = await screen.findAllByRole('listitem');
  expect(topCard).toHaveProp('accessibilityActions', [{ name: 'moveDown', label: 'Move down' }]);
});

test('Next example opens the reaction on another molecule', async () => {
  await renderApp({ route: SN1_ROUTE });
  await submitOrder([DEPARTURE, ATTACK, DEPROTONATION]);
  await pressGuardedButton('Next example');
  expect(await screen.findByText('Hydride shift')).toBeOnTheScreen();
});

test('Show me opens the player after a miss', async () => {
  await renderApp({ route: SN1_ROUTE });
  await pressGuardedButton('Check');
  await pressGuardedButton('Show me');
  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

test('Check is disabled until a set of arrows is chosen', async () => {
  await renderApp({ route: '/practice?reactionId=sn2' });
  expect(await screen.findByRole('button', { name: 'Check' })).toBeDisabled();
});

test('the right arrows store a right Attempt', async () => {
  const { user, database } = await renderApp({ route: '/practice?reactionId=sn2' });
  await submitOption(user, RIGHT_SN2_ARROWS);
  expect(database.attempts.getAll()).toMatchObject([{ reactionId: 'sn2', orderCorrect: true, wrongPositions: [] }]);
});

test('a wrong option is explained', async () => {
  const { user } = await renderApp({ route: '/practice?reactionId=alkene_hydrogenation' });
  await submitOption(user, /C–O σ bond/);
  expect(screen.getByText(/^Hydration instead\./)).toBeOnTheScreen();
});

test('each reagent of a sequence stores its Attempt under its own reaction', async () => {
  const { user, database } = await renderApp({ route: '/practice?predictionId=own', scenario: 'mechanism_sequence' });
  await submitOption(user, /^A:/);
  await user.press(screen.getByRole('radio', { name: /^2\. / }));
  await submitOption(user, /^A:/);
  expect(database.attempts.getAll().map(({ reactionId }) => reactionId)).toEqual([
    'acetylide_formation',
    'acetylide_alkylation',
  ]);
});

test('the list shows the new result on return from practice', async () => {
  await renderApp({ route: '/practice', scenario: 'practice_results' });
  await pressGuardedButton('SN1 substitution, last result: Missed');
  await submitOrder([DEPARTURE, ATTACK, DEPROTONATION]);
  await pressGuardedButton('Done');
  expect(await screen.findByRole('button', { name: 'SN1 substitution, last result: Right' })).toBeOnTheScreen();
});

test('the list never falls back on an older result when attempts expire', async () => {
  const reactionIds = ['sn1', 'sn1', ...Array<string>(MAX_ATTEMPT_COUNT - 1).fill('sn2')];
  const scenario: Scenario = {
    seed: (database) =>
      reactionIds.forEach((reactionId, index) =>
        database.attempts.put({
          id: `attempt-${index}`,
          reactionId,
          mode: 'practice',
          orderCorrect: index > 0,
          wrongPositions: [],
          at: new Date(TEST_NOW.getTime() + index).toISOString(),
        }),
      ),
  };
  await renderApp({ route: '/practice', scenario });
  expect(await screen.findByRole('button', { name: 'SN1 substitution, last result: Right' })).toBeOnTheScreen();
});

test('a double tap on a row opens its exercise once', async () => {
  await renderApp({ route: '/practice' });
  const row = await screen.findByRole('button', { name: 'SN1 substitution' });
  act(() => [row, row].forEach((element) => fireEvent.press(element)));
  await pressGuardedButton('Close');
  expect(screen).toHavePathnameWithParams('/practice');
});

test('a locked row opens the Paywall', async () => {
  const { user } = await renderApp({ route: '/practice', scenario: 'free' });
  await user.press((await screen.findAllByRole('button', { name: /, Pro$/ }))[0]);
  expect(screen).toHavePathname('/paywall');
});

test('a link to a locked reaction shows the Paywall in place of the exercise', async () => {
  await renderApp({ route: '/practice?reactionId=sandmeyer', scenario: 'free' });
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check' })).toBeNull();
});

test('a link to a deleted prediction says so', async () => {
  await renderApp({ route: '/practice?predictionId=deleted' });
  expect(await screen.findByText('This mechanism is no longer here.')).toBeOnTheScreen();
});
