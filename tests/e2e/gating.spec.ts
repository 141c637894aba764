import { expect, type Page, test } from '@playwright/test';

const LOCKED_ROUTE = '/library/e2_hofmann';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function makeFourthPrediction(page: Page) {
  await page.goto('/reagents?scenario=allowance_spent');
  await pressButton(page, 'Predict');
}

test('acceptance 9: the fourth prediction of a day opens the Paywall', async ({ page }) => {
  await makeFourthPrediction(page);
  await expect(page.getByText('3 of 3 free predictions used')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Yearly' })).toBeChecked();
});

test('acceptance 10: Pro content stays open after an offline relaunch', async ({ page }) => {
  await page.goto(`${LOCKED_ROUTE}?scenario=free`);
  await pressButton(page, 'Start free trial');
  await expect(page.getByText('E2 with a bulky base')).toBeVisible();

  // Replaces the fake store with an unavailable one, and keeps the stored data.
  await page.evaluate(() => localStorage.setItem('dev:scenarioName', 'store_unavailable'));
  await page.goto('/settings');
  await pressButton(page, 'Restore purchases');
  await expect(page.getByText('Store unavailable, try again')).toBeVisible();
  await page.goto(LOCKED_ROUTE);
  await expect(page.getByText('E2 with a bulky base')).toBeVisible();
});

test('a purchase continues the blocked prediction, and Back skips the Paywall', async ({ page }) => {
  await makeFourthPrediction(page);
  await pressButton(page, 'Start free trial');
  await expect(page.getByText('The Hofmann alkene')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByLabel('Search reagents')).toBeVisible();
});

test('closing the Paywall of a deep link goes to Home', async ({ page }) => {
  await page.goto('/drill?scenario=free');
  await pressButton(page, 'Close');
  await expect(page.getByRole('heading', { name: 'Daily Drill' })).toBeVisible();
});
