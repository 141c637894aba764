import { expectOutcome, predictMatched, toAnswer } from '../../tests/support/predictions';
import { parseSmiles } from '../chemistry/openChemLib';
import { predictReaction } from './predictReaction';

test.each([
  { input: 'an empty structure', smiles: '', reagentIds: ['hbr'], message: 'heavy atoms, received 0' },
  { input: 'a chain of 61 carbons', smiles: 'C'.repeat(61), reagentIds: ['hbr'], message: 'heavy atoms, received 61' },
  { input: 'a disconnected structure', smiles: 'CC.CC', reagentIds: ['hbr'], message: 'received 2 fragments' },
  { input: 'a carbon with five bonds', smiles: 'CC(C)(C)(C)C', reagentIds: ['hbr'], message: 'illegal valence' },
  { input: 'an empty reagent list', smiles: 'C=CC', reagentIds: [], message: 'must be 1 to 3, received 0' },
  { input: 'a fourth reagent', smiles: 'C=CC', reagentIds: Array(4).fill('hbr'), message: 'received 4' },
  { input: 'an unknown reagent', smiles: 'C=CC', reagentIds: ['hbr', 'phlogiston'], message: '"phlogiston"' },
])('$input is an error that names the value', ({ smiles, reagentIds, message }) => {
  expect(() => predictReaction(parseSmiles(smiles), reagentIds)).toThrow(message);
});

test('a tert-butyl ester is not shown surviving a strong acid', () => {
  expectOutcome('C=CCC(=O)OC(C)(C)C', 'hbr', 'unsupported');
});

test('an acetal in a strained ring is not called inert', () => {
  expectOutcome('COC1CCO1', 'memgbr', 'unsupported');
});

test('a group that is neither consumed nor tolerated makes the prediction unsupported', () => {
  expectOutcome('C=CCCSC', 'mcpba', 'unsupported');
});

test('an unsupported later step is named by its index', () => {
  expect(predictReaction(parseSmiles('C=CC'), ['hbr', 'pcc'])).toMatchObject({
    status: 'unsupported',
    reagentIndex: 1,
  });
});

test('H₃O⁺ after a hydride step is its workup and leaves an alkene alone', () => {
  expectOutcome('C=CCCC=O', 'nabh4 h3o', 'C=CCCCO');
});

test('H₃O⁺ as a workup hydrolyzes an acetal', () => {
  expectOutcome('CCOC(=O)CCC(C)=O', 'ethylene_glycol_acid lialh4 h3o', 'CC(=O)CCCO');
});

test('a mistake in an earlier step is carried to the final answer as a trap', () => {
  const trap = predictMatched('C=CCCC', 'hydroboration pcc').traps.find(({ title }) => title.startsWith('Step 1'));
  expect(toAnswer(trap.products)).toBe(toAnswer('CCCC(C)=O'));
});

test('more than 16 stereoisomers are refused', () => {
  const polyketone = parseSmiles(`CC${'C(=O)CCC'.repeat(9)}`);
  expect(predictReaction(polyketone, ['nabh4'])).toMatchObject({
    status: 'unsupported',
    cause: { kind: 'too_many_stereoisomers' },
  });
});

test.each([
  ['CCC(C)(C)Br', 'naoet_etoh_heat', 'Achiral'],
  ['C/C=C/C', 'br2', 'Meso'],
  ['C/C=C\\C', 'br2', 'Racemic'],
  ['CC[C@@H](C)Br', 'nacn_dmso', 'Single enantiomer'],
  ['C=CC[C@H](C)CC', 'h3o', 'Diastereomers'],
  ['CCC(C)Br', 'nacn_dmso', 'Racemic / stereo not specified'],
  ['C1=CCCCC1', 'br2', 'Trans'],
])('%s with %s is labelled %s', (reactant, reagents, expectedLabel) => {
  expect(predictMatched(reactant, reagents).labels).toContain(expectedLabel);
});

test('a carbon that becomes a stereocenter without reacting forms with both configurations', () => {
  expectOutcome('CC1CCC(=O)CC1', 'nabh4', 'C[C@H]1CC[C@H](O)CC1 C[C@H]1CC[C@@H](O)CC1');
});

test('a center that was drawn flat stays unspecified', () => {
  expectOutcome('CC1CCC(O)CC1', 'ac2o_pyridine', 'CC1CCC(OC(C)=O)CC1');
});
