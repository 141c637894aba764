import { screen } from 'expo-router/testing-library';

import { REACTIONS } from '../../data/reactions';
import { getScenario } from '../../dev/scenarios';
import { renderApp } from '../support/renderApp';

const SN1_ROUTE = '/mechanism?reactionId=sn1&exampleIndex=0';

async function openPage(pageIndex: number, options: Parameters<typeof renderApp>[0] = { route: SN1_ROUTE }) {
  const app = await renderApp(options);
  for (let index = 0; index < pageIndex; index++)
    await app.user.press(await screen.findByRole('button', { name: 'Next' }));
  return app;
}

test('the player opens on the first step and names its kind', async () => {
  await openPage(0);
  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Leaving group departs')).toBeOnTheScreen();
});

test('Previous is disabled on the first step', async () => {
  await openPage(0);
  expect(await screen.findByRole('button', { name: 'Previous' })).toBeDisabled();
});

test('Next opens the following step', async () => {
  await openPage(1);
  expect(screen.getByRole('heading', { name: 'Water bonds to the carbocation' })).toBeOnTheScreen();
});

test('Previous returns to the step before', async () => {
  const { user } = await openPage(2);
  await user.press(screen.getByRole('button', { name: 'Previous' }));
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('a screen reader hears the arrows of a step', async () => {
  await openPage(0);
  expect(
    await screen.findByRole('img', { name: 'An electron pair moves from the C–Br bond to Br.' }),
  ).toBeOnTheScreen();
});

test('the page after the last step shows the product', async () => {
  await openPage(3);
  expect(screen.getByRole('img', { name: /C₅H₁₂O, tertiary alcohol/ })).toBeOnTheScreen();
});

test('a second tap on the last Next does not open Ordering Practice', async () => {
  const { user } = await openPage(3);
  await user.press(screen.getByRole('button', { name: 'Practice this' }));
  expect(screen).toHavePathname('/mechanism');
});

test('Start over returns from the product to the first step', async () => {
  const { user } = await openPage(3);
  await user.press(screen.getByRole('button', { name: 'Start over' }));
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('Practice this opens Ordering Practice on the same example', async () => {
  const { user } = await openPage(0, { route: '/mechanism?reactionId=sn1&exampleIndex=1' });
  await user.press(await screen.findByRole('button', { name: 'Practice this' }));
  expect(screen).toHavePathnameWithParams('/practice?reactionId=sn1&exampleIndex=1');
});

test("a student's own sequence names the reagent of each step", async () => {
  await openPage(1, { route: '/mechanism?predictionId=own', scenario: 'mechanism_sequence' });
  expect(screen.getByText(/^Reagent 2 of 2: CH₃I/)).toBeOnTheScreen();
});

test('a stage without arrows says that courses teach none', async () => {
  await openPage(0, { route: '/mechanism?predictionId=own', scenario: 'mechanism_stage' });
  expect(await screen.findByText('Courses teach no arrows for this stage')).toBeOnTheScreen();
});

test('a free user can play a free reaction', async () => {
  const { id } = REACTIONS.find(({ free }) => free)!;
  await openPage(0, { route: `/mechanism?reactionId=${id}`, scenario: 'free' });
  expect(await screen.findByRole('button', { name: 'Next' })).toBeOnTheScreen();
});

test('a locked reaction needs Pro', async () => {
  const { id } = REACTIONS.find(({ free }) => !free)!;
  await openPage(0, { route: `/mechanism?reactionId=${id}`, scenario: 'free' });
  expect(await screen.findByText('This reaction is part of Pro')).toBeOnTheScreen();
});

test("a locked reaction needs Pro on the student's own molecule too", async () => {
  await openPage(0, {
    route: '/mechanism?predictionId=own',
    scenario: { ...getScenario('mechanism_sequence'), isPro: false },
  });
  expect(await screen.findByText('This reaction is part of Pro')).toBeOnTheScreen();
});

test.each(['', '?reactionId=unknown', '?reactionId=sn1&exampleIndex=9', '?predictionId=deleted'])(
  'the parameters "%s" lead to a way back',
  async (query) => {
    await openPage(0, { route: `/mechanism${query}` });
    expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
  },
);
