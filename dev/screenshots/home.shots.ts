import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

const pressButton = (name: string) => (page: Page) => page.getByRole('button', { name }).click();
const pressReminderSwitch = (page: Page): Promise<void> => page.getByRole('switch').click();

captureScreen('home', { url: '/?scenario=pro_with_history' });
captureScreen('home-free', { url: '/?scenario=free' });
captureScreen('home-caught-up', { url: '/?scenario=home_caught_up' });
captureScreen('home-exam-tomorrow', { url: '/?scenario=exam_tomorrow' });
captureScreen('home-exam-day', { url: '/?scenario=exam_today' });
captureScreen('home-exam-passed', { url: '/?scenario=exam_passed' });
captureScreen('home-exam-far', { url: '/?scenario=exam_in_two_years' });
captureScreen('home-date-picker', { url: '/?scenario=free', prepare: pressButton('Set your exam date') });

captureScreen('onboarding-welcome', { url: '/onboarding?scenario=first_launch' });
captureScreen('onboarding-exam', { url: '/onboarding?page=exam&scenario=first_launch' });
captureScreen('onboarding-reminder', {
  url: '/onboarding?page=reminder&scenario=first_launch',
  prepare: pressReminderSwitch,
});
captureScreen('onboarding-reminder-denied', {
  url: '/onboarding?page=reminder&scenario=first_launch_reminder_denied',
  prepare: pressReminderSwitch,
});

captureScreen('settings', { url: '/settings?scenario=pro_with_history', prepare: pressReminderSwitch, height: 1250 });
captureScreen('settings-reminder-revoked', { url: '/settings?scenario=reminder_revoked' });
captureScreen('settings-reminder-failure', {
  url: '/settings?scenario=reminder_failing',
  prepare: pressReminderSwitch,
});
captureScreen('settings-reset', { url: '/settings?scenario=pro_with_history', prepare: pressButton('Reset progress') });
captureScreen('licences', { url: '/licences?scenario=free', prepare: pressButton('date-fns') });
