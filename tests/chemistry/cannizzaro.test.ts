import { expectOutcome } from '../support/predictions';

test.each([
  [
    'an aldehyde without an α-hydrogen gives its acid and its alcohol',
    'COc1ccc(C=O)cc1',
    'COc1ccc(C(=O)O)cc1 COc1ccc(CO)cc1',
  ],
  ['formaldehyde gives formic acid and methanol', 'C=O', 'O=CO CO'],
  ['an α-hydrogen leads to the aldol condensation instead', 'CC=O', 'C/C=C/C=O'],
  ['a dialdehyde is outside the rules', 'O=Cc1ccccc1C=O', 'unsupported'],
])('%s', (_rule, reactant, expected) => {
  expectOutcome(reactant, 'naoh_heat', expected);
});
