import { act, screen, waitFor } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';
import {
  confirmPicker,
  isReminderSwitchOn,
  pressButton,
  returnToForeground,
  setReminderSwitch,
} from '../support/settingsScreen';

const HINT = /Notifications are off for Arrowise/;

const renderSettings = (scenario: string) => renderApp({ route: '/settings', scenario });

test('acceptance 12: denying notifications leaves the toggle off and shows the hint', async () => {
  const { database } = await renderSettings('reminder_denied');
  await setReminderSwitch(true);
  expect(isReminderSwitchOn()).toBe(false);
  expect(screen.getByText(HINT)).toBeOnTheScreen();
  expect(database.settings.get().reminderOn).toBe(false);
});

test('the hint is hidden until the reminder is requested', async () => {
  await renderSettings('reminder_denied');
  await returnToForeground();
  expect(screen.queryByText(HINT)).toBeNull();
});

test('the hint opens the system settings', async () => {
  const { reminders } = await renderSettings('reminder_revoked');
  await pressButton('Open system settings');
  expect(reminders.state.systemSettingsOpenCount).toBe(1);
});

test('turning the reminder on schedules it', async () => {
  const { reminders } = await renderSettings('free');
  await setReminderSwitch(true);
  expect(isReminderSwitchOn()).toBe(true);
  expect(reminders.state.scheduledTime).toBe('18:00');
});

test('a new time reschedules the reminder', async () => {
  const { reminders } = await renderSettings('reminder_on');
  await pressButton(/Reminder time/);
  await confirmPicker('Time', '07:30');
  expect(await screen.findByRole('button', { name: /Reminder time, 0?7.30/ })).toBeOnTheScreen();
  expect(reminders.state.scheduledTime).toBe('07:30');
});

test('turning the reminder off cancels it', async () => {
  const { reminders } = await renderSettings('free');
  await setReminderSwitch(true);
  await setReminderSwitch(false);
  expect(reminders.state.scheduledTime).toBeUndefined();
});

test('a permission that is revoked later turns the toggle off and shows the hint', async () => {
  const { reminders } = await renderSettings('free');
  await setReminderSwitch(true);
  reminders.state.permission = 'denied';
  await returnToForeground();
  expect(isReminderSwitchOn()).toBe(false);
  expect(screen.getByText(HINT)).toBeOnTheScreen();
});

test('granting a revoked permission again resumes the reminder', async () => {
  const { reminders } = await renderSettings('reminder_revoked');
  await screen.findByText(HINT);
  reminders.state.permission = 'granted';
  await returnToForeground();
  expect(isReminderSwitchOn()).toBe(true);
  expect(reminders.state.scheduledTime).toBe('18:00');
});

test('a scheduling failure leaves the toggle off and is reported', async () => {
  await renderSettings('reminder_failing');
  await setReminderSwitch(true);
  expect(isReminderSwitchOn()).toBe(false);
  expect(screen.getByText('Couldn’t update the reminder. Try again.')).toBeOnTheScreen();
});

test('a launch schedules a reminder that is on, without a prompt', async () => {
  const { reminders } = await renderApp({ scenario: 'reminder_on' });
  await waitFor(() => expect(reminders.state.scheduledTime).toBe('18:00'));
  expect(reminders.state.permissionRequestCount).toBe(0);
});

test('a tap on the reminder opens the drill', async () => {
  const { reminders } = await renderSettings('reminder_on');
  await act(async () => reminders.tap());
  expect(screen).toHavePathname('/drill');
});

test('a tap that launches the app opens the drill', async () => {
  await renderApp({ scenario: 'reminder_tapped' });
  await waitFor(() => expect(screen).toHavePathname('/drill'));
});
