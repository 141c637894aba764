import { act, screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';
import { confirmPicker, pressButton, returnToForeground } from '../support/settingsScreen';

test.each([
  ['free', 'Set your exam date'],
  ['pro_with_history', '30 days left'],
  ['exam_tomorrow', '1 day left'],
  ['exam_today', 'Exam day'],
  ['exam_passed', 'Exam passed – set a new date'],
])('the countdown of %s reads "%s"', async (scenario, expected) => {
  await renderApp({ scenario });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the countdown card sets a new date', async () => {
  await renderApp({ scenario: 'exam_passed' });
  await pressButton(/Exam passed/);
  await confirmPicker('Date', '2027-03-11');
  expect(await screen.findByText('10 days left')).toBeOnTheScreen();
});

test('the countdown falls at each midnight', async () => {
  const { clock } = await renderApp({ scenario: 'pro_with_history', now: new Date(2027, 1, 1, 23, 59) });
  await screen.findByText('30 days left');
  clock.now = new Date(2027, 1, 2);
  await act(async () => jest.advanceTimersByTime(60_000));
  expect(screen.getByText('29 days left')).toBeOnTheScreen();
  clock.now = new Date(2027, 1, 3);
  await act(async () => jest.advanceTimersByTime(24 * 60 * 60_000));
  expect(screen.getByText('28 days left')).toBeOnTheScreen();
});

test('the countdown refreshes on return to the foreground', async () => {
  const { clock } = await renderApp({ scenario: 'pro_with_history' });
  await screen.findByText('30 days left');
  clock.now = new Date(2027, 2, 21, 8);
  await returnToForeground();
  expect(screen.getByText('10 days left')).toBeOnTheScreen();
});

test('the drill card shows the due, missed and done counts', async () => {
  await renderApp({ scenario: 'pro_with_history' });
  expect(await screen.findByText('7 due today · 3 you missed')).toBeOnTheScreen();
  expect(screen.getByText('3 of 10 done')).toBeOnTheScreen();
});

test('a finished drill offers Extra practice', async () => {
  await renderApp({ scenario: 'home_caught_up' });
  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  await pressButton('Extra practice');
  expect(screen).toHavePathnameWithParams('/drill?mode=extra');
});

test('Start opens the Paywall for a free user', async () => {
  await renderApp({ scenario: 'free' });
  await pressButton('Start');
  expect(screen).toHavePathname('/paywall');
});

test.each([
  ['Start', '/drill'],
  ['Predict', '/editor'],
  ['Library, By type', '/library'],
  ['Practice, Mechanisms', '/practice'],
  ['Saved, 6 items', '/saved'],
  ['Settings', '/settings'],
])('"%s" opens %s', async (name, pathname) => {
  await renderApp({ scenario: 'pro_with_history' });
  await pressButton(name);
  expect(screen).toHavePathname(pathname);
});

test('Predict clears the reagents of the previous problem', async () => {
  const { database } = await renderApp({ scenario: 'reagents_full' });
  await pressButton('Predict');
  expect(database.draft.get().reagentIds).toEqual([]);
});
