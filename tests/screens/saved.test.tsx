import { screen } from 'expo-router/testing-library';

import { MAX_SAVED_ITEM_COUNT } from '../../database/openDatabase';
import { getScenario } from '../../dev/scenarios';
import { drawSmiles, type Scenario } from '../../dev/scenarios/scenario';
import { renderEditor } from '../support/editorScreen';
import { PROPENE_TOUCHES } from '../support/editorTouches';
import { renderApp } from '../support/renderApp';

type User = Awaited<ReturnType<typeof renderApp>>['user'];

async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole('button', { name }));
}

async function submitName(user: User, name: string) {
  await user.paste(screen.getByLabelText('Name'), name);
  await user.press(screen.getAllByRole('button', { name: 'Save' }).slice(-1)[0]);
}

function renderSavedList(scenario: Scenario | string = 'saved_items') {
  return renderApp({ route: '/saved', scenario });
}

test('acceptance 11: a structure is saved, renamed and deleted, and Saved is empty again', async () => {
  const { user, drawTouches, database, storage } = await renderEditor();
  await drawTouches(PROPENE_TOUCHES);
  await pressButton(user, 'Save structure');
  await submitName(user, 'Propene');
  await database.storage.flush();
  screen.unmount();
  await renderApp({ route: '/saved', storage });
  await pressButton(user, 'Rename Propene');
  await submitName(user, '  丙烯 ');
  await pressButton(user, 'Delete 丙烯');
  await pressButton(user, 'Delete');
  expect(screen.getByText('Nothing saved yet – draw a molecule.')).toBeOnTheScreen();
});

test('cancelling a deletion keeps the item', async () => {
  const { user } = await renderSavedList();
  await pressButton(user, 'Delete Nitrobenzene');
  await pressButton(user, 'Cancel');
  expect(screen.getByText('Nitrobenzene')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(61), 'Use at most 60 characters.'],
])('the name "%s" is refused with its reason', async (name, expectedMessage) => {
  const { user, database } = await renderSavedList();
  await pressButton(user, 'Rename Zaitsev example');
  await submitName(user, name);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(database.predictions.find('prediction-0')?.name).toBe('Zaitsev example');
});

test('reopening a structure can be undone', async () => {
  const { user } = await renderSavedList({
    seed(database, now) {
      getScenario('saved_items').seed?.(database, now);
      database.draft.update({ drawing: drawSmiles('CCO') });
    },
  });
  await pressButton(user, /^Nitrobenzene, structure/);
  expect(await screen.findByRole('img', { name: /^Drawing canvas, C₆H₅NO₂/ })).toBeOnTheScreen();
  await pressButton(user, 'Undo');
  expect(screen.getByText('C₂H₆O')).toBeOnTheScreen();
});

test('a saved prediction reopens on Result', async () => {
  const { user } = await renderSavedList();
  await pressButton(user, /^Peroxide effect, prediction/);
  expect(screen).toHavePathnameWithParams('/result?predictionId=prediction-1');
});

test('a prediction saved on Result appears in Saved', async () => {
  const { user } = await renderApp({
    route: '/result?predictionId=unsaved',
    scenario: {
      isPro: true,
      seed: ({ predictions }, now) =>
        predictions.put({
          id: 'unsaved',
          reactant: drawSmiles('CC=C'),
          reagentIds: ['hbr'],
          status: 'matched',
          saved: false,
          createdAt: now.toISOString(),
        }),
    },
  });
  await pressButton(user, 'Save');
  await submitName(user, 'Markovnikov');
  await pressButton(user, 'Saved');
  expect(await screen.findByRole('button', { name: 'Markovnikov, prediction, HBr' })).toBeOnTheScreen();
});

test('the search finds a prediction by its reagent', async () => {
  const { user } = await renderSavedList();
  await user.paste(await screen.findByLabelText('Search saved items'), 'naoet');
  expect(screen.getByText('Zaitsev example')).toBeOnTheScreen();
  expect(screen.queryByText('Nitrobenzene')).toBeNull();
});

test('at the limit, saving says so and deletes nothing', async () => {
  const { user, database } = await renderEditor({ scenario: 'saved_full' });
  await pressButton(user, 'Save structure');
  expect(screen.getByText('Saved is full at 500 items. Delete one to make room.')).toBeOnTheScreen();
  expect(database.structures.getAll()).toHaveLength(MAX_SAVED_ITEM_COUNT);
});
