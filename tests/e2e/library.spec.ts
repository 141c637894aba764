import { expect, test } from '@playwright/test';

test('the library renders only part of its rows', async ({ page }) => {
  await page.goto('/library?scenario=free');
  const lockedRows = page.getByRole('button', { name: 'locked, Pro' });
  await lockedRows.first().waitFor();
  expect(await lockedRows.count()).toBeLessThan(60);
});

test('a search is kept after a visit to a reaction and its mechanism', async ({ page }) => {
  await page.goto('/library?scenario=pro');
  await page.getByLabel('Search reactions').fill('diels alder');
  await page.getByRole('button', { name: 'Diels–Alder reaction of a diene,' }).tap();
  await page.getByRole('button', { name: 'Show mechanism' }).tap();
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByLabel('Search reactions')).toHaveValue('diels alder');
});

test('choosing a filter after scrolling shows its first reaction', async ({ page }) => {
  await page.goto('/library?scenario=pro');
  const firstRow = page.getByRole('button', { name: 'SN2 substitution' });
  await page
    .getByRole('button', { name: /, Substitution/ })
    .nth(9)
    .scrollIntoViewIfNeeded();
  await expect(firstRow).not.toBeInViewport();
  await page.getByRole('radio', { name: 'Substitution' }).tap();
  await expect(firstRow).toBeInViewport();
});
