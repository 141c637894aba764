import { getReaction, REACTIONS } from '../../data/reactions';
import { uniqueWith } from '../../utils/collections';
import { getFormula } from '../chemistry/formula';
import { hasSameConstitution } from '../chemistry/isomorphism';
import { parseBundledSmiles } from '../chemistry/openChemLib';
import { buildExampleScheme } from './exampleScheme';

test.each(REACTIONS)('the row of $id draws each recorded product once', ({ examples: [example] }) => {
  const expectedFormulas = uniqueWith(example.products.map(parseBundledSmiles), hasSameConstitution).map(getFormula);
  const drawnFormulas = buildExampleScheme(example).products.map(({ description }) => description.split(/[,;]/)[0]);
  expect(drawnFormulas.sort()).toEqual(expectedFormulas.sort());
});

test('a racemate is drawn once and noted as racemic', () => {
  const scheme = buildExampleScheme({ reactant: 'C=CCC', reagentIds: ['hbr'], products: [] });
  expect(scheme.stereoNote).toBe('racemic');
});

test('a sequence is drawn from the reactant of its last step', () => {
  const [example] = getReaction('acetylide_alkylation').examples;
  expect(buildExampleScheme(example).reactant.description).toMatch(/^C₃H₃⁻/);
});
