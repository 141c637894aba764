import { expectOutcome, getTrapAnswers, predict, toAnswer } from '../support/predictions';

const checkRow = (_rule: string, ...[reactant, reagents, expected]: string[]) =>
  expectOutcome(reactant, reagents, expected);

describe('hydride reduction', () => {
  test.each([
    [
      'NaBH₄ reduces an aldehyde and spares a nitro group',
      'O=Cc1ccc([N+](=O)[O-])cc1',
      'nabh4',
      'OCc1ccc([N+](=O)[O-])cc1',
    ],
    ['NaBH₄ reduces an aldehyde and spares an acid', 'O=CCCC(=O)O', 'nabh4', 'OCCCC(=O)O'],
    [
      'NaBH₄ reduces both ketones of a diketone',
      'O=C1CCC(=O)CC1',
      'nabh4',
      'O[C@H]1CC[C@@H](O)CC1 O[C@H]1CC[C@H](O)CC1',
    ],
    ['an enol ester never gives a free enol', 'C=COC(C)=O', 'lialh4', 'unsupported'],
    ['NaBH₄ does not reduce an amide', 'CCC(N)=O', 'nabh4', 'no reaction'],
    ['hydride attacks norcamphor from the exo face', 'O=C1C[C@H]2CC[C@@H]1C2', 'nabh4', 'O[C@H]1C[C@H]2CC[C@@H]1C2'],
    [
      'a dimethyl bridge sends hydride to the endo face',
      'C[C@]12CC[C@H](CC1=O)C2(C)C',
      'nabh4',
      'CC1(C)[C@@H]2CC[C@@]1(C)[C@H](O)C2',
    ],
    ['two equally bulky bridges leave the face unsettled', 'O=C1CC2CCC1C=C2', 'nabh4', 'unsupported'],
    ['LiAlH₄ reduces an aldehyde and an ester together', 'COC(=O)c1ccc(C=O)cc1', 'lialh4', 'OCc1ccc(CO)cc1'],
    ['LiAlH₄ opens a cyclic anhydride to the diol', 'O=C1OC(=O)c2ccccc12', 'lialh4', 'OCc1ccccc1CO'],
    ['LiAlH₄ keeps the ring of a lactam', 'CC1(C)CCC(=O)N1', 'lialh4', 'CC1(C)CCCN1'],
    ['LiAlH₄ keeps an α stereocenter', 'C[C@H](N)C(=O)O', 'lialh4', 'C[C@H](N)CO'],
    ['LiAlH₄ reduces a formamide to a methylamine', 'O=CNc1ccccc1', 'lialh4', 'CNc1ccccc1'],
    ['a cyanohydrin reduces to an amino alcohol', 'O=C1CCCCC1', 'hcn lialh4', 'NCC1(O)CCCCC1'],
    ['DIBAL-H keeps the geometry of a C=C', 'C/C=C\\CCC(=O)OC', 'dibal', 'C/C=C\\CCC=O'],
    ['DIBAL-H opens a lactone to the hydroxy aldehyde', 'O=C1CCCO1', 'dibal', 'O=CCCCO'],
    ['DIBAL-H does not choose between a ketone and an ester', 'COC(=O)CCC(C)=O', 'dibal', 'unsupported'],
  ])('%s', checkRow);
});

