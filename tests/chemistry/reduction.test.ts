import { expectOutcome, getTrapAnswers, toAnswer } from '../support/predictions';

// The problems and their answers are model-labelled.

describe('H₂ and palladium', () => {
  test.each([
    ['a fused tetrasubstituted alkene gives the cis ring junction', 'C1CCC2=C(C1)CCCC2', 'C1CC[C@H]2CCCC[C@H]2C1'],
    ['syn addition to a Z alkene gives the meso alkane', 'CC/C(C)=C(C)\\CC', 'CC[C@H](C)[C@H](C)CC'],
    ['a conjugated diene is fully reduced', 'C=CC(C)=C', 'CCC(C)C'],
    ['an enyne is fully reduced', 'C=CCC#CC', 'CCCCCC'],
    ['a nitrile survives', 'N#C/C=C/c1ccccc1', 'N#CCCc1ccccc1'],
    ['an aldehyde survives', 'CC(C)=CCCC=O', 'CC(C)CCCC=O'],
    ['a nitro group and a C=C are both reduced', 'C=Cc1ccc(cc1)[N+](=O)[O-]', 'CCc1ccc(N)cc1'],
    ['a nitro group and an aryl ketone are both reduced', 'CC(=O)c1cccc(c1)[N+](=O)[O-]', 'CCc1cccc(N)c1'],
    ['an aryl chloride survives the reduction of an aryl ketone', 'CCC(=O)c1cccc(Cl)c1', 'CCCc1cccc(Cl)c1'],
    ['an azide keeps its configuration', 'CC[C@H](C)N=[N+]=[N-]', 'CC[C@H](C)N'],
    ['an azide in its other resonance form is reduced', 'CCC[N-][N+]#N', 'CCCN'],
    ['a benzyl ether is cleaved', 'CCCCOCc1ccccc1', 'CCCCO Cc1ccccc1'],
    ['benzene does not react', 'c1ccccc1', 'no reaction'],
    ['an ester does not react', 'CCOC(C)=O', 'no reaction'],
    ['a dialkyl ketone depends on the catalyst', 'O=C1CCCCC1', 'unsupported'],
    ['an aryl ketone beside a C=C is outside the rules', 'O=C(/C=C/c1ccccc1)c1ccccc1', 'unsupported'],
  ])('%s', (_rule, reactant, expected) => expectOutcome(reactant, 'h2_pdc', expected));
});

describe('partial reduction of alkynes', () => {
  test.each([
    ['Lindlar’s catalyst reduces each triple bond', 'CC#CCC#CC', 'h2_lindlar', 'C/C=C\\C/C=C\\C'],
    ['Lindlar’s catalyst spares an ester', 'CC#CC(=O)OC', 'h2_lindlar', 'C/C=C\\C(=O)OC'],
    ['Lindlar’s catalyst keeps an existing trans C=C', 'C/C=C/C#CC', 'h2_lindlar', 'C/C=C/C=C\\C'],
    ['Lindlar’s catalyst leaves an alkene alone', 'CCC=C', 'h2_lindlar', 'no reaction'],
    ['sodium keeps an existing cis C=C', 'C/C=C\\CCC#CC', 'na_nh3', 'C/C=C\\CC/C=C/C'],
    ['sodium with a terminal alkyne is outside the rules', 'CCCC#C', 'na_nh3', 'unsupported'],
    ['a cis alkene carries its geometry into a diol', 'CCC#CCC', 'h2_lindlar oso4', 'CC[C@H](O)[C@H](O)CC'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));

  test.each([
    ['CC#CC', 'h2_lindlar', 'C/C=C/C'],
    ['CC#CC', 'na_nh3', 'C/C=C\\C'],
    ['CCC#CC1CCCC1', 'h2_lindlar', 'CC/C=C/C1CCCC1'],
  ])('misconception 38: %s with %s gives the other geometry', (reactant, reagent, trap) => {
    expect(getTrapAnswers(reactant, reagent)).toContain(toAnswer(trap));
  });
});

describe('nitro and carbonyl reductions', () => {
  test.each([
    ['iron reduces both nitro groups', '[O-][N+](=O)c1cccc(c1)[N+](=O)[O-]', 'fe_hcl', 'Nc1cccc(N)c1'],
    ['iron spares an aldehyde', 'O=Cc1cccc(c1)[N+](=O)[O-]', 'fe_hcl', 'O=Cc1cccc(N)c1'],
    ['iron leaves a ketone alone', 'CC(=O)c1ccccc1', 'fe_hcl', 'no reaction'],
    ['Wolff–Kishner reduces both ketones', 'O=C1CCC(=O)CC1', 'wolff_kishner', 'C1CCCCC1'],
    ['Wolff–Kishner spares an acetal', 'O=C1CCC2(CC1)OCCO2', 'wolff_kishner', 'C1CCC2(CC1)OCCO2'],
    ['hot base with an ester is outside the rules', 'CC(=O)CCC(=O)OC', 'wolff_kishner', 'unsupported'],
    ['Clemmensen spares an ester', 'COC(=O)CCC(=O)c1ccccc1', 'clemmensen', 'COC(=O)CCCc1ccccc1'],
    ['acid with an acetal is outside the rules', 'O=C1CCC2(CC1)OCCO2', 'clemmensen', 'unsupported'],
    ['oxidation and deoxygenation remove an OH', 'OC1CCCC1', 'pcc clemmensen', 'C1CCCC1'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));
});

describe('side reactions of a deoxygenation', () => {
  test.each([
    ['zinc also removes an α halogen', 'BrCC(=O)c1ccccc1', 'clemmensen', 'unsupported'],
    ['an α OH is eliminated from the hydrazone', 'CC(=O)CO', 'wolff_kishner', 'unsupported'],
    ['hydrazine closes a ring with a 1,3-diketone', 'CC(=O)CC(C)=O', 'wolff_kishner', 'unsupported'],
    ['a quinone is not deoxygenated', 'O=C1C=CC(=O)C=C1', 'clemmensen', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('alcohols with H₂ and palladium', () => {
  test.each([
    ['an ordinary alcohol is inert', 'OC1CCCCC1', 'h2_pdc', 'no reaction'],
    ['a benzylic alcohol is not inert', 'OCc1ccccc1', 'h2_pdc', 'unsupported'],
    ['a benzylic alcohol survives the faster reduction of a C=C', 'C=CC(O)c1ccccc1', 'h2_pdc', 'CCC(O)c1ccccc1'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});
