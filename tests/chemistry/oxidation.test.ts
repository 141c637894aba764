import { expectOutcome, getTrapAnswers, predict, predictMatched, toAnswer } from '../support/predictions';

// The problems and their answers are model-labelled.

describe('alcohols and aldehydes', () => {
  test.each([
    ['PCC keeps the geometry of an allylic alcohol', 'CC/C=C\\CO', 'pcc', 'CC/C=C\\C=O'],
    ['PCC oxidizes both alcohols of a diol', 'CC(O)CCCCO', 'pcc', 'CC(=O)CCCC=O'],
    ['a dry oxidant spares an aldehyde', 'CC(O)CCCC=O', 'dmp', 'CC(=O)CCCC=O'],
    ['a neighboring stereocenter is retained', 'CC[C@H](C)CO', 'dmp', 'CC[C@H](C)C=O'],
    ['Jones reagent oxidizes an alcohol and an aldehyde', 'CC(O)CCCC=O', 'jones', 'CC(=O)CCCC(O)=O'],
    ['Jones reagent spares a tertiary alcohol', 'CC(C)(O)CCCO', 'jones', 'CC(C)(O)CCC(O)=O'],
    ['Jones reagent spares an alkyne', 'CC#CCCO', 'jones', 'CC#CCC(O)=O'],
    ['a ketone resists chromic acid', 'CCC(C)=O', 'jones', 'no reaction'],
    ['a phenol is outside the rules', 'Oc1ccc(CO)cc1', 'jones', 'unsupported'],
    ['Tollens’ reagent spares an alcohol and a C=C', 'OCC/C=C/CC=O', 'tollens', 'OCC/C=C/CC(O)=O'],
    ['a ketone gives no silver mirror', 'CC(=O)c1ccccc1', 'tollens', 'no reaction'],
    ['a hemiacetal opens and is oxidized', 'OC1CCCCO1', 'tollens', 'OCCCCC(O)=O'],
    ['an α-hydroxy ketone is not called inert', 'CC(=O)CO', 'tollens', 'unsupported'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));

  test.each([
    ['CCCCO', 'CCCC(O)=O'],
    ['OCc1ccccc1', 'OC(=O)c1ccccc1'],
  ])('misconception 34: PCC takes %s to the acid', (reactant, trap) => {
    expect(getTrapAnswers(reactant, 'pcc')).toContain(toAnswer(trap));
  });

  test.each([
    ['CC(C)(C)O', 'jones'],
    ['CCC1(O)CCCC1', 'pcc'],
  ])('misconception 35: the tertiary alcohol %s is oxidized by %s', (reactant, reagent) => {
    expect(predict(reactant, reagent).noReactionReason).toMatch(/tertiary alcohol has no hydrogen/);
  });

  test('the summary of a diol names the product of each kind of alcohol', () => {
    expect(predictMatched('CC(O)CCCCO', 'pcc').explanation.summary).toMatch(/ketone.*aldehyde/);
  });

  test('misconception 35: a tertiary alcohol is oxidized along with a primary one', () => {
    expect(getTrapAnswers('CC(C)(O)CCCO', 'pcc')).toContain(toAnswer('CC(=O)CCC=O'));
  });
});

describe('hot permanganate', () => {
  test.each([
    ['an isopropyl group becomes COOH', 'CC(C)c1cccc(c1)[N+](=O)[O-]', 'OC(=O)c1cccc(c1)[N+](=O)[O-]'],
    ['every side chain is oxidized', 'Cc1ccc(CC)cc1', 'OC(=O)c1ccc(cc1)C(O)=O'],
    ['a fused saturated ring gives two COOH groups', 'C1CCc2ccccc2C1', 'OC(=O)c1ccccc1C(O)=O'],
    ['an alkyl aryl ketone gives the benzoic acid', 'CC(=O)c1ccc(C)cc1', 'OC(=O)c1ccc(cc1)C(O)=O'],
    ['a group further along the chain is lost with it', 'OCCCc1ccccc1', 'OC(=O)c1ccccc1'],
    ['a benzyl alcohol gives the benzoic acid', 'OCc1ccc(Cl)cc1', 'OC(=O)c1ccc(Cl)cc1'],
    ['a vinyl and a methyl group both become COOH', 'C=Cc1ccc(C)cc1', 'OC(=O)c1ccc(cc1)C(O)=O'],
    ['a trisubstituted ring alkene gives a keto acid', 'CC1=CCCCC1', 'CC(=O)CCCCC(O)=O'],
    ['both C=C bonds of a diene are cut', 'C=CCCC=C(C)C', 'OC(=O)CCC(O)=O CC(C)=O'],
    ['a terminal alkyne loses a carbon', 'C#CCCCC', 'CCCCC(O)=O'],
    ['a symmetric ring ketone opens to the diacid', 'O=C1CCCCC1', 'OC(=O)CCCCC(O)=O'],
    ['a ketone that forms from an alcohol survives', 'OC1CCCCC1', 'O=C1CCCCC1'],
    ['a ketone that forms from an alkene survives', 'C=C1CCCCC1', 'O=C1CCCCC1'],
    ['an allyl group is cut down to COOH', 'C=CCc1ccccc1', 'OC(=O)c1ccccc1'],
    ['a vinyl halide is outside the rules', 'ClC1=CCCCC1', 'unsupported'],
    ['benzene does not react', 'c1ccccc1', 'no reaction'],
    ['a carbon between two rings is outside the rules', 'c1ccccc1Cc1ccccc1', 'unsupported'],
    ['an aniline is outside the rules', 'Cc1ccc(N)cc1', 'unsupported'],
  ])('%s', (_rule, reactant, expected) => expectOutcome(reactant, 'kmno4_heat', expected));
});

describe('peroxyacids and dihydroxylation', () => {
  test.each([
    ['a cis alkene gives the meso epoxide', 'C/C=C\\C', 'mcpba', 'C[C@@H]1O[C@@H]1C'],
    ['a C=C outpaces a ketone', 'CC(=O)CCC=C(C)C', 'mcpba', 'CC(=O)CC[C@H]1OC1(C)C CC(=O)CC[C@@H]1OC1(C)C'],
    ['the more substituted C=C is epoxidized', 'CC1=C(C)CC=CC1', 'mcpba', 'C[C@]12CC=CC[C@@]1(C)O2'],
    ['an enone alone is outside the rules', 'O=C1CCCC=C1', 'mcpba', 'unsupported'],
    ['a symmetric ring ketone gives the lactone', 'O=C1CCCCC1', 'mcpba', 'O=C1CCCCCO1'],
    ['aryl migrates before methyl', 'CC(=O)c1ccccc1', 'mcpba', 'CC(=O)Oc1ccccc1'],
    ['tertiary migrates before aryl', 'CC(C)(C)C(=O)c1ccccc1', 'mcpba', 'CC(C)(C)OC(=O)c1ccccc1'],
    ['the migrating carbon is retained', 'CC[C@H](C)C(C)=O', 'mcpba', 'CC[C@H](C)OC(C)=O'],
    ['an aldehyde gives the acid', 'CCCC=O', 'mcpba', 'CCCC(O)=O'],
    ['secondary against aryl is outside the rules', 'CC(C)C(=O)c1ccccc1', 'mcpba', 'unsupported'],
    ['maleic acid gives meso-tartaric acid', 'OC(=O)/C=C\\C(O)=O', 'oso4', 'OC(=O)[C@H](O)[C@H](O)C(O)=O'],
    ['a trans alkene gives the racemic diol', 'C/C=C/C', 'oso4', 'C[C@@H](O)[C@@H](C)O C[C@H](O)[C@H](C)O'],
    ['benzene is not dihydroxylated', 'Cc1ccccc1', 'oso4', 'no reaction'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));
});

describe('cleavage', () => {
  test.each([
    ['ozone cuts both C=C bonds of a conjugated diene', 'C1=CCCC=C1', 'ozone_dms', 'O=CCCC=O O=CC=O'],
    ['ozone opens a fused alkene to a large ring', 'C1CCC2=C(C1)CCCC2', 'ozone_dms', 'O=C1CCCCC(=O)CCCC1'],
    ['ozone spares a benzene ring', 'C/C=C/c1ccccc1', 'ozone_dms', 'O=Cc1ccccc1 CC=O'],
    ['ozone keeps an allylic stereocenter', 'C[C@H]1CCC=C1', 'ozone_dms', 'C[C@@H](CCC=O)C=O'],
    ['ozone takes an alkyne to acids', 'CCCC#CCC', 'ozone_dms', 'CCCC(O)=O CCC(O)=O'],
    ['dihydroxylation and periodate equal ozonolysis', 'CC1=CCCC1', 'oso4 naio4', 'CC(=O)CCCC=O'],
    ['periodate spares a distant alcohol', 'OCCCC(O)CO', 'naio4', 'OCCCC=O C=O'],
    ['periodate does not cleave a 1,3-diol', 'OCCCO', 'naio4', 'no reaction'],
    ['a 1,2,3-triol is outside the rules', 'OCC(O)CO', 'naio4', 'unsupported'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));
});

describe('aldoses and quinones', () => {
  test.each([
    [
      'bromine water oxidizes only the aldehyde of a deoxy sugar',
      'O=CC[C@H](O)[C@H](O)CO',
      'br2_h2o',
      'O=C(O)C[C@H](O)[C@H](O)CO',
    ],
    ['the hemiacetal of a ketose is not oxidized as an aldose', 'OCC1(O)OCC(O)C(O)C1O', 'br2_h2o', 'unsupported'],
    ['a phenol with a blocked para position gives no quinone', 'Cc1ccc(O)cc1', 'jones', 'unsupported'],
    ['a quinone is reduced to the aromatic diol', 'O=C1C=CC(=O)C=C1', 'lialh4', 'Oc1ccc(O)cc1'],
    ['a fused quinone is outside the rules', 'O=C1C=CC(=O)c2ccccc12', 'nabh4', 'unsupported'],
    ['PCC spares a tertiary amine', 'CN1CCC(O)CC1', 'pcc', 'CN1CCC(=O)CC1'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('exceptions among the inert groups', () => {
  test.each([
    ['formic acid reduces Tollens’ reagent', 'O=CO', 'tollens', 'unsupported'],
    ['hot permanganate splits oxalic acid', 'O=C(O)C(=O)O', 'kmno4_heat', 'unsupported'],
    ['an ordinary acid is not oxidized', 'CCC(=O)O', 'jones', 'no reaction'],
    ['a tertiary benzylic alcohol is not oxidized', 'CC(C)(O)c1ccccc1', 'jones', 'no reaction'],
    ['chromic acid may oxidize a side chain', 'Cc1ccccc1', 'jones', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});
