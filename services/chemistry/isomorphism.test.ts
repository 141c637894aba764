import { toCanonicalSmiles } from '../../dev/predict/rdkit';
import { TEXTBOOK_CASES } from '../../tests/support/textbookCases';
import { isCompatibleMolecule, isSameMolecule, isSameMoleculeSet } from './isomorphism';
import { parseSmiles } from './openChemLib';

test.each([
  ['the two Kekulé forms', 'CC1=CC=CC=C1O', 'CC1=C(O)C=CC=C1'],
  ['a meso compound and its mirror image', 'C[C@H](Br)[C@@H](C)Br', 'C[C@@H](Br)[C@H](C)Br'],
  ['wedges on a carbon that is no stereocenter', 'C[C@H](C)O', 'CC(C)O'],
])('%s are the same molecule', (_name, first, second) => {
  expect(isSameMolecule(parseSmiles(first), parseSmiles(second))).toBe(true);
});

test.each([
  ['enantiomers', 'CC[C@@H](C)O', 'CC[C@H](C)O'],
  ['E and Z isomers', 'C/C=C/C', 'C/C=C\\C'],
  ['cis and trans 1,4-dimethylcyclohexane', 'C[C@H]1CC[C@H](C)CC1', 'C[C@H]1CC[C@@H](C)CC1'],
  ['a specified and an unspecified center', 'CC[C@@H](C)O', 'CCC(C)O'],
  ['decalin and bicyclopentyl', 'C1CCC2CCCCC2C1', 'C1CCC(C1)C1CCCC1'],
])('%s are different molecules', (_name, first, second) => {
  expect(isSameMolecule(parseSmiles(first), parseSmiles(second))).toBe(false);
});

test('an unspecified center is compatible with either configuration', () => {
  expect(isCompatibleMolecule(parseSmiles('CC[C@@H](C)O'), parseSmiles('CCC(C)O'))).toBe(true);
});

test('identity agrees with RDKit on every pair of textbook structures', () => {
  const smilesList = [
    ...new Set(
      TEXTBOOK_CASES.flatMap(({ expectedProducts, expectedTraps = [] }) => [...expectedProducts, ...expectedTraps]),
    ),
  ];
  const entries = smilesList.map((smiles) => ({
    smiles,
    canonical: toCanonicalSmiles(smiles),
    molecule: parseSmiles(smiles),
  }));
  const disagreements = entries.flatMap((first) =>
    entries
      .filter((second) => isSameMolecule(first.molecule, second.molecule) !== (first.canonical === second.canonical))
      .map((second) => [first.smiles, second.smiles]),
  );
  expect(disagreements).toEqual([]);
});

test('two copies of one enantiomer are not the racemate', () => {
  const [rIsomer, sIsomer] = ['CC[C@@H](C)O', 'CC[C@H](C)O'].map(parseSmiles);
  expect(isSameMoleculeSet([rIsomer, rIsomer], [rIsomer, sIsomer])).toBe(false);
});
