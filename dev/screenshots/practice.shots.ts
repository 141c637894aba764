import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

function getUrl(reactionId: string): string {
  return `/practice?reactionId=${reactionId}&scenario=pro`;
}

function checkAnswer(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Check' }).click();
}

function chooseAndCheck(name: RegExp): (page: Page) => Promise<void> {
  return async (page) => {
    await page.getByRole('radio', { name }).click();
    await checkAnswer(page);
  };
}

captureScreen('practice-list', { url: '/practice?scenario=practice_results' });
captureScreen('practice-list-free', { url: '/practice?scenario=practice_results_free' });
captureScreen('practice-ordering', { url: getUrl('sn1') });
captureScreen('practice-ordering-wrong', { url: getUrl('sn1'), prepare: checkAnswer });
captureScreen('practice-ordering-long', { url: getUrl('fischer_esterification') });
captureScreen('practice-ordering-wide', { url: getUrl('claisen_condensation') });
captureScreen('practice-arrows', { url: getUrl('e2_zaitsev') });
captureScreen('practice-arrows-right', {
  url: getUrl('sn2'),
  prepare: chooseAndCheck(/from C to a new C–C bond\. .* to Br\.$/),
});
captureScreen('practice-bonds-wrong', {
  url: getUrl('alkene_hydrogenation'),
  prepare: chooseAndCheck(/C–O σ bond/),
});
captureScreen('practice-sequence', { url: '/practice?predictionId=own&scenario=mechanism_sequence' });