describe('organometallic reagents', () => {
  test.each([
    ['a formate gives a secondary alcohol', 'CCOC=O', 'phmgbr', 'OC(c1ccccc1)c1ccccc1'],
    ['formaldehyde gives a primary alcohol', 'C=O', 'etmgbr', 'CCCO'],
    ['excess Grignard reagent attacks a ketone and an ester', 'COC(=O)CCC(C)=O', 'memgbr', 'CC(C)(O)CCC(C)(C)O'],
    ['a carboxylic acid quenches a Grignard reagent', 'CCC(=O)O', 'memgbr', 'no reaction'],
    ['an N–H quenches a Grignard reagent', 'Nc1ccc(C=O)cc1', 'phmgbr', 'no reaction'],
    [
      'a tertiary aniline does not quench a Grignard reagent',
      'CN(C)c1ccc(C(C)=O)cc1',
      'memgbr',
      'CN(C)c1ccc(C(C)(C)O)cc1',
    ],
    ['a 1,3-dicarbonyl may quench a Grignard reagent', 'CCOC(=O)CC(C)=O', 'memgbr', 'unsupported'],
    ['a bromo alcohol forms no Grignard reagent', 'OCCCBr', 'mg_ether', 'no reaction'],
    ['magnesium prefers bromine to chlorine', 'Clc1ccc(Br)cc1', 'mg_ether co2', 'O=C(O)c1ccc(Cl)cc1'],
    ['a Grignard carbon loses its configuration', 'CC[C@H](C)Br', 'mg_ether co2', 'CC[C@H](C)C(=O)O CC[C@@H](C)C(=O)O'],
    ['a vinyl Grignard reagent keeps its geometry', 'C/C=C\\Br', 'mg_ether formaldehyde', 'C/C=C\\CO'],
    [
      'an acetal protects a ketone from its own Grignard reagent',
      'CC(=O)c1ccc(Br)cc1',
      'ethylene_glycol_acid mg_ether co2',
      'CC1(c2ccc(C(=O)O)cc2)OCCO1',
    ],
    ['an acetylide is carboxylated', 'CCC#C', 'nanh2 co2', 'CCC#CC(=O)O'],
    ['an acetylide adds to a ketone', 'CC(C)=O', 'sodium_acetylide', 'C#CC(C)(C)O'],
    ['a cuprate adds 1,4 to an ester', 'C/C=C/C(=O)OCC', 'me2culi', 'CCOC(=O)CC(C)C'],
    ['a cuprate takes an acid chloride and spares an ester', 'COC(=O)CCC(=O)Cl', 'me2culi', 'COC(=O)CCC(C)=O'],
    ['a cuprate keeps the geometry of a vinyl halide', 'CC/C=C\\Br', 'me2culi', 'CC/C=C\\C'],
    ['a cuprate does not couple with a tertiary halide', 'CC(C)(C)Br', 'me2culi', 'unsupported'],
  ])('%s', checkRow);
});

describe('additions and condensations', () => {
  test.each([
    ['a protected ketone survives LiAlH₄', 'CCOC(=O)CCC(C)=O', 'ethylene_glycol_acid lialh4 h3o', 'CC(=O)CCCO'],
    [
      'a protected ketone survives a Grignard reagent',
      'COC(=O)CC(C)=O',
      'ethylene_glycol_acid memgbr h3o',
      'CC(=O)CC(C)(C)O',
    ],
    ['an aldehyde is protected ahead of a ketone', 'CC(=O)CCC=O', 'ethylene_glycol_acid', 'CC(=O)CCC1OCCO1'],
    ['an alkene survives acetal formation', 'C=CCCC=O', 'meoh_acid', 'C=CCCC(OC)OC'],
    ['an alkene survives acetal hydrolysis', 'C=CCCC1OCCO1', 'h3o', 'C=CCCC=O'],
    ['an acetonide releases acetone and the diol', 'CC1(C)OCCCO1', 'h3o', 'CC(C)=O OCCCO'],
    ['a Wittig reagent spares an ester', 'COC(=O)CCC(C)=O', 'wittig_methylene', 'C=C(C)CCC(=O)OC'],
    ['a Wittig reagent turns an enone into a diene', 'O=C1C=CCCC1', 'wittig_methylene', 'C=C1C=CCCC1'],
    ['an enamine forms toward an aromatic ring', 'O=C1CCc2ccccc2C1', 'me2nh', 'CN(C)C1=Cc2ccccc2CC1'],
    ['an aldehyde without an α-hydrogen gives no enamine', 'O=Cc1ccccc1', 'me2nh', 'no reaction'],
    ['an amine takes a ketone and spares an ester', 'COC(=O)CCC(C)=O', 'menh2', 'COC(=O)CCC(C)=NC'],
    ['an α-hydroxy ketone gives no simple enamine', 'CC(O)C(=O)c1ccccc1', 'me2nh', 'unsupported'],
    ['a cyanohydrin is not hydrolyzed by base', 'CC(C)(O)C#N', 'naoh_heat', 'unsupported'],
    ['an imine is reduced to the amine', 'O=Cc1ccccc1', 'menh2 nabh4', 'CNCc1ccccc1'],
    ['an amine adds 1,4 to a nitrile', 'C=CC#N', 'me2nh', 'CN(C)CCC#N'],
    ['a cyanohydrin hydrolyzes to the hydroxy acid', 'CC(C)=O', 'hcn h3o_heat', 'CC(C)(O)C(=O)O'],
  ])('%s', checkRow);
});

