import { expectOutcome, getTrapAnswers, toAnswer } from '../support/predictions';

describe('opening in acid', () => {
  test.each([
    ['a benzylic carbon is attacked with inversion', 'c1ccccc1[C@H]1CO1', 'meoh_acid', 'c1ccccc1[C@H](CO)OC'],
    ['a primary carbon beats a secondary one', 'CCC1CO1', 'hbr', 'CCC(O)CBr'],
    ['a cis epoxide gives the racemic diol', 'C[C@H]1O[C@H]1C', 'h3o', 'C[C@@H](O)[C@@H](C)O C[C@H](O)[C@H](C)O'],
    ['a trans epoxide gives the meso diol', 'C[C@H]1O[C@@H]1C', 'h3o', 'C[C@@H](O)[C@H](C)O'],
    ['a fused epoxide without wedges opens trans', 'C1CCC2OC2C1', 'h3o', 'O[C@@H]1CCCC[C@H]1O O[C@H]1CCCC[C@@H]1O'],
    ['the epoxide reacts ahead of an alkene', 'C=CCCC1(C)CO1', 'meoh_acid', 'C=CCCC(C)(OC)CO'],
    ['the epoxide reacts ahead of an ether', 'COCC1CO1', 'hbr', 'COCC(O)CBr'],
    ['the conformation of a substituted ring is outside the rules', 'CC(C)(C)C1CCC2OC2C1', 'h3o', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('opening by a nucleophile', () => {
  test.each([
    ['an amine takes the less hindered carbon', 'c1ccccc1C1CO1', 'nh3', 'NCC(O)c1ccccc1'],
    ['the spared stereocenter is retained', 'C[C@H]1CO1', 'nacn_dmso', 'C[C@H](O)CC#N'],
    ['a Grignard reagent takes the less hindered carbon', 'CC1OC1(C)C', 'phmgbr', 'CC(c1ccccc1)C(C)(C)O'],
    ['a cuprate opens the ring', 'CCC1CO1', 'me2culi', 'CCC(O)CC'],
    ['hydride gives the more substituted alcohol', 'CC12CCCCC1O2', 'lialh4', 'CC1(O)CCCCC1'],
    ['LiAlH₄ reduces a ketone as well', 'O=CCCC1(C)CO1', 'lialh4', 'OCCCC(C)(C)O'],
    ['two secondary carbons give a mixture', 'CCC1OC1C', 'naome_meoh', 'CCC(O)C(C)OC CCC(OC)C(C)O'],
    ['an OH quenches a Grignard reagent', 'OCC1CO1', 'memgbr', 'unsupported'],
    ['two tertiary carbons block SN2', 'CC1(C)OC1(C)C', 'nan3_dmf', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('ethylene oxide', () => {
  test.each([
    ['a Grignard reagent gains two carbons', 'CCCBr', 'mg_ether ethylene_oxide', 'CCCCCO'],
    ['an alkoxide gives a hydroxy ether', 'CCCO', 'nah ethylene_oxide', 'CCCOCCO'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('traps', () => {
  test.each([
    ['misconception 7: the base rule is applied in acid', 'CC1(C)CO1', 'meoh_acid', 'COCC(C)(C)O'],
    ['misconception 7: the acid rule is applied in base', 'C1OC12CCCC2', 'naoet_etoh', 'CCOC1(CO)CCCC1'],
    ['frontside attack gives the cis diol', 'C1C[C@H]2O[C@H]2C1', 'naoh_h2o', 'O[C@H]1CCC[C@H]1O'],
  ])('%s (%s)', (_rule, ...[reactant, reagents, expected]) => {
    expect(getTrapAnswers(reactant, reagents)).toContain(toAnswer(expected));
  });
});

describe('locked chairs and larger rings', () => {
  test.each([
    [
      'a locked cyclohexene oxide opens diaxially in acid',
      'CC(C)(C)[C@H]1CC[C@@H]2O[C@@H]2C1',
      'h3o',
      'CC(C)(C)[C@H]1CC[C@@H](O)[C@H](O)C1',
    ],
    [
      'a locked cyclohexene oxide opens diaxially in base',
      'CC(C)(C)[C@H]1CC[C@H]2O[C@H]2C1',
      'naome_meoh',
      'CO[C@@H]1C[C@@H](C(C)(C)C)CC[C@H]1O',
    ],
    ['an oxetane is not an inert ether', 'C1COC1', 'naoh_heat', 'unsupported'],
  ])('%s', (...[, reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('oxetane opening', () => {
  test.each([
    ['a Grignard reagent gains three carbons', 'C1COC1', 'memgbr', 'CCCCO'],
    ['the spared stereocenter is retained', 'C[C@H]1CCO1', 'memgbr', 'CCC[C@H](C)O'],
    ['two equivalent CH₂ groups give a racemate', 'CC1COC1', 'memgbr', 'CC[C@H](C)CO CC[C@@H](C)CO'],
    ['a quaternary neighbor is outside the rules', 'CC1(C)COC1', 'memgbr', 'unsupported'],
    ['an OH quenches the Grignard reagent', 'OCC1COC1', 'memgbr', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});
