import { screen } from 'expo-router/testing-library';

import { getReaction, REACTIONS } from '../../data/reactions';
import { renderApp } from '../support/renderApp';

function renderLibrary(scenario = 'pro') {
  return renderApp({ route: '/library', scenario });
}

test('the list renders only its first rows', async () => {
  await renderLibrary();
  expect((await screen.findAllByRole('button', { name: /, Substitution/ })).length).toBeLessThan(REACTIONS.length / 10);
});

test('a type filter lists the reactions of that type', async () => {
  const { user } = await renderLibrary();
  await user.press(await screen.findByRole('radio', { name: 'Elimination' }));
  expect(await screen.findByText('E2 elimination (Zaitsev)')).toBeOnTheScreen();
  expect(screen.queryByText('SN2 substitution')).toBeNull();
});

test('a reagent typed without subscripts finds its reaction', async () => {
  const { user } = await renderLibrary();
  await user.paste(await screen.findByLabelText('Search reactions'), 'nabh4');
  expect(await screen.findByText('NaBH₄ reduction')).toBeOnTheScreen();
});

test('a search without results leads back to all reactions', async () => {
  const { user } = await renderLibrary();
  await user.paste(await screen.findByLabelText('Search reactions'), 'taxol');
  await user.press(await screen.findByRole('button', { name: 'Show all reactions' }));
  expect(await screen.findByText('SN2 substitution')).toBeOnTheScreen();
});

test('a match that the filter hides is one tap away', async () => {
  const { user } = await renderLibrary();
  await user.press(await screen.findByRole('radio', { name: 'Aromatics' }));
  await user.paste(screen.getByLabelText('Search reactions'), 'wittig');
  await user.press(await screen.findByRole('button', { name: 'Search all types' }));
  expect(await screen.findByText('Wittig reaction')).toBeOnTheScreen();
});

test('a locked row opens the Paywall for a free user', async () => {
  const { user } = await renderLibrary('free');
  await user.press((await screen.findAllByRole('button', { name: /locked, Pro$/ }))[0]);
  expect(screen).toHavePathname('/paywall');
});

test('a free row opens its detail with the tested point', async () => {
  const { user } = await renderLibrary('free');
  await user.press(await screen.findByRole('button', { name: /^SN1 substitution/ }));
  expect(await screen.findByText(getReaction('sn1').testedPoint)).toBeOnTheScreen();
});

test('a link to a locked reaction shows the Paywall', async () => {
  await renderApp({ route: '/library/wittig_reaction', scenario: 'free' });
  expect(await screen.findByText(/^Know why every/)).toBeOnTheScreen();
});

test('a link to an unknown reaction shows a way back', async () => {
  await renderApp({ route: '/library/retired_reaction', scenario: 'free' });
  expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});

test('"Show mechanism" opens the player on the selected example', async () => {
  const { user } = await renderApp({ route: '/library/sn1' });
  await user.press(await screen.findByRole('radio', { name: 'Example 2' }));
  await user.press(screen.getByRole('button', { name: 'Show mechanism' }));
  expect(screen.getPathnameWithParams()).toBe('/mechanism?reactionId=sn1&exampleIndex=1');
});

test('"Try it on your own molecule" opens the Editor with the reagent chosen', async () => {
  const { user, database } = await renderApp({ route: '/library/e2_zaitsev' });
  await user.press(await screen.findByRole('button', { name: 'Try it on your own molecule' }));
  expect(screen).toHavePathname('/editor');
  expect(database.draft.get().reagentIds).toEqual(getReaction('e2_zaitsev').examples[0].reagentIds);
});

test('"Wins with" predicts on the example’s reactant', async () => {
  const { user, database } = await renderApp({ route: '/library/e2_zaitsev' });
  await user.press((await screen.findAllByRole('button', { name: /^Wins with/ }))[0]);
  expect(screen).toHavePathname('/result');
  expect(database.predictions.getAll()).toMatchObject([{ status: 'matched', reactionId: 'e2_hofmann' }]);
});
