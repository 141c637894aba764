import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createDrillScenario } from '../../dev/scenarios/study';
import { getDrillAnswers } from '../support/drillAnswers';
import { pressGuardedButton } from '../support/pressGuardedButton';
import { renderApp } from '../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

const NEXT_DAY = new Date(2027, 2, 2, 10);
const SN1 = getDrillAnswers('sn1', 0);

function renderDrill() {
  return renderApp({ route: '/drill', scenario: 'drill_one_due' });
}

async function relaunchDrill({ database, storage }: App, now?: Date) {
  await database.storage.flush();
  screen.unmount();
  return renderApp({ route: '/drill', storage, now });
}

function escapeRegExp(text: string) {
  return text.replace(/[()+.]/g, '\\$&');
}

async function checkProduct(app: App, { description }: { description: string }) {
  await app.user.press(await screen.findByRole('radio', { name: new RegExp(`^[A-D]: ${escapeRegExp(description)}$`) }));
  await pressGuardedButton('Check');
}

function orderSteps(stepTitles: readonly string[]) {
  stepTitles.forEach((title, position) => {
    const getCard = () => screen.getByLabelText(new RegExp(`of \\d: ${title}\\.`));
    while (parseInt(getCard().props['aria-label']) > position + 1)
      fireEvent(getCard(), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  });
}

async function answerCorrectly(app: App, answers = SN1) {
  await checkProduct(app, answers.rightChoice);
  await pressGuardedButton('Next: the mechanism');
  orderSteps(answers.stepTitles);
  await pressGuardedButton('Check');
}

/** The cards never start in the right order. */
async function missMechanism(app: App, answers = SN1) {
  await checkProduct(app, answers.rightChoice);
  await pressGuardedButton('Next: the mechanism');
  await pressGuardedButton('Check');
}

test('acceptance 7: a wrong order brings the item back at the end, and the next day it is due in box 0', async () => {
  const app = await renderDrill();
  await missMechanism(app);
  await pressGuardedButton('Continue');
  expect(screen.getByText('Second try, on a new molecule')).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();

  const { database } = await relaunchDrill(app, NEXT_DAY);
  expect(database.drillItems.find('sn1')).toMatchObject({
    box: 0,
    dueDate: '2027-03-02',
    lastResult: 'mechanism_wrong',
  });
  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test('acceptance 8: an item in box 2 answered fully right moves to box 3, due in 4 days', async () => {
  const app = await renderDrill();
  await answerCorrectly(app);
  expect(screen.getByText('Both right. Next review in 4 days.')).toBeOnTheScreen();
  expect(app.database.drillItems.find('sn1')).toMatchObject({ box: 3, dueDate: '2027-03-05' });
});

test('a repeat answered fully right stays in box 0', async () => {
  const app = await renderApp({
    route: '/drill',
    scenario: createDrillScenario([{ reactionId: 'sn1', lastExampleIndex: 1 }]),
  });
  await missMechanism(app, getDrillAnswers('sn1', 2));
  await pressGuardedButton('Continue');
  await answerCorrectly(app);
  expect(screen.getByText('Both right. Next review tomorrow.')).toBeOnTheScreen();
  expect(app.database.drillItems.find('sn1')?.box).toBe(0);
});

test('a wrong pick shows its reason', async () => {
  const app = await renderDrill();
  await checkProduct(app, SN1.wrongChoices.filter(({ description }) => description.includes('trisubstituted'))[0]);
  expect(screen.getByText(/^The same cation can lose a β-hydrogen/)).toBeOnTheScreen();
});

test('a wrong pick marks the right product', async () => {
  const app = await renderDrill();
  await checkProduct(app, SN1.wrongChoices[0]);
  expect(screen.getByRole('radio', { name: /the major product: C₅H₁₂O, tertiary alcohol/ })).toBeOnTheScreen();
});

test('the second tap of a double tap does not submit the shuffled mechanism', async () => {
  const app = await renderDrill();
  await checkProduct(app, SN1.rightChoice);
  await pressGuardedButton('Next: the mechanism');
  await app.user.press(screen.getByRole('button', { name: 'Check' }));
  expect(app.database.attempts.getAll()).toEqual([]);
});

test('a reminder replaces a summary that was left open on an earlier day', async () => {
  const app = await renderDrill();
  await answerCorrectly(app);
  await pressGuardedButton('Continue');
  app.clock.now = new Date(2027, 2, 5, 10);
  await act(async () => app.reminders.tap());
  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test('a wrong pick survives closing the app before the mechanism', async () => {
  const app = await renderDrill();
  await checkProduct(app, SN1.wrongChoices[0]);
  const { database } = await relaunchDrill(app);
  expect(database.drillItems.find('sn1')).toMatchObject({ box: 0, lastResult: 'product_wrong' });
  expect(await screen.findByText('Second try, on a new molecule')).toBeOnTheScreen();
});

test('only the first check of a mechanism is stored', async () => {
  const app = await renderDrill();
  await missMechanism(app);
  await pressGuardedButton('Try again');
  orderSteps(SN1.stepTitles);
  await pressGuardedButton('Check');
  expect(app.database.attempts.getAll()).toMatchObject([{ mode: 'drill', productCorrect: true, orderCorrect: false }]);
});

test('the summary leads to Home', async () => {
  const app = await renderDrill();
  await answerCorrectly(app);
  await pressGuardedButton('Continue');
  expect(screen.getByText('1 of 1 right')).toBeOnTheScreen();
  await pressGuardedButton('Back to Home');
  expect(screen).toHavePathname('/');
});

test('with nothing due, the drill offers five reactions of extra practice', async () => {
  await renderApp({ route: '/drill', scenario: 'drill_caught_up' });
  await pressGuardedButton('Extra practice');
  expect(await screen.findByText('1 of 5')).toBeOnTheScreen();
});

test('a Pro user without history gets ten new reactions', async () => {
  await renderApp({ route: '/drill', scenario: 'pro' });
  expect(await screen.findByText('1 of 10')).toBeOnTheScreen();
});

test('a link to the drill shows the Paywall to a free user', async () => {
  await renderApp({ route: '/drill', scenario: 'free' });
  expect(await screen.findByText('The Daily Drill is part of Pro')).toBeOnTheScreen();
});
