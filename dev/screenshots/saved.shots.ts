import { captureScreen } from './captureScreen';

const URL = '/saved?scenario=saved_items';

captureScreen('saved-empty', { url: '/saved?scenario=pro' });
captureScreen('saved-list', { url: URL });
captureScreen('saved-no-match', { url: URL, prepare: (page) => page.getByLabel('Search saved items').fill('taxol') });
captureScreen('saved-rename-error', {
  url: URL,
  prepare: async (page) => {
    await page.getByRole('button', { name: 'Rename Zaitsev example' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
  },
});
captureScreen('saved-delete', {
  url: URL,
  prepare: (page) => page.getByRole('button', { name: 'Delete Zaitsev example' }).click(),
});