describe('acyl substitution', () => {
  test.each([
    ['an acid chloride outpaces an alkyl chloride', 'ClCC(=O)Cl', 'me2nh', 'CN(C)C(=O)CCl'],
    ['an acid chloride outpaces conjugate addition', 'C=CC(=O)Cl', 'nh3', 'C=CC(N)=O'],
    ['an acid chloride reacts with an alkoxide', 'CCC(=O)Cl', 'naoet_etoh', 'CCOC(=O)CC'],
    ['an acid chloride and acetate give an anhydride', 'O=C(Cl)c1ccccc1', 'naoac', 'CC(=O)OC(=O)c1ccccc1'],
    ['an acid reaches the amine by way of its chloride', 'O=C(O)C1CCCCC1', 'socl2 me2nh lialh4', 'CN(C)CC1CCCCC1'],
    [
      'a meso anhydride opens to a racemate',
      'O=C1OC(=O)[C@@H]2CCCC[C@H]12',
      'meoh',
      'COC(=O)[C@@H]1CCCC[C@@H]1C(=O)O COC(=O)[C@H]1CCCC[C@H]1C(=O)O',
    ],
    ['a mixed anhydride has no predictable side', 'CCC(=O)OC(C)=O', 'meoh', 'unsupported'],
    ['maleic anhydride hydrolyzes to the cis diacid', 'O=C1C=CC(=O)O1', 'h2o', 'O=C(O)/C=C\\C(=O)O'],
    ['acidic methanol takes a cyclic anhydride to the diester', 'O=C1CCC(=O)O1', 'meoh_acid', 'COC(=O)CCC(=O)OC'],
    ['a hydroxy acid closes a five-membered lactone', 'CC(C)(O)CCC(=O)O', 'h2so4_heat', 'CC1(C)CCC(=O)O1'],
    ['a diacid is esterified twice', 'O=C(O)CCCCC(=O)O', 'etoh_acid', 'CCOC(=O)CCCCC(=O)OCC'],
    ['esterification spares a phenol', 'O=C(O)c1ccccc1O', 'meoh_acid', 'COC(=O)c1ccccc1O'],
    ['esterification spares a ketone', 'CC(=O)CCC(=O)O', 'etoh_acid', 'CCOC(=O)CCC(C)=O'],
    ['a methyl ester is unchanged by acidic methanol', 'CCC(=O)OC', 'meoh_acid', 'no reaction'],
    ['an alkoxide exchanges with an ester that cannot enolize', 'COC(=O)c1ccccc1', 'naoet_etoh', 'CCOC(=O)c1ccccc1'],
    ['saponification leaves an acid group neutral', 'CC(=O)Oc1ccccc1C(=O)O', 'naoh_heat', 'O=C(O)c1ccccc1O'],
    ['saponification cleaves every ester', 'CCCC(=O)OCC(COC(=O)CCC)OC(=O)CCC', 'naoh_heat', 'CCCC(=O)O OCC(O)CO'],
    ['saponification spares a ketone', 'COC(=O)CCCC(=O)c1ccccc1', 'naoh_h2o', 'O=C(O)CCCC(=O)c1ccccc1'],
    ['an anilide hydrolyzes to the aniline', 'CC(=O)Nc1ccc(Br)cc1', 'naoh_heat', 'Nc1ccc(Br)cc1'],
    [
      'an anilide with a nitro group hydrolyzes',
      'CC(=O)Nc1ccc([N+](=O)[O-])cc1',
      'naoh_heat',
      'Nc1ccc([N+](=O)[O-])cc1',
    ],
    ['an alkene survives nitrile hydrolysis', 'C=CCCC#N', 'h3o_heat', 'C=CCCC(=O)O'],
    ['acetylation takes a phenol and spares an acid', 'O=C(O)c1ccccc1O', 'ac2o_pyridine', 'CC(=O)Oc1ccccc1C(=O)O'],
    ['acetylation takes an amine and spares an alcohol', 'NCCCO', 'ac2o_pyridine', 'CC(=O)NCCCO'],
    ['SOCl₂ does not dehydrate a secondary amide', 'CNC(C)=O', 'socl2', 'unsupported'],
  ])('%s', checkRow);
});

