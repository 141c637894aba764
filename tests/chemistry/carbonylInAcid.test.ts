import { expectOutcome } from '../support/predictions';

describe('conjugate addition of HX', () => {
  test.each([
    [
      'the halogen goes to the β carbon against the alkyl count',
      'C=C(C)C(=O)O',
      'hbr',
      'C[C@H](CBr)C(=O)O C[C@@H](CBr)C(=O)O',
    ],
    ['an aldehyde keeps its C=O', 'C=CC=O', 'hcl', 'O=CCCCl'],
    ['syn and anti adducts are not ranked', 'CC1=CCCCC1=O', 'hbr', 'unsupported'],
    ['a dienone is outside the rules', 'CC=CC=CC(C)=O', 'hbr', 'unsupported'],
    ['an isolated alkene competes', 'C=CCCC(=O)C=C', 'hbr', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('imides in hot aqueous acid', () => {
  test.each([
    [
      'an N-alkyl imide releases its amine',
      'O=C1NC(=O)c2ccccc21',
      'nah bnbr h3o_heat',
      'NCc1ccccc1 O=C(O)c1ccccc1C(=O)O',
    ],
    ['an imide anion is not merely protonated', 'O=C1NC(=O)c2ccccc21', 'nah h3o_heat', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});
