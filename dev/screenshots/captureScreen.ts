import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_SETTLE_MS = 400;

interface Capture {
  /** The path and query, `scenario` included. */
  url: string;
  /** Brings the screen into the state to capture. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Replaces the viewport's height, to show a scrolling screen whole. */
  height?: number;
}

/** Saves `screenshots/<project>/<name>.png`, and fails on a console warning or a serious accessibility violation. */
export function captureScreen(name: string, { url, prepare, height }: Capture): void {
  test(name, async ({ page, viewport }, { project }) => {
    const warnings: string[] = [];
    page.on('console', (message) => ['warning', 'error'].includes(message.type()) && warnings.push(message.text()));
    page.on('pageerror', (error) => warnings.push(error.message));
    if (height && viewport) await page.setViewportSize({ ...viewport, height });
    await page.goto(url);
    await page.getByRole('button').first().waitFor();
    await prepare?.(page);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });

    const { violations } = await new AxeBuilder({ page }).include('body').analyze();
    const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
    expect(warnings).toEqual([]);
  });
}
