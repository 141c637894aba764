import { parseSmiles } from '../chemistry/openChemLib';
import { getPredictionKey } from './predictionKey';

const getKey = (smiles, reagentId = 'nacn_dmso') => getPredictionKey(parseSmiles(smiles), [reagentId]);

test('the key ignores atom order', () => {
  expect(getKey('CC[C@@H](C)Br')).toBe(getKey('Br[C@H](C)CC'));
});

test('enantiomers have different keys', () => {
  expect(getKey('CC[C@@H](C)Br')).not.toBe(getKey('CC[C@H](C)Br'));
});

test('different reagents have different keys', () => {
  expect(getKey('CCBr', 'kotbu')).not.toBe(getKey('CCBr', 'nash'));
});
