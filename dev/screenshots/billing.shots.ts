import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

function pressButton(name: string): (page: Page) => Promise<void> {
  return (page) => page.getByRole('button', { name }).click();
}

captureScreen('paywall-plans', { url: '/paywall?reason=prediction&scenario=free' });
captureScreen('paywall-long-prices', { url: '/paywall?reason=reaction&scenario=long_prices' });
captureScreen('paywall-no-trial', {
  url: '/paywall?reason=drill&scenario=trial_used',
  prepare: (page) => page.getByRole('radio', { name: 'Weekly' }).click(),
});
captureScreen('paywall-loading', { url: '/paywall?scenario=store_delayed' });
captureScreen('paywall-purchasing', {
  url: '/paywall?scenario=purchase_slow',
  prepare: pressButton('Start free trial'),
});
captureScreen('paywall-pending', {
  url: '/paywall?scenario=purchase_pending',
  prepare: pressButton('Start free trial'),
});
captureScreen('paywall-unavailable', { url: '/paywall?scenario=store_unavailable' });
captureScreen('paywall-nothing-to-restore', {
  url: '/paywall?scenario=free',
  prepare: pressButton('Restore purchases'),
});
captureScreen('paywall-already-pro', { url: '/paywall?scenario=pro' });
captureScreen('subscription-restored', { url: '/settings?scenario=pro', prepare: pressButton('Restore purchases') });
captureScreen('subscription-free', { url: '/settings?scenario=free', prepare: pressButton('Restore purchases') });
captureScreen('legal-terms', { url: '/terms?scenario=free' });
captureScreen('legal-privacy', { url: '/privacy?scenario=free' });
