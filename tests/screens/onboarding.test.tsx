import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { pressGuardedButton } from '../support/pressGuardedButton';
import { renderApp } from '../support/renderApp';
import { confirmPicker, isReminderSwitchOn, setReminderSwitch } from '../support/settingsScreen';

const REMINDER_PAGE = '/onboarding?page=reminder';

async function completeOnboarding() {
  await pressGuardedButton('Get started');
  await pressGuardedButton('Continue');
  await pressGuardedButton('Start studying');
  await screen.findByText('Daily Drill');
}

test('acceptance 1: after a fresh install, an exam 30 days ahead shows "30 days left" on Home', async () => {
  await renderApp({ scenario: 'first_launch' });
  await pressGuardedButton('Get started');
  await pressGuardedButton('Exam date, Not set');
  await confirmPicker('Date', '2027-03-31');
  await pressGuardedButton('Continue');
  await pressGuardedButton('Start studying');
  expect(screen).toHavePathname('/');
  expect(await screen.findByText('30 days left')).toBeOnTheScreen();
});

test('Skip leads to Home', async () => {
  await renderApp({ scenario: 'first_launch' });
  await pressGuardedButton('Skip');
  expect(await screen.findByText('Daily Drill')).toBeOnTheScreen();
});

test('onboarding does not return after a relaunch', async () => {
  const { storage, database } = await renderApp({ scenario: 'first_launch' });
  await pressGuardedButton('Skip');
  await database.storage.flush();
  screen.unmount();
  await renderApp({ scenario: 'first_launch', storage });
  expect(await screen.findByText('Daily Drill')).toBeOnTheScreen();
});

test('finished onboarding leaves no page to go back to', async () => {
  await renderApp({ scenario: 'first_launch' });
  await completeOnboarding();
  expect(router.canGoBack()).toBe(false);
});

test('a link to onboarding opens Home once it is finished', async () => {
  await renderApp({ route: '/onboarding', scenario: 'free' });
  expect(await screen.findByText('Daily Drill')).toBeOnTheScreen();
});

test('Back returns to the previous page', async () => {
  await renderApp({ scenario: 'first_launch' });
  await pressGuardedButton('Get started');
  await pressGuardedButton('Back');
  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('the chosen exam type is stored', async () => {
  const { user, database } = await renderApp({ route: '/onboarding?page=exam', scenario: 'first_launch' });
  await user.press(await screen.findByRole('radio', { name: 'MCAT' }));
  expect(database.exam.get().type).toBe('mcat');
});

test('permission is not requested while the reminder stays off', async () => {
  const { reminders } = await renderApp({ scenario: 'first_launch' });
  await completeOnboarding();
  expect(reminders.state.permissionRequestCount).toBe(0);
});

test('a denied permission leaves the reminder off and shows the hint', async () => {
  await renderApp({ route: REMINDER_PAGE, scenario: 'first_launch_reminder_denied' });
  await setReminderSwitch(true);
  expect(isReminderSwitchOn()).toBe(false);
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});
