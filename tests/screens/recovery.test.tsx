import { screen } from 'expo-router/testing-library';

import type { Database } from '../../database/openDatabase';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/settingsScreen';

const FAILURE_MESSAGE = 'Something went wrong.';

// React reports every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

/** The drill reads its items while it renders, and Home does not use this method. */
function breakDrill({ drillItems }: Database) {
  return jest.spyOn(drillItems, 'getAll').mockImplementation(() => {
    throw new Error('drillItems.getAll failed');
  });
}

test('a screen that keeps failing offers a way to Home', async () => {
  const { database } = await renderApp();
  breakDrill(database);
  await pressButton('Start');
  await pressButton('Try again');
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  await pressButton('Go to Home');
  expect(screen).toHavePathname('/');
});

test('Try again shows a screen that no longer fails', async () => {
  const { database } = await renderApp();
  const getAll = breakDrill(database);
  await pressButton('Start');
  getAll.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByText('Pick the major product')).toBeOnTheScreen();
});

test('a draft that breaks its screen can be discarded', async () => {
  const { database } = await renderApp();
  database.draft.update({ drawing: { atoms: [], bonds: [{ a: 1, b: 2, order: 1, stereo: 'none' }] } });
  await pressButton('Predict');
  await pressButton('Discard the drawing');
  await pressButton('Predict');
  expect(await screen.findByRole('button', { name: 'Next' })).toBeOnTheScreen();
});
