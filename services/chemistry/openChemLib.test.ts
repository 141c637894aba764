import { getCipLabels } from './cipLabels';
import { getFormula } from './formula';
import { InvalidSmilesError, parseSmiles } from './openChemLib';

test.each([
  ['CC[C@@H](C)O', ['R']],
  ['CC[C@H](C)O', ['S']],
  ['C[C@H](N)C(=O)O', ['S']],
  ['C/C=C/C', ['E']],
  ['C/C=C\\C', ['Z']],
  ['C/C=C(\\Cl)C', ['Z']],
  ['C[C@H](Br)[C@@H](C)Br', ['S', 'R']],
  ['OC[C@H](O)[C@H](O)[C@H](O)CO', ['S', 'R']],
  ['CC(C)O', []],
  ['CCC(C)O', []],
])('%s has the CIP labels %j', (smiles, expectedLabels) => {
  expect(getCipLabels(parseSmiles(smiles)).map(({ text }) => text)).toEqual(expectedLabels);
});

test.each([
  ['CCC(C)(C)Br', 'C₅H₁₁Br'],
  ['c1ccccc1', 'C₆H₆'],
  ['CC[O-]', 'C₂H₅O⁻'],
  ['C[Mg]Br', 'CH₃BrMg'],
])('%s has the formula %s', (smiles, expectedFormula) => {
  expect(getFormula(parseSmiles(smiles))).toBe(expectedFormula);
});

test('an invalid SMILES is named in the error', () => {
  expect(() => parseSmiles('C1CC')).toThrow(InvalidSmilesError);
  expect(() => parseSmiles('C1CC')).toThrow('"C1CC"');
});
