import { expect, test } from '@playwright/test';

// The 30 days from March 1 include this zone's change to daylight saving time.
test.use({ timezoneId: 'America/New_York' });

test('acceptance 1: after a fresh install, an exam 30 days ahead shows "30 days left" on Home', async ({ page }) => {
  await page.clock.install({ time: '2027-03-01T23:30:00-05:00' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Get started' }).tap();
  await page.getByRole('button', { name: 'Exam date, Not set' }).tap();
  await page.getByLabel('Date', { exact: true }).fill('2027-03-31');
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
  await page.getByRole('button', { name: 'Start studying' }).tap();
  await expect(page.getByRole('heading', { name: 'Daily Drill' })).toBeVisible();
  await expect(page.getByText('30 days left')).toBeVisible();
  await page.reload();
  await expect(page.getByText('30 days left')).toBeVisible();
});

test('the countdown falls at local midnight', async ({ page }) => {
  await page.clock.install({ time: '2027-03-01T23:30:00-05:00' });
  await page.goto('/?scenario=pro_with_history');
  await page.getByText('30 days left').waitFor();
  await page.clock.fastForward('30:00');
  await expect(page.getByText('29 days left')).toBeVisible();
});

test('a drill that the reminder launched closes to Home', async ({ page }) => {
  await page.goto('/?scenario=reminder_tapped');
  await page.waitForURL('/drill?date=*');
  await page.getByRole('button', { name: 'Close' }).tap();
  await expect(page.getByRole('heading', { name: 'Daily Drill' })).toBeVisible();
});
