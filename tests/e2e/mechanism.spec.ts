import { expect, type Page, test } from '@playwright/test';

const SN1_URL = '/mechanism?reactionId=sn1&scenario=pro';

async function swipeFigure(page: Page, distance: number): Promise<void> {
  const { x, y, width, height } = (await page.getByRole('img', { name: /moves from/ }).boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

async function getBrominePosition(page: Page): Promise<string> {
  const { x, y } = (await page.locator('svg text', { hasText: 'Br' }).boundingBox())!;
  return `${Math.round(x)},${Math.round(y)}`;
}

function getArrowShaft(page: Page) {
  return page.locator('path[stroke-dasharray]').first();
}

test('a swipe to the left opens the next step', async ({ page }) => {
  await page.goto(SN1_URL);
  await swipeFigure(page, -120);
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
});

test('a swipe to the right opens the previous step', async ({ page }) => {
  await page.goto(SN1_URL);
  await page.getByRole('button', { name: 'Next' }).click();
  await swipeFigure(page, 120);
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

test('an arrow is drawn to its full length', async ({ page }) => {
  await page.goto(SN1_URL);
  await expect(getArrowShaft(page)).toHaveAttribute('stroke-dashoffset', '0');
});

test('Replay starts the step again, before its first arrow', async ({ page }) => {
  await page.clock.install();
  await page.goto(SN1_URL);
  await expect(getArrowShaft(page)).toHaveAttribute('stroke-dashoffset', '0');
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('button', { name: 'Replay' }).dispatchEvent('click');
  await expect(getArrowShaft(page)).not.toHaveAttribute('stroke-dashoffset', '0');
});

test.describe('with Reduce Motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('a step is a still picture with nothing to replay', async ({ page }) => {
    await page.goto(SN1_URL);
    await expect(getArrowShaft(page)).toHaveAttribute('opacity', '1');
    await expect(page.getByRole('button', { name: 'Replay' })).toHaveCount(0);
  });

  test('Show result moves the leaving group away', async ({ page }) => {
    await page.goto(SN1_URL);
    await expect(getArrowShaft(page)).toHaveAttribute('opacity', '1');
    const bondedPosition = await getBrominePosition(page);
    await page.getByRole('button', { name: 'Show result' }).click();
    await expect.poll(() => getBrominePosition(page)).not.toBe(bondedPosition);
  });
});
