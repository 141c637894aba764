import COMMON_BYPRODUCTS from '../../data/commonByproducts.json';
import { toCanonicalSmiles } from '../../dev/predict/rdkit';
import { hasSameConstitution, isCompatibleMolecule } from '../../services/chemistry/isomorphism';
import { parseSmiles } from '../../services/chemistry/openChemLib';
import { findPropertyViolations } from '../support/engineProperties';
import { predict } from '../support/predictions';
import { ALL_CASES, TEXTBOOK_CASES } from '../support/textbookCases';

const MIN_TRAP_COVERAGE = 0.9;

/** Answer keys write salts in their neutral form. */
const parseNeutral = (smiles) =>
  parseSmiles(toCanonicalSmiles(smiles.includes('+') ? smiles : smiles.replace(/\[([OS])-\]/g, '$1')));

function findUnmatched(smilesList, candidates, checkStereo) {
  const isMatch = checkStereo ? isCompatibleMolecule : hasSameConstitution;
  return smilesList.filter(
    (smiles) => !candidates.some((candidate) => isMatch(parseNeutral(smiles), parseNeutral(candidate))),
  );
}

function expectTextbookProducts(report, { expectedProducts, acceptedAlternatives = [], checkStereo }) {
  expect(expectedProducts).not.toEqual([]);
  expect(
    findUnmatched(report.products, [...expectedProducts, ...acceptedAlternatives, ...COMMON_BYPRODUCTS], checkStereo),
  ).toEqual([]);
  const isAlternative = findUnmatched(report.products, acceptedAlternatives, checkStereo).length === 0;
  expect(
    isAlternative ? [] : findUnmatched(expectedProducts, [...report.products, ...report.byproducts], checkStereo),
  ).toEqual([]);
}

test.each(ALL_CASES.filter(({ tier }) => tier === 'core'))('core case $id has the textbook answer', (textbookCase) => {
  const report = predict(textbookCase.reactant, textbookCase.reagentIds.join(' '));
  if (textbookCase.expectedProducts.length === 0) expect(report.noReactionReason).toBeDefined();
  else expect(report.status).toBe('matched');
  if (report.status === 'matched') expectTextbookProducts(report, textbookCase);
});

test.each(ALL_CASES.filter(({ tier }) => tier === 'extended'))(
  'extended case $id is right or unsupported',
  (textbookCase) => {
    const report = predict(textbookCase.reactant, textbookCase.reagentIds.join(' '));
    if (report.status === 'matched') expectTextbookProducts(report, textbookCase);
    else expect(report.noReactionReason !== undefined && textbookCase.expectedProducts.length > 0).toBe(false);
  },
);

test('the engine properties hold on every case', () => {
  expect(
    ALL_CASES.flatMap(({ id, reactant, reagentIds }) =>
      findPropertyViolations(parseSmiles(reactant), reagentIds).map((violation) => `${id}: ${violation}`),
    ),
  ).toEqual([]);
});

test('at least 90% of the traps that the textbook cases expect are shown', () => {
  const shownFlags = TEXTBOOK_CASES.flatMap(({ reactant, reagentIds, expectedProducts, expectedTraps = [] }) => {
    const report = predict(reactant, reagentIds.join(' '));
    const trapProducts = report.traps?.flatMap((trap) => trap.products);
    const isStereoisomer = (smiles) => findUnmatched([smiles], expectedProducts, false).length === 0;
    return trapProducts
      ? expectedTraps.map((smiles) => findUnmatched([smiles], trapProducts, isStereoisomer(smiles)).length === 0)
      : [];
  });
  expect(shownFlags.filter(Boolean).length / shownFlags.length).toBeGreaterThanOrEqual(MIN_TRAP_COVERAGE);
});
