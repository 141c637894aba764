import { expect, type Locator, type Page, test } from '@playwright/test';

const SN1_URL = '/practice?reactionId=sn1&scenario=free';
const [DEPARTURE, ATTACK, DEPROTONATION] = ['Bromide leaves', 'Water bonds to the carbocation', 'Water removes H⁺'];
/** From the right edge of a card to the middle of its handle. */
const HANDLE_INSET = 22;

function getCard(page: Page, title: string): Locator {
  return page.getByRole('listitem').filter({ hasText: title });
}

function getCardAt(page: Page, position: number): Locator {
  return page.getByRole('listitem', { name: new RegExp(`^${position + 1} of `) });
}

/** Presses a card's handle once the card has stopped moving, and returns the pointer's position. */
async function pressHandle(page: Page, card: Locator): Promise<{ x: number; y: number }> {
  // The list accepts a drag only after it has measured its cards and positioned them absolutely.
  await expect(page.locator('[role=list] [style*="position: absolute"] [role=listitem]').first()).toBeVisible();
  await card.hover();
  const { x, y, width, height } = (await card.boundingBox())!;
  const pointer = { x: x + width - HANDLE_INSET, y: y + Math.min(height / 2, 30) };
  await page.mouse.move(pointer.x, pointer.y);
  await page.mouse.down();
  // A lifted card is enlarged.
  await expect.poll(async () => (await card.boundingBox())!.width).toBeGreaterThan(width);
  return pointer;
}

async function dragToTop(page: Page, title: string): Promise<void> {
  const card = getCard(page, title);
  const topCard = getCardAt(page, 0);
  if ((await topCard.innerText()).includes(title)) return;
  const { x, y } = await pressHandle(page, card);
  const listTop = (await page.getByRole('list').boundingBox())!.y;
  await page.mouse.move(x, y - ((await card.boundingBox())!.y - listTop), { steps: 20 });
  await expect.poll(async () => (await topCard.boundingBox())!.y).toBeGreaterThan(listTop + 50);
  await page.mouse.up();
  await expect(topCard).toContainText(title);
}

async function submitOrder(page: Page, titles: readonly string[]): Promise<void> {
  for (const title of [...titles].reverse()) await dragToTop(page, title);
  await page.getByRole('button', { name: 'Check' }).click();
}

function readStoredAttempts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    Object.entries(localStorage).flatMap(([key, text]) => (key.includes('attempt:') ? [text] : [])),
  );
}

test('acceptance 6: a wrong order, dragged, flags the wrong cards and stores an Attempt', async ({ page }) => {
  await page.goto(SN1_URL);
  await submitOrder(page, [ATTACK, DEPARTURE, DEPROTONATION]);
  await expect(getCard(page, ATTACK)).toContainText('1 · Wrong');
  await expect(getCard(page, DEPARTURE)).toContainText('2 · Wrong');
  await expect(getCard(page, DEPROTONATION)).toContainText('3 · Right');
  await expect
    .poll(() => readStoredAttempts(page))
    .toEqual([expect.stringContaining('"orderCorrect":false,"wrongPositions":[0,1]')]);
});

test('after Try again the cards can be dragged into the right order', async ({ page }) => {
  await page.goto(SN1_URL);
  await page.getByRole('button', { name: 'Check' }).click();
  await page.getByRole('button', { name: 'Try again' }).click();
  await submitOrder(page, [DEPARTURE, ATTACK, DEPROTONATION]);
  await expect(page.getByText('That’s the right order')).toBeVisible();
});

test('a card held at the bottom edge scrolls a long mechanism to its end', async ({ page, viewport }) => {
  await page.goto('/practice?reactionId=acetal_formation&scenario=pro');
  const title = /: (.*?)\. /.exec((await getCardAt(page, 0).getAttribute('aria-label'))!)![1];
  const { x } = await pressHandle(page, getCardAt(page, 0));
  await page.mouse.move(x, viewport!.height - 20, { steps: 20 });
  await expect(getCardAt(page, 6)).toBeInViewport({ ratio: 1 });
  const getTop = async (position: number): Promise<number> => (await getCardAt(page, position).boundingBox())!.y;
  await expect.poll(async () => (await getTop(0)) - (await getTop(6))).toBeGreaterThan(100);
  await page.mouse.up();
  await expect(getCardAt(page, 6)).toContainText(title);
});
