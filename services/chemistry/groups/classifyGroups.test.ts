import { parseSmiles } from '../openChemLib';
import { classifyGroups } from './classifyGroups';

test.each([
  ['CCBr', 'alkylHalide'],
  ['Brc1ccccc1', 'arene arylHalide'],
  ['C=CBr', 'alkene vinylHalide'],
  ['C=CC=C', 'conjugatedAlkene conjugatedAlkene'],
  ['C=CC(C)=O', 'ketone michaelAcceptor'],
  ['c1ccoc1', 'heteroarene'],
  ['CCOC(C)=O', 'ester'],
  ['CC(=O)OC(C)=O', 'anhydride'],
  ['CC1(C)OCCO1', 'acetal'],
  ['OC1CCCO1', 'hemiacetal'],
  ['CC1CO1', 'epoxide'],
  ['CCOS(=O)(=O)c1ccc(C)cc1', 'sulfonate'],
  ['[O-]c1ccccc1', 'arene phenoxide'],
  ['C=C(C)[O-]', 'enolate'],
  ['CC#[C-]', 'acetylide'],
  ['CN(C)C=CC', 'enamine'],
  ['CC[Mg]Br', 'grignard'],
  ['COOC', 'unclassified'],
  ['C=C=C', 'unclassified'],
  ['CS(C)=O', 'unclassified'],
  ['C[CH+]C', 'unclassified'],
])('%s holds %s', (smiles, expectedKinds) => {
  const kinds = classifyGroups(parseSmiles(smiles))
    .map(({ kind }) => kind)
    .filter((kind) => kind !== 'alkane');
  expect(kinds.sort().join(' ')).toBe(expectedKinds);
});
