import { expectOutcome, getTrapAnswers, predictMatched, toAnswer } from '../support/predictions';

// The expected products are model-labelled.

describe('acid addition to an alkene', () => {
  test.each([
    ['a methyl shift follows protonation', 'C=CC(C)(C)C', 'h3o', 'CC(C)C(C)(C)O'],
    [
      'a ring expansion is followed by a methyl shift',
      'C=C(C)C1CCC1',
      'hbr',
      'C[C@H]1CCC[C@]1(C)Br C[C@H]1CCC[C@@]1(C)Br C[C@@H]1CCC[C@]1(C)Br C[C@@H]1CCC[C@@]1(C)Br',
    ],
    ['excess acid needs no ranking of two similar C=C bonds', 'C=C(C)CCC=C(C)C', 'hbr_excess', 'CC(C)(Br)CCCC(C)(C)Br'],
    ['a secondary allylic alcohol ionizes, which is outside the rules', 'C=CC(C)O', 'h3o', 'unsupported'],
    ['water on a vinyl halide is outside the rules', 'C=C(C)Cl', 'h3o', 'unsupported'],
    ['a para OH cannot reach the cation', 'C=C(C)c1ccc(O)cc1', 'hcl', 'CC(C)(Cl)c1ccc(O)cc1'],
    ['a hydride shift reaches a benzylic cation', 'C=CCc1ccccc1', 'hcl', 'CC[C@H](Cl)c1ccccc1 CC[C@@H](Cl)c1ccccc1'],
    ['equal cations give a mixture', 'C/C=C/CC', 'hcl', 'CCC(Cl)CC CCC[C@H](C)Cl CCC[C@@H](C)Cl'],
    [
      'a free cation adds syn and anti',
      'CC1=C(C)CCCC1',
      'hcl',
      'C[C@H]1CCCC[C@]1(C)Cl C[C@H]1CCCC[C@@]1(C)Cl C[C@@H]1CCCC[C@]1(C)Cl C[C@@H]1CCCC[C@@]1(C)Cl',
    ],
    ['the C=C with the better cation reacts', 'C=CCCC(=C)C', 'hcl', 'C=CCCC(C)(C)Cl'],
    ['excess acid adds to every C=C', 'C=C(C)CCC(=C)C', 'hbr_excess', 'CC(C)(Br)CCC(C)(C)Br'],
    ['a C=C reacts ahead of a triple bond', 'C#CCCC(=C)C', 'hbr', 'C#CCCC(C)(C)Br'],
    ['a C=C reacts ahead of an aryl ether', 'C=C(C)c1ccc(OC)cc1', 'hbr', 'COc1ccc(cc1)C(C)(C)Br'],
    ['a vinyl halide gives the geminal dihalide', 'C=C(C)Cl', 'hbr', 'CC(C)(Cl)Br'],
    ['a CF₃ group repels the charge', 'C=CC(F)(F)F', 'hcl', 'ClCCC(F)(F)F'],
    ['a tethered OH captures the cation', 'CC(C)=CCCCO', 'h3o', 'CC1(C)CCCCO1'],
    ['a distant OH leaves the cation to water', 'C=C(C)CCCCCCO', 'h3o', 'CC(C)(O)CCCCCCO'],
    ['an enol ether adds an alcohol next to its oxygen', 'C1=COCCC1', 'meoh_acid', 'CO[C@H]1CCCCO1 CO[C@@H]1CCCCO1'],
    ['an enol ether hydrolyzes', 'CCOC(=C)c1ccccc1', 'h3o', 'CC(=O)c1ccccc1'],
    ['a C=C survives acetal hydrolysis', 'C=CCCC(OC)OC', 'h3o', 'C=CCCC=O'],
    ['a C=C survives esterification', 'C=CCCCCCC(=O)O', 'meoh_acid', 'C=CCCCCCC(=O)OC'],
    ['a bridged cation is outside the rules', 'C1=C[C@H]2CC[C@@H]1C2', 'hbr', 'unsupported'],
    [
      'a tie between two different benzylic cations is outside the rules',
      'Cc1ccc(cc1)/C=C/c1ccccc1',
      'hbr',
      'unsupported',
    ],
    ['an alkane does not react', 'C1CCCCC1', 'hbr', 'no reaction'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('addition without a free cation', () => {
  test.each([
    [
      'a cis alkene gives the racemic dibromide',
      'CC/C=C\\CC',
      'br2',
      'CC[C@@H](Br)[C@H](Br)CC CC[C@H](Br)[C@@H](Br)CC',
    ],
    ['a halonium ion does not rearrange', 'C=CC(C)(C)C', 'br2', 'CC(C)(C)[C@H](Br)CBr CC(C)(C)[C@@H](Br)CBr'],
    [
      'bromine takes the more electron-rich C=C',
      'C=CCC=C(C)C',
      'br2',
      'C=CC[C@H](Br)C(C)(C)Br C=CC[C@@H](Br)C(C)(C)Br',
    ],
    ['fumaric acid gives the meso dibromide', 'OC(=O)/C=C/C(=O)O', 'br2', 'OC(=O)[C@H](Br)[C@H](Br)C(=O)O'],
    ['a tethered OH opens the bromonium ion', 'C=CCCCO', 'br2', 'BrC[C@H]1CCCO1 BrC[C@@H]1CCCO1'],
    [
      'an OH on the ring of the cation closes no bridge',
      'C=C1CCC(O)CC1',
      'br2',
      'O[C@H]1CC[C@@](Br)(CBr)CC1 O[C@H]1CC[C@](Br)(CBr)CC1',
    ],
    ['a lactone may close, which is outside the rules', 'C=CCCC(=O)O', 'br2', 'unsupported'],
    ['benzene does not add bromine', 'c1ccccc1', 'br2', 'no reaction'],
    ['water opens a chloronium ion at the tertiary carbon', 'C=C1CCCC1', 'cl2_h2o', 'OC1(CCl)CCCC1'],
    ['a tethered OH opens the mercurinium ion', 'C=C(C)CCCO', 'oxymercuration', 'CC1(C)CCCO1'],
    [
      'demercuration scrambles its stereocenter',
      'CC1=C(C)CCC1',
      'oxymercuration',
      'C[C@H]1CCC[C@]1(C)O C[C@H]1CCC[C@@]1(C)O C[C@@H]1CCC[C@]1(C)O C[C@@H]1CCC[C@@]1(C)O',
    ],
    [
      'hydroboration keeps the methyl groups of a ring alkene cis',
      'CC1=C(C)CCC1',
      'hydroboration',
      'C[C@@H]1CCC[C@@]1(C)O C[C@H]1CCC[C@]1(C)O',
    ],
    ['a bulky borane takes the less crowded C=C', 'C=CCCC=C(C)C', 'sia2bh', 'OCCCCC=C(C)C'],
    ['an aromatic ring is no branch to a bulky borane', 'C/C=C/c1ccccc1', 'sia2bh', 'unsupported'],
    ['hydroboration spares an ester', 'C=CCCC(=O)OC', 'hydroboration', 'OCCCCC(=O)OC'],
    ['borane would reduce a ketone', 'C=CCCC(C)=O', 'hydroboration', 'unsupported'],
    ['a radical does not rearrange', 'C=CC1CCCC1', 'hbr_peroxide', 'BrCCC1CCCC1'],
    ['Br• leaves the benzylic radical', 'C/C=C/c1ccccc1', 'hbr_peroxide', 'C[C@H](Br)Cc1ccccc1 C[C@@H](Br)Cc1ccccc1'],
    ['an exocyclic C=C gives a spiro cyclopropane', 'C=C1CCCCC1', 'simmons_smith', 'C1CCC2(CC1)CC2'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));

  test('hydroboration of α-pinene avoids the dimethyl bridge and gives isopinocampheol', () => {
    expectOutcome('CC1=CC[C@@H]2C[C@H]1C2(C)C', 'hydroboration', 'C[C@H]1[C@H](O)C[C@@H]2C[C@H]1C2(C)C');
  });
});

describe('addition to an alkyne', () => {
  test.each([
    ['HX stops at the Markovnikov vinyl halide', 'C#CC(C)(C)C', 'hcl', 'C=C(Cl)C(C)(C)C'],
    ['acetylene gives the geminal dibromide', 'C#C', 'hbr_excess', 'CC(Br)Br'],
    ['two different acids add to the same carbon', 'C#CC', 'hcl hbr', 'CC(C)(Cl)Br'],
    ['bromine adds anti', 'CCC#CCC', 'br2', 'CC/C(Br)=C(\\Br)CC'],
    ['a second halogen gives the tetrahalide', 'CC#CC', 'br2 br2', 'CC(Br)(Br)C(C)(Br)Br'],
    ['acetylene hydrates to acetaldehyde', 'C#C', 'hgso4_h2so4', 'CC=O'],
    ['an unsymmetrical alkyne gives both ketones', 'CC#CCCC', 'hgso4_h2so4', 'CCCCC(C)=O CCCC(=O)CC'],
    ['hydration spares an alcohol', 'C#CC1(O)CCCCC1', 'hgso4_h2so4', 'CC(=O)C1(O)CCCCC1'],
    ['a bulky borane avoids a branch', 'CC#CC(C)(C)C', 'sia2bh', 'CC(=O)CC(C)(C)C'],
    ['a conjugated enyne is outside the rules', 'C#CC=C', 'hbr', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('conjugated dienes', () => {
  test.each([
    ['a symmetric allylic cation gives one adduct', 'C1=CCC=C1', 'hcl', 'Cl[C@H]1C=CCC1 Cl[C@@H]1C=CCC1'],
    [
      'conjugation keeps the 1,2-adduct when warm',
      'C=C/C=C/c1ccccc1',
      'hbr_warm',
      'C[C@H](Br)/C=C/c1ccccc1 C[C@@H](Br)/C=C/c1ccccc1',
    ],
    ['an isolated diene reacts as one alkene', 'C=CCC=C', 'hcl', 'C=CC[C@H](C)Cl C=CC[C@@H](C)Cl'],
    ['a triene is outside the rules', 'C=C/C=C/C=C', 'hbr', 'unsupported'],
    [
      'two outward groups end up cis',
      'C/C=C/C=C/C',
      'maleic_anhydride',
      'C[C@@H]1C=C[C@H](C)[C@@H]2C(=O)OC(=O)[C@H]12',
    ],
    ['a 2-methoxy group directs para', 'C=CC(=C)OC', 'acrolein', 'COC1=CC[C@H](C=O)CC1 COC1=CC[C@@H](C=O)CC1'],
    [
      'a cis dienophile gives the meso adduct',
      'COC(=O)/C=C\\C(=O)OC',
      'butadiene',
      'COC(=O)[C@@H]1CC=CC[C@@H]1C(=O)OC',
    ],
    ['benzoquinone gives a cis ring fusion', 'O=C1C=CC(=O)C=C1', 'butadiene', 'O=C1C=CC(=O)[C@@H]2CC=CC[C@H]12'],
    ['an alkyne leaves a second C=C', 'COC(=O)C#CC(=O)OC', 'butadiene', 'COC(=O)C1=C(C(=O)OC)CC=CC1'],
    ['a diene locked s-trans does not react', 'C=C1C=CCCC1', 'maleic_anhydride', 'no reaction'],
    ['an isolated diene is no Diels–Alder diene', 'C1=CCC=CC1', 'acrolein', 'no reaction'],
    ['an unactivated dienophile is outside the rules', 'C1=CCCCC1', 'butadiene', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('traps', () => {
  test.each([
    [15, 'C=CC', 'hbr_peroxide', 'CC(C)Br'],
    [15, 'C=C1CCCC1', 'hbr_peroxide', 'CC1(Br)CCCC1'],
    [16, 'C/C=C/c1ccccc1', 'hbr', 'C[C@H](Br)Cc1ccccc1 C[C@@H](Br)Cc1ccccc1'],
    [16, 'C1=Cc2ccccc2C1', 'hcl', 'ClC1Cc2ccccc2C1'],
    [17, 'C=CC(C)C', 'h3o', 'CC(C)[C@H](C)O CC(C)[C@@H](C)O'],
    [17, 'C=CC1CCCCC1', 'h3o', 'C[C@H](O)C1CCCCC1 C[C@@H](O)C1CCCCC1'],
    [18, 'C=CC(C)C', 'oxymercuration', 'CCC(C)(C)O'],
    [18, 'C=CC(C)(C)C', 'oxymercuration', 'CC(C)C(C)(C)O'],
    [19, 'CC1=CCCCC1', 'hydroboration', 'C[C@H]1CCCC[C@H]1O C[C@@H]1CCCC[C@@H]1O'],
    [19, 'CCC1=CCCC1', 'hydroboration', 'CC[C@H]1CCC[C@H]1O CC[C@@H]1CCC[C@@H]1O'],
    [20, 'C1=CCCCC1', 'br2', 'Br[C@@H]1CCCC[C@@H]1Br'],
    [20, 'C1=CCCCCC1', 'cl2', 'Cl[C@@H]1CCCCC[C@@H]1Cl'],
    [21, 'C=CC', 'br2_h2o', 'C[C@H](Br)CBr C[C@@H](Br)CBr'],
    [21, 'C=C(C)C', 'cl2_h2o', 'CC(C)(Cl)CCl'],
    [22, 'C#CC', 'hgso4_h2so4', 'C=C(C)O'],
    [22, 'C#CCC', 'sia2bh', 'CCC=CO'],
  ])('misconception %i: %s with %s offers its wrong answer', (_number, ...[reactant, reagents, expected]) => {
    expect(getTrapAnswers(reactant, reagents)).toContain(toAnswer(expected));
  });

  test('the Markovnikov trap of a radical addition wins with HBr alone', () => {
    expect(predictMatched('C=CC', 'hbr_peroxide').traps[0].alternativeReagentId).toBe('hbr');
  });

  test('a shielded C=C is never said to react on both faces', () => {
    const { factors } = predictMatched('C1=C[C@H]2CC[C@@H]1C2', 'hydroboration').explanation;
    expect(factors.map(({ conclusion }) => conclusion)).not.toContain('Both');
  });

  test('the trap of a meso adduct holds both enantiomers', () => {
    expect(getTrapAnswers('C/C=C/C', 'br2')).toContain(toAnswer('C[C@@H](Br)[C@@H](C)Br C[C@H](Br)[C@H](C)Br'));
  });
});

describe('locked chairs and competing groups', () => {
  test.each([
    [
      'bromine adds diaxially to a locked cyclohexene',
      'CC(C)(C)[C@H]1CC=CCC1',
      'br2',
      'CC(C)(C)[C@@H]1CC[C@H](Br)[C@@H](Br)C1',
    ],
    [
      'cholesterol gives the 5α,6β-dibromide',
      'CC(C)CCC[C@@H](C)[C@H]1CC[C@H]2[C@@H]3CC=C4C[C@@H](O)CC[C@]4(C)[C@H]3CC[C@]12C',
      'br2',
      'CC(C)CCC[C@@H](C)[C@H]1CC[C@H]2[C@@H]3C[C@@H](Br)[C@@]4(Br)C[C@@H](O)CC[C@]4(C)[C@H]3CC[C@]12C',
    ],
    ['a C=C that gives a tertiary cation outpaces a primary OH', 'CC(C)=CCCCCCO', 'hbr', 'CC(C)(Br)CCCCCCO'],
    ['a terminal C=C and a primary OH are not ranked', 'C=CCCCCCCO', 'hbr', 'unsupported'],
    ['a β,γ-unsaturated ketone is not hydrated', 'O=C1CC=CCC1', 'h3o', 'unsupported'],
    ['a conjugated terminal alkyne gives the enone', 'C#CC1=CCCCC1', 'hgso4_h2so4', 'CC(=O)C1=CCCCC1'],
    ['a tertiary halide is not inert in bromine water', 'CC(C)(C)Cl', 'br2_h2o', 'unsupported'],
  ])('%s', (...[, reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});