describe('misconceptions', () => {
  test.each([
    [24, 'COC(=O)c1ccccc1', 'memgbr', 'CC(=O)c1ccccc1'],
    [24, 'CCOC(=O)C1CCC1', 'etmgbr', 'CCC(=O)C1CCC1'],
    [25, 'O=C1CCCCC1', 'me2nh', 'C[N+](C)=C1CCCCC1'],
    [25, 'CC(C)=O', 'me2nh', 'CC(C)=[N+](C)C'],
    [36, 'CCOC(=O)CC(C)=O', 'nabh4', 'C[C@H](O)CCO C[C@@H](O)CCO'],
    [36, 'COC(=O)c1ccc(C=O)cc1', 'nabh4', 'OCc1ccc(CO)cc1'],
    [37, 'NC(=O)c1ccccc1', 'lialh4', 'OCc1ccccc1'],
    [37, 'CCCC(=O)N(C)C', 'lialh4', 'CCCCO'],
  ])('misconception %i: %s with %s offers its trap', (_number, ...[reactant, reagents, trap]) => {
    expect(getTrapAnswers(reactant, reagents)).toContain(toAnswer(trap));
  });

  test.each([
    [23, 'CC(=O)CCO', 'memgbr', 'acidic proton of the alcohol'],
    [23, 'O=Cc1ccc(O)cc1', 'phmgbr', 'acidic proton of the phenol'],
    [28, 'CC(=O)O', 'menh2', 'forms a salt'],
    [28, 'O=C(O)c1ccccc1', 'nh3', 'forms a salt'],
  ])('misconception %i: %s with %s says why nothing forms', (_number, ...[reactant, reagents, reason]) => {
    expect(predict(reactant, reagents).noReactionReason).toContain(reason);
  });
});

describe('exceptions', () => {
  test.each([
    ['formic acid gives no stable chloride', 'O=CO', 'socl2', 'unsupported'],
    ['a ketone can form the enamine that an aryl aldehyde cannot', 'O=Cc1ccc(C(C)=O)cc1', 'me2nh', 'unsupported'],
    ['an N–H imide is deprotonated as well as hydrolyzed', 'O=C1CCC(=O)N1', 'naoh_heat', 'unsupported'],
    ['a sulfide survives the amination of an α-bromo acid', 'CSCCC(Br)C(=O)O', 'nh3', 'CSCCC(N)C(=O)O'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

test('the shifted alkene of a Wittig trap does not include the product', () => {
  expect(getTrapAnswers('CCCC(C)=O', 'wittig_methylene')).toContain(toAnswer('CCC=C(C)C'));
});
