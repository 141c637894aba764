import { expectOutcome, getTrapAnswers, toAnswer } from '../support/predictions';

describe('deprotonation', () => {
  test.each([
    ['NaH removes the proton of a tertiary alcohol', 'CC(C)(C)O', 'nah', 'CC(C)(C)[O-]'],
    ['an alcohol is more acidic than a terminal alkyne', 'C#CCO', 'nanh2', 'C#CC[O-]'],
    ['a phenol is more acidic than an alcohol', 'OCCc1ccc(O)cc1', 'nah', 'OCCc1ccc([O-])cc1'],
    ['excess hydroxide takes both an acid and a phenol', 'OC(=O)c1ccccc1O', 'naoh_h2o', '[O-]C(=O)c1ccccc1[O-]'],
    ['an acid is deprotonated before a ketone condenses', 'CC(=O)CCC(=O)O', 'naoh_h2o', 'CC(=O)CCC(=O)[O-]'],
    ['hydroxide is too weak for a terminal alkyne', 'CCCC#C', 'naoh_h2o', 'no reaction'],
    ['an internal alkyne has no acidic proton', 'CC#CCC', 'nanh2', 'no reaction'],
    ['two different alcohols are a tie', 'CC(O)CCO', 'nah', 'unsupported'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));
});

describe('protonation', () => {
  test.each([
    ['water turns an aryl Grignard reagent into the arene', 'Brc1ccccc1', 'mg_ether h2o', 'c1ccccc1'],
    ['an alcohol protonates an acetylide', 'CCC#C', 'nanh2 etoh', 'CCC#C'],
    ['the workup of an acetylide does not hydrate the alkyne', 'CCC#C', 'nanh2 h3o', 'CCC#C'],
    ['an alcohol is too weak an acid for a carboxylate', 'CCC(=O)[O-]', 'meoh', 'no reaction'],
    ['an enolate drawn with its charge on oxygen gives the ketone', '[O-]C1=CCCCC1', 'h2o', 'O=C1CCCCC1'],
    ['the workup of a saponification gives the acid', 'COC(=O)c1ccccc1', 'naoh_heat h3o', 'OC(=O)c1ccccc1'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));
});

describe('alkylation', () => {
  test.each([
    ['a hindered alkoxide still attacks methyl iodide', 'CC(C)(C)O', 'nah mei', 'COC(C)(C)C'],
    ['ring stereocenters are retained', 'C[C@H]1CCCC[C@H]1O', 'nah mei', 'C[C@H]1CCCC[C@H]1OC'],
    ['a phenoxide is alkylated on oxygen', 'Oc1ccc(C=O)cc1', 'naoh_h2o bnbr', 'O=Cc1ccc(OCc2ccccc2)cc1'],
    ['a thiol is alkylated ahead of an alcohol', 'OCCS', 'nah etbr', 'CCSCCO'],
    ['an alkoxide outpaces an amine', 'CN(C)CCO', 'nah mei', 'COCCN(C)C'],
    ['one equivalent alkylates acetylene once', 'C#C', 'nanh2 etbr', 'CCC#C'],
    ['a tertiary amine gives the quaternary salt', 'CN1CCCC1', 'bnbr', 'C[N+]1(Cc2ccccc2)CCCC1'],
    ['a neutral alcohol needs a base first', 'CCCO', 'mei', 'no reaction'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));

  test('inversion of the alcohol carbon is a trap', () => {
    expect(getTrapAnswers('CC[C@H](C)O', 'nah mei')).toContain(toAnswer('CC[C@@H](C)OC'));
  });
});
