import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';
import { confirmPicker, pressButton } from '../support/settingsScreen';

const renderSettings = (scenario: string) => renderApp({ route: '/settings', scenario });

test.each([
  ['2029-03-01', '2029-03-01'],
  ['2029-03-02', undefined],
  ['2027-03-01', '2027-03-01'],
  ['2027-02-28', undefined],
])('entering the exam date %s stores %s', async (date, expected) => {
  const { database } = await renderSettings('free');
  await pressButton('Exam date, Not set');
  await confirmPicker('Date', date);
  expect(database.exam.get().date).toBe(expected);
});

test('the exam date can be removed', async () => {
  await renderSettings('exam_tomorrow');
  await pressButton('Remove date');
  expect(screen.getByRole('button', { name: 'Exam date, Not set' })).toBeOnTheScreen();
});

test('a confirmed reset clears the drill and the predictions, and keeps the structures', async () => {
  const { database } = await renderSettings('pro_with_history');
  await pressButton('Reset progress');
  await pressButton('Reset');
  expect(screen.getByText('Your progress was reset.')).toBeOnTheScreen();
  expect(database.drillItems.getAll()).toEqual([]);
  expect(database.predictions.getAll()).toEqual([]);
  expect(database.structures.getAll()).toHaveLength(4);
});

test('a cancelled reset keeps the progress', async () => {
  const { database } = await renderSettings('pro_with_history');
  await pressButton('Reset progress');
  await pressButton('Cancel');
  expect(database.drillItems.getAll()).toHaveLength(10);
});

test.each([
  ['Privacy', '/privacy'],
  ['Terms', '/terms'],
  ['Licences', '/licences'],
])('"%s" opens %s', async (name, pathname) => {
  await renderSettings('free');
  await pressButton(name);
  expect(screen).toHavePathname(pathname);
});

test('a licence expands to its text', async () => {
  await renderApp({ route: '/licences' });
  await pressButton(/openchemlib/);
  expect(screen.getByText(/Redistribution and use in source and binary forms/)).toBeOnTheScreen();
});
