import { fireEvent, screen } from 'expo-router/testing-library';

import { createDrillScenario } from '../../dev/scenarios/study';
import { getDrillAnswers } from '../support/drillAnswers';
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

async function pressButton({ user }: App, name: string) {
  await user.press(await screen.findByRole('button', { name }));
}

async function checkProduct(app: App, { description }: { description: string }) {
  await app.user.press(await screen.findByRole('radio', { name: new RegExp(`^[A-D]: ${description}$`) }));
  await pressButton(app, 'Check');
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
  await pressButton(app, 'Next: the mechanism');
  orderSteps(answers.stepTitles);
  await pressButton(app, 'Check');
}

/** The cards never start in the right order. */
async function missMechanism(app: App, answers = SN1) {
  await checkProduct(app, answers.rightChoice);
  await pressButton(app, 'Next: the mechanism');
  await pressButton(app, 'Check');
}

test('acceptance 7: a wrong order brings the item back at the end, and the next day it is due in box 0', async () => {
  const app = await renderDrill();
  await missMechanism(app);
  await pressButton(app, 'Continue');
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
  await pressButton(app, 'Continue');
  await answerCorrectly(app);
  expect(screen.getByText('Both right. Next review tomorrow.')).toBeOnTheScreen();
  expect(app.database.drillItems.find('sn1')?.box).toBe(0);
});

test('a wrong pick shows its reason and the right product', async () => {
  const app = await renderDrill();
  await checkProduct(app, { description: 'C₅H₁₀, trisubstituted alkene' });
  expect(screen.getByText(/^The same cation can lose a β-hydrogen/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'C₅H₁₂O, tertiary alcohol' })).toBeOnTheScreen();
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
  await pressButton(app, 'Try again');
  orderSteps(SN1.stepTitles);
  await pressButton(app, 'Check');
  expect(app.database.attempts.getAll()).toMatchObject([{ mode: 'drill', productCorrect: true, orderCorrect: false }]);
});

test('the summary leads to Home', async () => {
  const app = await renderDrill();
  await answerCorrectly(app);
  await pressButton(app, 'Continue');
  expect(screen.getByText('1 of 1 right')).toBeOnTheScreen();
  await pressButton(app, 'Back to Home');
  expect(screen).toHavePathname('/');
});

test('with nothing due, the drill offers five reactions of extra practice', async () => {
  const app = await renderApp({ route: '/drill', scenario: 'drill_caught_up' });
  await pressButton(app, 'Extra practice');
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
