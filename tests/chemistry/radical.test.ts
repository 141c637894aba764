import { expectOutcome, getTrapAnswers, toAnswer } from '../support/predictions';

describe('bromination with Br₂', () => {
  test.each([
    ['tertiary beats secondary and primary', 'CC(C)C(C)(C)C', 'br2_light', 'CC(C)(Br)C(C)(C)C'],
    ['a single kind of hydrogen gives one product', 'CC(C)(C)C', 'br2_light', 'CC(C)(C)CBr'],
    ['one of two equivalent carbons reacts', 'CC(C)C(C)C', 'br2_light', 'CC(C)C(C)(C)Br'],
    ['two secondary carbons give a mixture', 'CCCCC', 'br2_light', 'CCC[C@H](C)Br CCC[C@@H](C)Br CCC(Br)CC'],
    ['benzylic beats tertiary', 'CC(C)Cc1ccccc1', 'br2_light', 'CC(C)[C@H](Br)c1ccccc1 CC(C)[C@@H](Br)c1ccccc1'],
    ['benzene has no sp³ hydrogen', 'c1ccccc1', 'br2_light', 'no reaction'],
    ['a halogen nearby steers the bromine atom', 'CC(C)C(C)Br', 'br2_light', 'unsupported'],
    ['an alkene also adds Br₂', 'CC=CC', 'br2_light', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('bromination with NBS', () => {
  test.each([
    ['a secondary allylic carbon beats a methyl', 'CC1=CCCCC1', 'nbs_light', 'CC1=C[C@H](Br)CCC1 CC1=C[C@@H](Br)CCC1'],
    ['an exocyclic C=C moves into the ring', 'C=C1CCCCC1', 'nbs_light', 'BrCC1=CCCCC1'],
    ['the C=C moves into conjugation', 'C=CCc1ccccc1', 'nbs_light', 'BrC/C=C/c1ccccc1'],
    ['a C=C that stays keeps its geometry', 'C/C=C/C', 'nbs_light', 'C/C=C/CBr'],
    ['a symmetric radical gives one constitution', 'CC(C)=C(C)C', 'nbs_light', 'CC(C)=C(C)CBr'],
    ['the more substituted benzylic carbon reacts', 'Cc1ccc(C(C)C)cc1', 'nbs_light', 'Cc1ccc(C(C)(C)Br)cc1'],
    ['an ester on the ring survives', 'COC(=O)c1ccc(C)cc1', 'nbs_light', 'COC(=O)c1ccc(CBr)cc1'],
    ['tert-butylbenzene has no benzylic hydrogen', 'CC(C)(C)c1ccccc1', 'nbs_light', 'no reaction'],
    ['a bromine beside one of two benzylic carbons is outside the rules', 'Cc1ccc(CBr)cc1', 'nbs_light', 'unsupported'],
    ['a methoxy group on the ring survives', 'COc1ccc(C)cc1', 'nbs_light', 'COc1ccc(CBr)cc1'],
    ['a doubly allylic carbon is outside the rules', 'C=CCC=C', 'nbs_light', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('traps', () => {
  test.each([
    ['the unrearranged allylic bromide is a trap', 'C=C1CCCCC1', 'nbs_light', 'C=C1CCCC[C@H]1Br C=C1CCCC[C@@H]1Br'],
    ['ring bromination is a trap for benzylic bromination', 'CCc1ccccc1', 'nbs_light', 'CCc1ccc(Br)cc1'],
  ])('%s (%s)', (_rule, ...[reactant, reagents, expected]) => {
    expect(getTrapAnswers(reactant, reagents)).toContain(toAnswer(expected));
  });
});

describe('limits', () => {
  test.each([
    ['courses disagree on NBS with an alkane', 'C1CCCCC1', 'nbs_light', 'unsupported'],
    [
      'a long chain gives too many isomers to list',
      'CCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCC',
      'br2_light',
      'unsupported',
    ],
  ])('%s', (...[, reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});
