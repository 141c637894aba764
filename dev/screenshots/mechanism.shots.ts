import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

/** Opens a page of the player with Reduce Motion, so that the picture is still. */
function openPage(pageIndex: number): (page: Page) => Promise<void> {
  return async (page) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.reload();
    for (let index = 0; index < pageIndex; index++) await page.getByRole('button', { name: 'Next' }).click();
    await page.getByRole('img').first().waitFor();
  };
}

const SN1_URL = '/mechanism?reactionId=sn1&scenario=pro';

captureScreen('mechanism-step', { url: SN1_URL, prepare: openPage(1) });
captureScreen('mechanism-product', { url: SN1_URL, prepare: openPage(3) });
captureScreen('mechanism-result', {
  url: '/mechanism?reactionId=sn2&scenario=pro',
  prepare: async (page) => {
    await openPage(0)(page);
    await page.getByRole('button', { name: 'Show result' }).click();
  },
});
captureScreen('mechanism-sequence', {
  url: '/mechanism?predictionId=own&scenario=mechanism_sequence',
  prepare: openPage(1),
});
captureScreen('mechanism-stage', { url: '/mechanism?predictionId=own&scenario=mechanism_stage', prepare: openPage(0) });
captureScreen('mechanism-locked', { url: '/mechanism?reactionId=sandmeyer&scenario=free' });
captureScreen('mechanism-missing', { url: '/mechanism?predictionId=deleted&scenario=pro' });
