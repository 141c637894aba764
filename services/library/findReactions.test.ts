import { getReaction, REACTIONS } from '../../data/reactions';
import { buildExampleScheme } from './exampleScheme';
import { findReactions, type LibraryFilter } from './findReactions';

function findIds(query: string, filter: LibraryFilter = 'all') {
  return findReactions(query, filter).map(({ id }) => id);
}

test('the whole library is grouped by type', () => {
  const types = findReactions('', 'all').map(({ type }) => type);
  expect(types.filter((type, index) => type !== types[index - 1])).toEqual([
    'substitution',
    'elimination',
    'addition',
    'carbonyl',
    'aromatic',
    'redox',
  ]);
});

test('a type starts with its free reactions', () => {
  expect(findIds('', 'substitution').slice(0, 2)).toEqual(['sn2', 'sn1']);
});

test.each([
  ['sn2', 'sn2'],
  ['diels alder', 'diels_alder'],
  ['Diels-Alder', 'diels_alder'],
  ['nabh4', 'nabh4_reduction'],
  ['wolff kishner ', 'wolff_kishner_reduction'],
  ['ozonolysis', 'alkene_ozonolysis'],
  ['alpha bromination', 'alpha_bromination'],
])('"%s" finds %s first', (query, reactionId) => {
  expect(findIds(query)[0]).toBe(reactionId);
});

test('a reagent alias finds the reactions of that reagent', () => {
  expect(findIds('LAH')).toContain('amide_reduction');
});

test('every reaction is found by its own name', () => {
  expect(REACTIONS.filter(({ id, name }) => !findIds(name).includes(id))).toEqual([]);
});

test('a search stays within the selected type', () => {
  expect(findIds('sn2', 'redox')).toEqual([]);
});

test('the MCAT filter keeps the reactions of its outline', () => {
  expect(findIds('', 'mcat').sort()).toEqual(
    REACTIONS.filter(({ isOnMcatOutline }) => isOnMcatOutline)
      .map(({ id }) => id)
      .sort(),
  );
});

test('a row draws one enantiomer of a racemate and says so', () => {
  const { products, stereoNote } = buildExampleScheme(getReaction('alpha_bromination').examples[0]);
  expect([products.length, stereoNote]).toEqual([1, 'racemic']);
});

test('a row draws both fragments of a cleavage', () => {
  expect(buildExampleScheme(getReaction('alkene_ozonolysis').examples[0]).products).toHaveLength(2);
});
