import { expectOutcome, getTrapAnswers, predict, predictMatched, toAnswer } from '../support/predictions';

describe('electrophilic substitution', () => {
  test.each([
    ['an amide nitrogen directs para', 'CC(=O)Nc1ccccc1', 'hno3_h2so4', 'CC(=O)Nc1ccc([N+](=O)[O-])cc1'],
    ['CF₃ directs meta', 'FC(F)(F)c1ccccc1', 'hno3_h2so4', 'FC(F)(F)c1cccc([N+](=O)[O-])c1'],
    ['an ammonium group directs meta', 'C[N+](C)(C)c1ccccc1', 'br2_febr3', 'C[N+](C)(C)c1cccc(Br)c1'],
    ['an aldehyde directs meta', 'O=Cc1ccccc1', 'cl2_fecl3', 'O=Cc1cccc(Cl)c1'],
    [
      'an insulated carbonyl directs as an alkyl group',
      'OC(=O)Cc1ccccc1',
      'hno3_h2so4',
      'OC(=O)Cc1ccc([N+](=O)[O-])cc1',
    ],
    ['the position between two methyls is avoided', 'Cc1cccc(C)c1', 'hno3_h2so4', 'Cc1ccc([N+](=O)[O-])c(C)c1'],
    [
      'the smaller of two alkyl groups takes the ortho position',
      'Cc1ccc(C(C)(C)C)cc1',
      'br2_febr3',
      'Cc1ccc(C(C)(C)C)cc1Br',
    ],
    ['alkyl outranks halogen', 'Cc1ccc(Cl)cc1', 'so3_h2so4', 'Cc1ccc(Cl)cc1S(=O)(=O)O'],
    ['OH outranks methoxy', 'COc1ccc(O)cc1', 'br2_febr3', 'COc1ccc(O)c(Br)c1'],
    [
      'two meta directors agree',
      'OC(=O)c1cccc([N+](=O)[O-])c1',
      'hno3_h2so4',
      'OC(=O)c1cc([N+](=O)[O-])cc([N+](=O)[O-])c1',
    ],
    ['two methyls outvote one', 'Cc1ccc(C)c(C)c1', 'br2_febr3', 'Cc1cc(C)c(Br)cc1C'],
    ['a trisubstituted ring follows its OH', 'Oc1ccc(Cl)cc1Cl', 'mecl_alcl3', 'Cc1cc(Cl)cc(Cl)c1O'],
    ['an aniline is halogenated para', 'Nc1ccccc1Br', 'cl2_fecl3', 'Nc1ccc(Cl)cc1Br'],
    ['the amine ring of an anilide reacts', 'O=C(Nc1ccccc1)c1ccccc1', 'br2_febr3', 'O=C(Nc1ccc(Br)cc1)c1ccccc1'],
    [
      'the benzyl ring of a ketone reacts',
      'O=C(Cc1ccccc1)c1ccccc1',
      'hno3_h2so4',
      'O=C(Cc1ccc([N+](=O)[O-])cc1)c1ccccc1',
    ],
    [
      'Friedel–Crafts takes the ring without the nitro group',
      'c1ccccc1Cc1ccc([N+](=O)[O-])cc1',
      'accl_alcl3',
      'CC(=O)c1ccc(Cc2ccc([N+](=O)[O-])cc2)cc1',
    ],
    ['a fused alkyl ring directs para', 'c1ccc2CCCc2c1', 'accl_alcl3', 'CC(=O)c1ccc2CCCc2c1'],
    ['naphthalene is nitrated at the α carbon', 'c1ccc2ccccc2c1', 'hno3_h2so4', 'c1ccc2c([N+](=O)[O-])cccc2c1'],
    ['naphthalene sulfonation depends on temperature', 'c1ccc2ccccc2c1', 'so3_h2so4', 'unsupported'],
    [
      'conflicting meta directors give both isomers',
      'N#Cc1ccc([N+](=O)[O-])cc1',
      'br2_febr3',
      'N#Cc1ccc([N+](=O)[O-])c(Br)c1 N#Cc1ccc([N+](=O)[O-])cc1Br',
    ],
    ['nitration of an aniline has no single product', 'Nc1ccccc1', 'hno3_h2so4', 'unsupported'],
    ['an alkene competes for bromine', 'C=Cc1ccccc1', 'br2_febr3', 'unsupported'],
    ['a methyl does not rescue a deactivated ring', 'Cc1ccc(S(=O)(=O)O)cc1', 'mecl_alcl3', 'no reaction'],
    ['a tertiary aniline binds AlCl₃', 'CN(C)c1ccccc1', 'accl_alcl3', 'no reaction'],
    ['nitration before Friedel–Crafts stops the sequence', 'c1ccccc1', 'hno3_h2so4 mecl_alcl3', 'no reaction'],
    ['bromine water fills the free ortho and para positions', 'Cc1cccc(O)c1', 'br2_h2o', 'Cc1c(Br)cc(Br)c(O)c1Br'],
    [
      'bromine water leaves a blocked para position',
      'Nc1ccc([N+](=O)[O-])cc1',
      'br2_h2o',
      'Nc1c(Br)cc([N+](=O)[O-])cc1Br',
    ],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('five-membered heteroarenes and pyridine', () => {
  test.each([
    ['pyrrole reacts next to nitrogen', 'c1cc[nH]c1', 'hno3_h2so4', 'c1cc([N+](=O)[O-])[nH]c1'],
    ['thiophene is acylated next to sulfur', 'c1ccsc1', 'accl_alcl3', 'CC(=O)c1cccs1'],
    ['pyridine reacts two carbons from nitrogen', 'c1ccncc1', 'br2_febr3', 'Brc1cccnc1'],
    ['a substituted heteroarene is outside the rules', 'Cc1cccs1', 'br2_febr3', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('nucleophilic substitution', () => {
  test.each([
    [
      'an amine replaces an activated chlorine',
      'Clc1ccc([N+](=O)[O-])cc1[N+](=O)[O-]',
      'me2nh',
      'CN(C)c1ccc([N+](=O)[O-])cc1[N+](=O)[O-]',
    ],
    [
      'azide replaces an activated fluorine',
      'Fc1ccc([N+](=O)[O-])cc1',
      'nan3_dmf',
      '[N-]=[N+]=Nc1ccc([N+](=O)[O-])cc1',
    ],
    [
      'only the halogen para to nitro is replaced',
      'Clc1ccc([N+](=O)[O-])cc1Cl',
      'naome_meoh',
      'COc1ccc([N+](=O)[O-])cc1Cl',
    ],
    ['fluorine is replaced ahead of chlorine', 'Fc1cc(Cl)ccc1[N+](=O)[O-]', 'nh3', 'Nc1cc(Cl)ccc1[N+](=O)[O-]'],
    ['a meta nitro group does not activate', 'Brc1cccc([N+](=O)[O-])c1', 'naome_meoh', 'no reaction'],
    ['an unactivated halide does not react', 'Cc1ccc(Cl)cc1', 'naoh_h2o', 'no reaction'],
    ['nitration activates a halobenzene', 'Clc1ccccc1', 'hno3_h2so4 naoet_etoh', 'CCOc1ccc([N+](=O)[O-])cc1'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('diazonium salts', () => {
  test.each([
    ['iodide replaces N₂⁺ without copper', 'Nc1cccc(Cl)c1', 'nano2_hcl nai_acetone', 'Ic1cccc(Cl)c1'],
    ['warm water gives the phenol', 'Nc1cccc([N+](=O)[O-])c1', 'nano2_hcl h3o_heat', 'Oc1cccc([N+](=O)[O-])c1'],
    ['an amine directs and is then removed', 'Nc1ccccc1', 'br2_h2o nano2_hcl h3po2', 'Brc1cc(Br)cc(Br)c1'],
    ['a secondary aniline is not diazotized', 'CNc1ccccc1', 'nano2_hcl', 'unsupported'],
    ['CuBr needs the diazonium salt', 'Nc1ccccc1', 'cubr', 'no reaction'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});

describe('traps', () => {
  test.each([
    [
      'misconception 29: benzene adds bromine as an alkene does',
      'c1ccccc1',
      'br2_febr3',
      'Br[C@H]1C=CC=C[C@H]1Br Br[C@@H]1C=CC=C[C@H]1Br Br[C@H]1C=CC=C[C@@H]1Br',
    ],
    ['misconception 30: a deactivator means meta', 'Clc1ccccc1', 'hno3_h2so4', 'Clc1cccc([N+](=O)[O-])c1'],
    ['misconception 30: a deactivator means meta', 'Fc1ccccc1', 'accl_alcl3', 'CC(=O)c1cccc(F)c1'],
    [
      'misconception 31: everything directs ortho and para',
      'c1ccccc1[N+](=O)[O-]',
      'br2_febr3',
      'Brc1ccc([N+](=O)[O-])cc1',
    ],
    ['misconception 31: everything directs ortho and para', 'N#Cc1ccccc1', 'cl2_fecl3', 'N#Cc1ccc(Cl)cc1'],
    ['misconception 32: the alkyl chain does not rearrange', 'c1ccccc1', 'prcl_alcl3', 'CCCc1ccccc1'],
    ['misconception 32: the alkyl chain does not rearrange', 'COc1ccccc1', 'prcl_alcl3', 'CCCc1ccc(OC)cc1'],
  ])('%s (%s)', (_rule, ...[reactant, reagents, expected]) => {
    expect(getTrapAnswers(reactant, reagents)).toContain(toAnswer(expected));
  });
});

test('misconception 29: a substituted ring adds chlorine as an alkene does', () => {
  const titles = predictMatched('Cc1ccccc1', 'cl2_fecl3').traps.map((trap) => trap.title);
  expect(titles).toContain('Addition, as to an alkene');
});

test.each([
  ['c1ccccc1[N+](=O)[O-]', 'nitro group'],
  ['CC(=O)c1ccccc1', 'carbonyl group'],
])('misconception 33: Friedel–Crafts fails on %s, and the reason names its %s', (reactant, expectedGroup) => {
  expect(predict(reactant, 'accl_alcl3')).toMatchObject({ noReactionReason: expect.stringContaining(expectedGroup) });
});

test('the no-reaction reason for a meta nitro group names its position', () => {
  expect(predict('Clc1cccc([N+](=O)[O-])c1', 'naoh_heat')).toMatchObject({
    noReactionReason: expect.stringContaining('meta'),
  });
});

describe('substitution without the usual catalyst or activator', () => {
  test.each([
    ['a phenol takes one bromine without a catalyst', 'Cc1ccccc1O', 'br2', 'Cc1cc(Br)ccc1O'],
    [
      'an alkene takes bromine ahead of an aryl ether',
      'COc1ccc(C=C)cc1',
      'br2',
      'COc1ccc([C@H](Br)CBr)cc1 COc1ccc([C@@H](Br)CBr)cc1',
    ],
    ['a sulfo group blocks para and comes off', 'Cc1ccccc1', 'so3_h2so4 br2_febr3 h3o_heat', 'Cc1ccccc1Br'],
    ['desulfonation and amide hydrolysis are not ranked', 'CC(=O)Nc1ccc(S(=O)(=O)O)cc1', 'h3o_heat', 'unsupported'],
    ['a benzyne is attacked at both carbons', 'Cc1ccc(Br)cc1', 'nanh2', 'Cc1ccc(N)cc1 Cc1cccc(N)c1'],
    ['a benzyne needs an ortho hydrogen', 'Cc1cccc(C)c1Br', 'nanh2', 'no reaction'],
    ['a ring nitrogen activates an ortho halogen', 'Clc1ccccn1', 'naoet_etoh', 'CCOc1ccccn1'],
    ['a ring nitrogen does not activate a meta halogen', 'Brc1cccnc1', 'naoet_etoh', 'unsupported'],
    ['hexafluorobenzene is not an inert aryl halide', 'Fc1c(F)c(F)c(F)c(F)c1F', 'naome_meoh', 'unsupported'],
    ['water after an acylation is its workup', 'c1ccccc1', 'accl_alcl3 h2o', 'CC(=O)c1ccccc1'],
  ])('%s', (...[, reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});
