import * as fc from 'fast-check';

/** SMILES that hold `(R)` wherever a substituent may go. */
const SKELETONS = [
  'CC(R)CC(R)',
  'C[C@H](R)CCC(R)',
  'CC(C)(R)CC(R)',
  'C[C@@H](R)[C@H](C)CC(R)',
  'CC[C@](C)(R)CC(C)C(R)',
  'C(R)C(C)(C)C(R)',
  'C1CC(R)CCC1(R)',
  'C[C@H]1CC(R)CC[C@@H]1(R)',
  'C[C@H]1CC[C@@H](R)C1(R)',
  'C1CC(R)C1(R)',
  'c1cc(R)ccc1(R)',
  'c1c(R)cccc1(R)',
  'Cc1ccccc1C(R)',
  'C/C=C/CC(R)',
  'C/C=C(C)\\CC(R)',
  'CC1=CCC(R)CC1',
  'C#CCCC(R)',
  'C=CC(R)=C',
  'C(R)CC(=O)CC(R)',
];
const SUBSTITUENTS = [
  'C',
  'C(C)C',
  'c3ccccc3',
  'Br',
  'Cl',
  'I',
  'F',
  'O',
  'OC',
  'OC(C)=O',
  'OS(=O)(=O)C',
  'N',
  'NC',
  'N(C)C',
  'NC(C)=O',
  'S',
  'SC',
  'C=C',
  'C(C)=C',
  'C#C',
  'C#CC',
  'C=O',
  'C(C)=O',
  'C(=O)O',
  'C(=O)OCC',
  'C(=O)Cl',
  'C(N)=O',
  'C#N',
  '[N+](=O)[O-]',
  'C3CO3',
  'C3OCCO3',
  '/C=C/C(C)=O',
  'CO',
  'CBr',
];

/** Varied small molecules with one or two functional groups, as SMILES. */
export const smilesArbitrary = fc
  .tuple(
    fc.constantFrom(...SKELETONS),
    fc.constantFrom(...SUBSTITUENTS),
    fc.option(fc.constantFrom(...SUBSTITUENTS), { freq: 2, nil: undefined }),
  )
  .map(([skeleton, first, second]) =>
    skeleton.replace('(R)', `(${first})`).replace('(R)', second ? `(${second})` : '(C)'),
  );
