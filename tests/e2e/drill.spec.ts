import { expect, type Page, test } from '@playwright/test';

test.use({ timezoneId: 'America/New_York' });
test.beforeEach(({ page }) => page.clock.setFixedTime('2027-03-01T10:00:00-05:00'));

function tapButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).tap();
}

async function checkOption(page: Page, name: RegExp) {
  await page.getByRole('radio', { name }).tap();
  await tapButton(page, 'Check');
}

function readDrillItem(page: Page, reactionId: string) {
  return page.evaluate((key) => JSON.parse(localStorage[key]).record, `arrowise:drillItem:${reactionId}`);
}

test('acceptance 7: a wrong order brings the item back at the end, and the next day it is due in box 0', async ({
  page,
}) => {
  await page.goto('/?scenario=drill_one_due');
  await tapButton(page, 'Start');
  await checkOption(page, /tertiary alcohol/);
  await expect(page.getByText('That’s the product')).toBeVisible();
  await tapButton(page, 'Next: the mechanism');
  // The cards never start in the right order.
  await tapButton(page, 'Check');
  await tapButton(page, 'Continue');
  await expect(page.getByText('Second try, on a new molecule')).toBeVisible();

  await page.clock.setFixedTime('2027-03-02T10:00:00-05:00');
  await page.goto('/');
  await expect(page.getByText('1 due today · 1 you missed')).toBeVisible();
  expect(await readDrillItem(page, 'sn1')).toMatchObject({ box: 0, dueDate: '2027-03-02' });
});

test('acceptance 8: an item in box 2 answered fully right moves to box 3, due in 4 days', async ({ page }) => {
  await page.goto('/?scenario=drill_one_step');
  await tapButton(page, 'Start');
  await checkOption(page, /nitrile\b.*\bS\b/);
  await tapButton(page, 'Next: the mechanism');
  await checkOption(page, /A lone pair moves from C to a new C–C bond/);
  await tapButton(page, 'Continue');
  await expect(page.getByText('Both right · due in 4 days')).toBeVisible();
  await expect.poll(() => readDrillItem(page, 'sn2')).toMatchObject({ box: 3, dueDate: '2027-03-05' });
  await tapButton(page, 'Back to Home');
  await expect(page.getByText('All caught up')).toBeVisible();
});

test('a double tap on Check leaves the feedback on screen', async ({ page }) => {
  await page.goto('/drill?scenario=drill_one_due');
  await page.getByRole('radio', { name: /tertiary alcohol/ }).tap();
  await page.getByRole('button', { name: 'Check' }).dblclick();
  await expect(page.getByRole('button', { name: 'Next: the mechanism' })).toBeVisible();
});

test('a small phone shows the right product and the reason together after a wrong pick', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/drill?scenario=drill_one_due');
  await checkOption(page, /alkene/);
  await expect(page.getByText(/^The same cation can lose/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: /the major product/ })).toBeInViewport({ ratio: 1 });
});

test('the four choices are drawn at one scale on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/drill?scenario=drill_large_molecules');
  await expect(page.getByRole('radio')).toHaveCount(4);
  const bondLengths = await page
    .locator('[role=radio] svg')
    .evaluateAll((drawings: SVGSVGElement[]) =>
      drawings.map((drawing) => drawing.getBoundingClientRect().width / drawing.viewBox.baseVal.width),
    );
  expect(Math.max(...bondLengths) - Math.min(...bondLengths)).toBeLessThan(0.1);
});
