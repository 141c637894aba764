import { expect, type Page, test } from '@playwright/test';

import { LIGHT_COLORS } from '../../components/theme/colors';
import { TOOLS_BY_NAME } from '../../services/editor/tools';
import { drawTouches, getCanvas, moveFingers, readStoredDrawing, readViewport } from '../support/editorPage';
import {
  BROMOMETHYLBUTANE_TOUCHES,
  FIVE_BOND_CARBON_TOUCHES,
  PROPENE_TOUCHES,
  TAP_CANVAS,
  TRANS_BROMOMETHYLCYCLOHEXANE_TOUCHES,
} from '../support/editorTouches';

const PINCH_PATHS = [
  [
    { x: 170, y: 320 },
    { x: 110, y: 320 },
  ],
  [
    { x: 220, y: 320 },
    { x: 280, y: 320 },
  ],
];

async function predictWith(page: Page, reagentLabel: string) {
  await page.getByRole('button', { name: 'Next' }).tap();
  await page.getByLabel('Search reagents').fill(reagentLabel);
  await page.getByRole('button', { name: reagentLabel }).first().tap();
  await page.getByRole('button', { name: 'Predict' }).tap();
  await expect(page.getByText('Major product', { exact: true })).toBeVisible();
}

/** Returns the names of the pictures that follow `text` on Result. */
function getImagesAfter(page: Page, text: string) {
  return page.getByText(text, { exact: true }).first().locator('xpath=following::*[@role="img"][@aria-label]');
}

test('acceptance 2: drawn 2-bromo-2-methylbutane with hot ethoxide gives the Zaitsev alkene', async ({ page }) => {
  await page.goto('/editor?scenario=pro');
  await drawTouches(page, BROMOMETHYLBUTANE_TOUCHES);
  await predictWith(page, 'NaOEt/EtOH, heat');
  await expect(getImagesAfter(page, 'Major product').first()).toHaveAccessibleName(/C₅H₁₀, trisubstituted alkene/);
  await expect(getImagesAfter(page, 'Trap answers').first()).toHaveAccessibleName(/C₅H₁₀, disubstituted alkene/);
  await expect(page.getByText('Zaitsev', { exact: true }).first()).toBeVisible();
});

test('acceptance 3: drawn propene with HBr and peroxides gives 1-bromopropane', async ({ page }) => {
  await page.goto('/editor?scenario=pro');
  await drawTouches(page, PROPENE_TOUCHES);
  await predictWith(page, 'HBr, peroxides');
  await expect(getImagesAfter(page, 'Major product').first()).toHaveAccessibleName(/C₃H₇Br, primary alkyl halide/);
  await expect(getImagesAfter(page, 'Trap answers').first()).toHaveAccessibleName(/C₃H₇Br, secondary alkyl halide/);
});

test('acceptance 4: a carbon with 5 bonds turns red and disables Next', async ({ page }) => {
  await page.goto('/editor?scenario=pro');
  await drawTouches(page, FIVE_BOND_CARBON_TOUCHES);
  await expect(getCanvas(page).locator(`circle[stroke="${LIGHT_COLORS.error}"]`)).toHaveCount(1);
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('eight touches draw trans-1-bromo-2-methylcyclohexane with its R and S labels', async ({ page }) => {
  await page.goto('/editor?scenario=pro');
  await drawTouches(page, TRANS_BROMOMETHYLCYCLOHEXANE_TOUCHES);
  await expect(getCanvas(page)).toHaveAccessibleName(/C₇H₁₃Br, secondary alkyl halide, R, R$/);
});

test('a drag shows a preview, and closes a ring when it ends on an atom', async ({ page }) => {
  await page.goto('/editor?scenario=pro');
  await drawTouches(page, [TAP_CANVAS, { tap: 1 }, { drag: 0, to: 2 }], () =>
    expect(page.getByRole('img', { name: 'Preview of the new bond' })).toBeVisible(),
  );
  await expect(getCanvas(page)).toHaveAccessibleName(/C₃H₆/);
});

test('two fingers zoom without drawing, and Fit restores the view', async ({ page }) => {
  await page.goto('/editor?scenario=editor_drawing');
  const fittedViewport = await readViewport(page);
  const drawing = await readStoredDrawing(page);
  await moveFingers(page, PINCH_PATHS);
  expect((await readViewport(page)).scale).toBeGreaterThan(1.3 * fittedViewport.scale);
  expect(await readStoredDrawing(page)).toEqual(drawing);
  await page.getByRole('button', { name: 'Fit to screen' }).tap();
  await expect.poll(() => readViewport(page)).toEqual(fittedViewport);
});

test('a tap finds its atom after two fingers have panned', async ({ page }) => {
  await page.goto('/editor?scenario=editor_drawing');
  await drawTouches(page, ['Oxygen']);
  const fittedViewport = await readViewport(page);
  await moveFingers(
    page,
    PINCH_PATHS.map(([start]) => [start, { x: start.x, y: start.y + 100 }]),
  );
  expect((await readViewport(page)).y).toBeGreaterThan(fittedViewport.y + 50);
  await drawTouches(page, [{ tap: 0 }]);
  await expect(getCanvas(page)).toHaveAccessibleName(/C₄H₉BrO/);
});

test('the drawing survives a restart', async ({ page }) => {
  await page.goto('/editor?scenario=pro');
  await drawTouches(page, PROPENE_TOUCHES);
  await page.goto('/editor');
  await expect(getCanvas(page)).toHaveAccessibleName(/C₃H₆/);
});

test.describe('at 320 × 568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('every tool is on screen at 44 points or more', async ({ page }) => {
    await page.goto('/editor?scenario=pro');
    await getCanvas(page).waitFor();
    for (const name of Object.keys(TOOLS_BY_NAME)) {
      if (/^[3457]-membered/.test(name)) await page.getByRole('button', { name: 'More rings' }).tap();
      const tool = page.getByRole('radio', { name });
      await expect(tool).toBeInViewport({ ratio: 1 });
      const box = await tool.boundingBox();
      expect(Math.min(box?.width ?? 0, box?.height ?? 0)).toBeGreaterThanOrEqual(44);
      await tool.tap();
    }
  });

  test('the view follows a chain that outgrows the canvas', async ({ page }) => {
    await page.goto('/editor?scenario=pro');
    await drawTouches(page, [TAP_CANVAS, ...Array.from({ length: 8 }, (_, index) => ({ tap: index + 1 }))]);
    await expect(getCanvas(page)).toHaveAccessibleName(/C₁₀H₂₂/);
  });
});
