import { REACTIONS } from '../../../data/reactions';
import { scrambleDrawing } from '../../../tests/support/drawingTransforms';
import { parseSmiles } from '../../chemistry/openChemLib';
import { drawMolecule, positionBundledSmiles } from '../depictMolecule';
import { readDrawing } from '../readDrawing';
import { describeStructure } from './describeStructure';

const describeSmiles = (smiles: string) => describeStructure(parseSmiles(smiles));

test.each([
  ['CCC(C)(C)Br', '4-carbon chain, bromo and methyl at 2'],
  ['C/C=C/C', '4-carbon chain, E double bond from 2 to 3'],
  ['CC[C@@H](C)O', '4-carbon chain, hydroxy at 2, 2 is R'],
  ['C[C+](C)C', '3-carbon chain, positive charge and methyl at 2'],
  ['CC1CO1', '3-atom ring, O at 1, methyl at 2'],
  ['C[C@@H]1CCCC[C@H]1Br', '6-carbon ring, bromo at 1, 1 is R, methyl at 2, 2 is R, 1 and 2 trans'],
  ['C[C@H]1CC[C@@H](O)CC1', '6-carbon ring, hydroxy at 1, methyl at 4, 1 and 4 cis'],
  ['CCC(=O)c1ccccc1', '6-carbon aromatic ring, 3-carbon chain at 1 numbered from 7, oxo at 7'],
  ['C1CC[C@H]2CCCC[C@@H]2C1', '6-carbon ring, 4-carbon bridge at 1 and 2 numbered from 7, 1 and 2 trans'],
  ['O', '1-atom chain, O at 1'],
])('%s is spoken as "%s"', (smiles, expected) => {
  expect(describeSmiles(smiles)).toBe(expected);
});

test('both Kekulé forms sound the same', () => {
  expect(describeSmiles('CC1=C(Br)C=CC=C1')).toBe(describeSmiles('CC1=CC=CC=C1Br'));
});

test('ortho, meta and para isomers sound different', () => {
  expect(new Set(['Cc1ccccc1Br', 'Cc1cccc(Br)c1', 'Cc1ccc(Br)cc1'].map(describeSmiles)).size).toBe(3);
});

test('no library reactant sounds different when it is drawn in another order', () => {
  const reactants = REACTIONS.flatMap(({ examples }) => examples.map(({ reactant }) => reactant));
  const changedReactants = reactants.filter((smiles) => {
    const scrambled = scrambleDrawing(drawMolecule(positionBundledSmiles(smiles)), 1);
    return describeStructure(readDrawing(scrambled).molecule) !== describeSmiles(smiles);
  });
  expect(changedReactants).toEqual([]);
});

test('a meso compound sounds the same from either end', () => {
  const drawing = drawMolecule(positionBundledSmiles('O=C1OC(=O)[C@H]2[C@@H]1[C@H]1C=C[C@@H]2C1'));
  const descriptions = [1, 2, 3, 4, 5, 6].map((seed) =>
    describeStructure(readDrawing(scrambleDrawing(drawing, seed)).molecule),
  );
  expect(new Set(descriptions).size).toBe(1);
});
