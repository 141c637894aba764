import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

const DRILL_URL = '/drill?scenario=drill_one_due';
/** The product of the first SN1 example, and a trap of the repeat. */
const ALCOHOL = /tertiary alcohol/;
const ALKENE = /alkene/;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function checkProduct(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('radio', { name }).first().click();
  await pressButton(page, 'Check');
}

async function missMechanism(page: Page): Promise<void> {
  await checkProduct(page, ALCOHOL);
  await pressButton(page, 'Next: the mechanism');
  await pressButton(page, 'Check');
}

async function finishQuestion(page: Page): Promise<void> {
  await missMechanism(page);
  await pressButton(page, 'Continue');
}

captureScreen('library-free', { url: '/library?scenario=free' });
captureScreen('library-carbonyls', {
  url: '/library?scenario=pro',
  height: 1700,
  prepare: (page) => page.getByRole('radio', { name: 'Carbonyls' }).click(),
});
captureScreen('library-large-molecules', {
  url: '/library?scenario=pro',
  height: 1700,
  prepare: (page) => page.getByLabel('Search reactions').fill('ester'),
});
captureScreen('library-search', {
  url: '/library?scenario=pro',
  prepare: (page) => page.getByLabel('Search reactions').fill('ozone'),
});
captureScreen('library-no-match', {
  url: '/library?scenario=pro',
  prepare: (page) => page.getByLabel('Search reactions').fill('taxol'),
});
captureScreen('reaction-detail', { url: '/library/e2_zaitsev?scenario=free' });
captureScreen('reaction-detail-whole', { url: '/library/sn1?scenario=free', height: 2100 });
captureScreen('reaction-detail-sequence', { url: '/library/malonic_ester_alkylation?scenario=pro' });
captureScreen('reaction-detail-locked', { url: '/library/wittig_reaction?scenario=free' });

captureScreen('drill-product', { url: DRILL_URL, prepare: (page) => page.getByRole('radio').nth(1).click() });
captureScreen('drill-stereochemistry', { url: '/drill?scenario=drill_stereochemistry' });
captureScreen('drill-large-molecules', { url: '/drill?scenario=drill_large_molecules' });
captureScreen('drill-sequence', { url: '/drill?scenario=drill_sequence' });
captureScreen('drill-product-right', { url: DRILL_URL, prepare: (page) => checkProduct(page, ALCOHOL) });
captureScreen('drill-product-wrong', { url: DRILL_URL, prepare: (page) => checkProduct(page, ALKENE) });
captureScreen('drill-large-molecules-checked', {
  url: '/drill?scenario=drill_large_molecules',
  prepare: (page) => checkProduct(page, /^A:/),
});
captureScreen('drill-mechanism-wrong', { url: DRILL_URL, prepare: missMechanism });
captureScreen('drill-repeat', { url: DRILL_URL, prepare: finishQuestion });
captureScreen('drill-summary', {
  url: DRILL_URL,
  prepare: async (page) => {
    await finishQuestion(page);
    await finishQuestion(page);
  },
});
captureScreen('drill-caught-up', { url: '/drill?scenario=drill_caught_up' });
captureScreen('drill-one-step', {
  url: '/drill?scenario=drill_one_step',
  prepare: async (page) => {
    await checkProduct(page, /nitrile\b.*\bS\b/);
    await pressButton(page, 'Next: the mechanism');
  },
});
