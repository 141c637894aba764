import { expect, test } from '@playwright/test';

test('acceptance 12: denying notifications leaves the toggle off and shows the hint', async ({ page }) => {
  await page.goto('/settings?scenario=reminder_denied');
  const reminderSwitch = page.getByRole('switch', { name: 'Daily reminder' });
  await reminderSwitch.tap();
  await expect(page.getByRole('button', { name: 'Open system settings' })).toBeVisible();
  await expect(reminderSwitch).not.toBeChecked();
});

test('a new reminder time survives a relaunch', async ({ page }) => {
  await page.goto('/settings?scenario=reminder_on');
  await page.getByRole('button', { name: 'Reminder time' }).tap();
  await page.getByLabel('Time', { exact: true }).fill('07:30');
  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByText(/7:30/).waitFor();
  await page.reload();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await expect(page.getByText(/7:30/)).toBeVisible();
});
