import { expect, type Page, test } from '@playwright/test';

import { drawTouches } from '../support/editorPage';
import { PROPENE_TOUCHES } from '../support/editorTouches';

async function submitName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('dialog').getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 11: a structure is saved, renamed and deleted, and Saved is empty again', async ({ page }) => {
  await page.goto('/editor?scenario=pro');
  await drawTouches(page, PROPENE_TOUCHES);
  await page.getByRole('button', { name: 'Save structure' }).tap();
  await submitName(page, 'Propene');
  await page.goto('/saved');
  await page.getByRole('button', { name: 'Rename Propene' }).tap();
  await submitName(page, '丙烯');
  await page.getByRole('button', { name: 'Delete 丙烯' }).tap();
  await page.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(page.getByText('Nothing saved yet – draw a molecule.')).toBeVisible();
});

test('a full list renders only part of its items', async ({ page }) => {
  await page.goto('/saved?scenario=saved_full');
  const renameButtons = page.getByRole('button', { name: 'Rename' });
  await renameButtons.first().waitFor();
  expect(await renameButtons.count()).toBeLessThan(100);
});
