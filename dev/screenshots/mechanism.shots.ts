import type { Page } from '@playwright/test';

import { createTimeline } from '../../services/mechanism/timeline';
import { captureScreen } from './captureScreen';

const SN1_URL = '/mechanism?reactionId=sn1&scenario=pro';

async function pressButtons(page: Page, names: readonly string[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).click();
}

/** Opens a step and holds it at its arrows. */
function holdStep(pageIndex: number): (page: Page) => Promise<void> {
  return async (page) => {
    await pressButtons(page, [...Array<string>(pageIndex).fill('Next'), 'Show result']);
    await page.getByRole('button', { name: /Show (arrows|start)/ }).click();
  };
}

captureScreen('mechanism-step', { url: SN1_URL, prepare: holdStep(1) });
captureScreen('mechanism-product', { url: SN1_URL, prepare: (page) => pressButtons(page, ['Next', 'Next', 'Next']) });
captureScreen('mechanism-result', {
  url: '/mechanism?reactionId=sn2&scenario=pro',
  prepare: async (page) => {
    await pressButtons(page, ['Show result']);
    const { morphStartMs, morphEndMs } = createTimeline(0);
    await page.waitForTimeout(morphEndMs - morphStartMs);
  },
});
captureScreen('mechanism-sequence', {
  url: '/mechanism?predictionId=own&scenario=mechanism_sequence',
  prepare: holdStep(1),
});
captureScreen('mechanism-stage', { url: '/mechanism?predictionId=own&scenario=mechanism_stage', prepare: holdStep(0) });
captureScreen('mechanism-locked', { url: '/mechanism?reactionId=sandmeyer&scenario=free' });
captureScreen('mechanism-missing', { url: '/mechanism?predictionId=deleted&scenario=pro' });
