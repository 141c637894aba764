import { captureScreen } from './captureScreen';

const getResultUrl = (predictionId: string): string => `/result?predictionId=${predictionId}&scenario=results`;

captureScreen('reagents-empty', { url: '/reagents?scenario=reactant_drawn' });
captureScreen('reagents-chosen', { url: '/reagents?scenario=reagent_chosen_free' });
captureScreen('reagents-full', { url: '/reagents?scenario=reagents_full' });
captureScreen('reagents-search', {
  url: '/reagents?scenario=reactant_drawn',
  prepare: (page) => page.getByLabel('Search reagents').fill('base'),
});
captureScreen('reagents-no-match', {
  url: '/reagents?scenario=reactant_drawn',
  prepare: (page) => page.getByLabel('Search reagents').fill('unobtainium'),
});
captureScreen('reagents-no-reactant', { url: '/reagents?scenario=pro' });

[
  'e2',
  'racemic',
  'chair',
  'newman',
  'rearrangement',
  'resonance',
  'bicyclic',
  'large',
  'byproduct',
  'sequence',
].forEach((predictionId) => {
  captureScreen(`result-${predictionId}`, { url: getResultUrl(predictionId), height: 2200 });
});
captureScreen('result-top', { url: getResultUrl('e2') });
captureScreen('result-no-reaction', { url: getResultUrl('noReaction') });
captureScreen('result-unsupported-step', { url: getResultUrl('unsupportedStep') });
captureScreen('result-definition', {
  url: getResultUrl('e2'),
  prepare: (page) => page.getByRole('button', { name: 'Zaitsev', exact: true }).click(),
});
captureScreen('result-enlarged', {
  url: getResultUrl('racemic'),
  prepare: (page) => page.getByRole('img').nth(1).click(),
});
captureScreen('result-write-failed', {
  url: '/result?predictionId=e2&scenario=results_storage_full',
  prepare: (page) =>
    page
      .getByRole('button', { name: /I picked this/ })
      .first()
      .click(),
});
