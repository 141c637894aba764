import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

async function searchTemplates(page: Page, query: string): Promise<void> {
  await page.getByRole('button', { name: 'Templates' }).click();
  await page.getByLabel('Search templates').fill(query);
}

/** Draws a bond at the center of the canvas, then holds a drag from its first atom. */
async function holdDrag(page: Page): Promise<void> {
  const box = await page.getByRole('img', { name: 'Drawing canvas' }).boundingBox();
  if (!box) throw new Error('the canvas has no bounding box');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.click(x, y);
  await page.getByRole('radio', { name: 'Oxygen' }).click();
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 50, y - 26, { steps: 6 });
}

captureScreen('editor-empty', { url: '/editor?scenario=pro' });
captureScreen('editor-drawing', { url: '/editor?scenario=editor_drawing' });
captureScreen('editor-drag', { url: '/editor?scenario=pro', prepare: holdDrag });
captureScreen('editor-invalid', { url: '/editor?scenario=editor_invalid' });
captureScreen('editor-large', { url: '/editor?scenario=editor_large' });
captureScreen('editor-stereo-rings', {
  url: '/editor?scenario=editor_stereo',
  prepare: (page) => page.getByRole('button', { name: 'More rings' }).click(),
});
captureScreen('editor-templates', { url: '/editor?scenario=pro', prepare: (page) => searchTemplates(page, '') });
captureScreen('editor-templates-no-match', {
  url: '/editor?scenario=pro',
  prepare: (page) => searchTemplates(page, 'taxol'),
});
captureScreen('editor-template-loaded', {
  url: '/editor?scenario=editor_drawing',
  prepare: async (page) => {
    await searchTemplates(page, 'cis-1-bromo');
    await page.getByRole('button', { name: 'cis-1-Bromo-2-methylcyclohexane' }).click();
  },
});
captureScreen('editor-save', {
  url: '/editor?scenario=editor_drawing',
  prepare: (page) => page.getByRole('button', { name: 'Save structure' }).click(),
});
captureScreen('editor-save-full', {
  url: '/editor?scenario=saved_full',
  prepare: (page) => page.getByRole('button', { name: 'Save structure' }).click(),
});
