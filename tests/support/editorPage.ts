import { expect, type Page } from '@playwright/test';

import type { Drawing } from '../../database/schemas';
import { SVG_SCALE } from '../../components/molecule/svgPaths';
import { EMPTY_DRAWING } from '../../services/editor/drawingGraph';
import { interpolatePoints, type Point } from '../../utils/geometry';
import { getTouchPoints, type Touch } from './editorTouches';

const MOVE_STEP_COUNT = 8;

export function getCanvas(page: Page) {
  return page.getByRole('img', { name: 'Drawing canvas' });
}

export async function readStoredDrawing(page: Page): Promise<Drawing> {
  const text = await page.evaluate(() => Object.entries(localStorage).find(([key]) => key.includes('draft:'))?.[1]);
  return text ? JSON.parse(text).record.drawing : EMPTY_DRAWING;
}

/** Returns the page position of the drawing's origin and the bond length, once they have stopped changing. */
export async function readViewport(page: Page) {
  const group = getCanvas(page).locator('svg > g[transform]');
  return group.evaluate(async (element: SVGGElement, svgScale) => {
    const readMatrix = () => {
      const { a, e, f } = element.getScreenCTM() as DOMMatrix;
      return { x: e, y: f, scale: a * svgScale };
    };
    for (;;) {
      const previous = JSON.stringify(readMatrix());
      for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
      if (JSON.stringify(readMatrix()) === previous) return readMatrix();
    }
  }, SVG_SCALE);
}

/** Moves one finger per path with real touch events. `whileDown` runs before they lift. */
export async function moveFingers(page: Page, paths: readonly (readonly Point[])[], whileDown?: () => Promise<void>) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= MOVE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({ id, ...interpolatePoints(start, end, step / MOVE_STEP_COUNT) })),
    });
  }
  await whileDown?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Each touch on the canvas must change the drawing. */
export async function drawTouches(page: Page, touches: readonly Touch[], whileDragging?: () => Promise<void>) {
  for (const touch of touches) {
    if (typeof touch === 'string') {
      await page.getByRole('radio', { name: touch }).tap();
      await expect(page.getByRole('radio', { name: touch })).toBeChecked();
      continue;
    }
    const { x, y, scale } = await readViewport(page);
    const drawing = await readStoredDrawing(page);
    const path = getTouchPoints(drawing, touch).map((point) => ({ x: x + point.x * scale, y: y + point.y * scale }));
    if ('tap' in touch) await page.touchscreen.tap(path[0].x, path[0].y);
    else await moveFingers(page, [path], whileDragging);
    await expect.poll(() => readStoredDrawing(page)).not.toEqual(drawing);
  }
}
