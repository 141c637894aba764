import { readDrawnSmiles } from '../../../dev/predict/rdkit';
import { isRadical } from '../../chemistry/elements';
import { getAtom, getBondOrder, splitFragments } from '../../chemistry/molecule';
import { parseSmiles } from '../../chemistry/openChemLib';
import { positionMolecule } from '../../depiction/depictMolecule';
import { applyArrows } from './applyArrows';

const createArrow = (from, to, electronCount = 2) => ({ from, to, electronCount });

test('a bond that moves onto one of its atoms leaves a cation and an anion', () => {
  const ionized = applyArrows(parseSmiles('CC(C)(C)Br'), [createArrow([1, 4], [4])]);
  expect(splitFragments(ionized).map((fragment) => readDrawnSmiles(positionMolecule(fragment)))).toEqual([
    'C[C+](C)C',
    '[Br-]',
  ]);
});

test('a lone pair that moves into a bond raises its order', () => {
  expect(getBondOrder(applyArrows(parseSmiles('[CH2+]O'), [createArrow([1], [0, 1])]), 0, 1)).toBe(2);
});

test('two fishhooks split a bond into two radicals', () => {
  const cleaved = applyArrows(parseSmiles('BrBr'), [createArrow([0, 1], [0], 1), createArrow([0, 1], [1], 1)]);
  expect([0, 1].map((atomId) => isRadical(getAtom(cleaved, atomId)))).toEqual([true, true]);
});

test('a single fishhook out of a bond is a defect', () => {
  expect(() => applyArrows(parseSmiles('BrBr'), [createArrow([0, 1], [0], 1)])).toThrow('has order 0.5');
});
