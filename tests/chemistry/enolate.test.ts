import { expectOutcome, getTrapAnswers, predictMatched, toAnswer } from '../support/predictions';

describe('enolate alkylation', () => {
  test.each([
    ['LDA takes the methyl side of a methyl ketone', 'CCCC(C)=O', 'lda etbr', 'CCCC(=O)CCC'],
    ['NaH gives the more substituted enolate', 'CC1CCCCC1=O', 'nah mei', 'CC1(C)CCCCC1=O'],
    ['an enone is alkylated on its saturated side', 'O=C1C=CCCC1', 'lda mei', 'C[C@H]1CCC=CC1=O C[C@@H]1CCC=CC1=O'],
    [
      'a ketone is more acidic than an ester',
      'COC(=O)CCC(=O)C(C)(C)C',
      'lda mei',
      'COC(=O)C[C@H](C)C(=O)C(C)(C)C COC(=O)C[C@@H](C)C(=O)C(C)(C)C',
    ],
    ['a benzylic nitrile is alkylated', 'N#CCc1ccccc1', 'lda mei', 'C[C@H](C#N)c1ccccc1 C[C@@H](C#N)c1ccccc1'],
    ['a tertiary amide is alkylated', 'CC(=O)N(C)C', 'lda etbr', 'CCCC(=O)N(C)C'],
    ['an enone with NaH may give an extended enolate', 'CC1=CC(=O)CCC1', 'nah mei', 'unsupported'],
    ['a diketone with NaH may cyclize', 'CC(=O)CCCCC(C)=O', 'nah mei', 'unsupported'],
    ['two CH₂ sides are a tie', 'CCC(=O)CCC', 'lda', 'unsupported'],
    ['a ketone without an α-hydrogen gives no enolate', 'O=C(c1ccccc1)c1ccccc1', 'lda', 'no reaction'],
    ['the malonic ester synthesis gives an acid', 'CCOC(=O)CC(=O)OCC', 'naoet_etoh etbr h3o_heat', 'CCCC(=O)O'],
    [
      'the acetoacetic ester synthesis gives a methyl ketone',
      'CCOC(=O)CC(C)=O',
      'naoet_etoh bnbr h3o_heat',
      'CC(=O)CCc1ccccc1',
    ],
    ['a cyano ester is doubly activated', 'CCOC(=O)CC#N', 'naoet_etoh mei', 'CCOC(=O)[C@H](C)C#N CCOC(=O)[C@@H](C)C#N'],
    ['a tethered halide closes a ring', 'CCOC(=O)C(CCCCBr)C(C)=O', 'naoet_etoh h3o_heat', 'CC(=O)C1CCCC1'],
    ['an enamine is alkylated and hydrolyzed', 'O=C1CCCC1', 'me2nh mei h3o', 'C[C@H]1CCCC1=O C[C@@H]1CCCC1=O CNC'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));

  test.each([
    ['CC1CCCCC1=O', 'CC1(C)CCCCC1=O'],
    ['CC(C)C(C)=O', 'CC(=O)C(C)(C)C'],
  ])('misconception 26: the substituted enolate of %s is a trap', (reactant, trap) => {
    expect(getTrapAnswers(reactant, 'lda mei')).toContain(toAnswer(trap));
  });
});

describe('aldol reactions', () => {
  test.each([
    ['acetone adds to itself', 'CC(C)=O', 'naoh_h2o', 'CC(=O)CC(C)(C)O'],
    ['cyclohexanone condenses with heat', 'O=C1CCCCC1', 'naoh_heat', 'O=C1CCCCC1=C1CCCCC1'],
    [
      'the larger β group ends up trans to the carbonyl',
      'CC(=O)c1ccccc1',
      'naoet_etoh_heat',
      'C/C(=C\\C(=O)c1ccccc1)c1ccccc1',
    ],
    [
      'an aldol without an α-hydrogen cannot dehydrate',
      'O=CC1CCCC1',
      'naoh_heat',
      'O=CC1(CCCC1)[C@H](O)C1CCCC1 O=CC1(CCCC1)[C@@H](O)C1CCCC1',
    ],
    ['an aldehyde without an α-hydrogen gives no aldol', 'CC(C)(C)C=O', 'naoh_h2o', 'no reaction'],
    ['two enolizable sides give a mixture', 'CCC(C)=O', 'naoh_h2o', 'unsupported'],
    ['a dialdehyde closes a five-membered ring', 'O=CCCCCC=O', 'naoh_heat', 'O=CC1=CCCC1'],
    ['a five-membered ring beats a seven-membered one', 'CC(=O)CCCCC(C)=O', 'koh_etoh_heat', 'CC(=O)C1=C(C)CCC1'],
    ['the more substituted enone wins between equal rings', 'CCC(=O)CCC(C)=O', 'naoh_heat', 'CC1=C(C)C(=O)CC1'],
    ['ozonolysis and an aldol contract a ring', 'CC1=CCCCC1', 'ozone_dms naoh_heat', 'CC(=O)C1=CCCC1'],
    ['an aldol is dehydrated in a later step', 'CC=O', 'naoh_h2o h3o_heat', 'C/C=C/C=O'],
    ['sulfuric acid dehydrates an aldol toward the carbonyl', 'CC(=O)CC(O)C(C)C', 'h2so4_heat', 'CC(=O)/C=C/C(C)C'],
    ['benzaldehyde condenses at a methyl group', 'CCC(C)=O', 'benzaldehyde_naoh', 'CCC(=O)/C=C/c1ccccc1'],
    [
      'benzaldehyde condenses with a malonate',
      'CCOC(=O)CC(=O)OCC',
      'benzaldehyde_naoh',
      'CCOC(=O)C(=Cc1ccccc1)C(=O)OCC',
    ],
    ['a nitrile is smaller than an ester', 'CCOC(=O)CC#N', 'benzaldehyde_naoh', 'CCOC(=O)/C(C#N)=C/c1ccccc1'],
    ['an ester enolate adds to acetone', 'CCOC(C)=O', 'lda acetone', 'CCOC(=O)CC(C)(C)O'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));

  test.each([
    ['CCC=O', 'CC[C@H](O)CCC=O CC[C@@H](O)CCC=O'],
    ['CC(C)(C)C(=O)CC', 'CC[C@](O)(CCC(=O)C(C)(C)C)C(C)(C)C CC[C@@](O)(CCC(=O)C(C)(C)C)C(C)(C)C'],
  ])('misconception 27: a bond at the β carbon of %s is a trap', (reactant, trap) => {
    expect(getTrapAnswers(reactant, 'naoh_h2o')).toContain(toAnswer(trap));
  });
});

describe('Claisen and Michael reactions', () => {
  test.each([
    [
      'a Claisen product is cleaved to a symmetrical ketone',
      'CCOC(=O)Cc1ccccc1',
      'naoet_etoh h3o_heat',
      'O=C(Cc1ccccc1)Cc1ccccc1',
    ],
    ['one α-hydrogen is too few for a Claisen condensation', 'CCOC(=O)C(C)C', 'naoet_etoh', 'no reaction'],
    ['a Dieckmann ring closes at the CH₂ side', 'CCOC(=O)C(C)CCCC(=O)OCC', 'naoet_etoh h3o_heat', 'CC1CCCC1=O'],
    [
      'a ketone enolate attacks a tethered ester',
      'CCOC(=O)CCCCC(C)=O',
      'naoet_etoh',
      'CC(=O)[C@H]1CCCC1=O CC(=O)[C@@H]1CCCC1=O',
    ],
    ['a Michael adduct of a malonate gives a keto acid', 'CCOC(=O)CC(=O)OCC', 'mvk_naoet h3o_heat', 'CC(=O)CCCC(=O)O'],
    ['a nitroalkane is a Michael donor', 'CC(C)[N+](=O)[O-]', 'mvk_naoet', 'CC(=O)CCC(C)(C)[N+](=O)[O-]'],
    [
      'a Robinson annulation keeps an angular ester',
      'CCOC(=O)C1CCCCC1=O',
      'mvk_naoet naoet_etoh_heat',
      'CCOC(=O)[C@]12CCCCC1=CC(=O)CC2 CCOC(=O)[C@@]12CCCCC1=CC(=O)CC2',
    ],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));
});

describe('halogenation and decarboxylation', () => {
  test.each([
    ['bromine goes to the more substituted side', 'CC1CCCCC1=O', 'br2_acoh', 'C[C@]1(Br)CCCCC1=O C[C@@]1(Br)CCCCC1=O'],
    ['an α-bromo ketone eliminates to the enone', 'O=C1CCCCC1', 'br2_acoh kotbu', 'O=C1C=CCCC1'],
    ['an aryl ketone is brominated on its methyl group', 'CC(=O)c1ccc(Br)cc1', 'br2_acoh', 'BrCC(=O)c1ccc(Br)cc1'],
    [
      'an acid is brominated at its α carbon',
      'OC(=O)CC(C)(C)C',
      'hvz',
      'OC(=O)[C@H](Br)C(C)(C)C OC(=O)[C@@H](Br)C(C)(C)C',
    ],
    ['an acid without an α-hydrogen is not brominated', 'OC(=O)c1ccccc1', 'hvz', 'no reaction'],
    ['an enone survives the haloform reaction', 'CC(=O)C=C(C)C', 'i2_naoh', 'OC(=O)C=C(C)C'],
    ['a ketone without a methyl group is not cleaved', 'CCC(=O)CC', 'i2_naoh', 'unsupported'],
    ['a γ-keto acid survives heating', 'CC(=O)CCC(=O)O', 'heat', 'no reaction'],
    ['a malonic half ester loses its COOH', 'CCOC(=O)C(CC)C(=O)O', 'heat', 'CCCC(=O)OCC'],
    ['a bridgehead acid keeps its COOH', 'OC(=O)C12CCC(C1)CC2=O', 'heat', 'no reaction'],
    ['decarboxylation racemizes the α carbon', 'CC[C@](C)(C(C)=O)C(=O)O', 'heat', 'CC[C@H](C)C(C)=O CC[C@@H](C)C(C)=O'],
    ['a β-keto nitrile is hydrolyzed and decarboxylated', 'N#CCC(=O)c1ccccc1', 'h3o_heat', 'CC(=O)c1ccccc1'],
    ['saponification, workup and heat decarboxylate', 'CCOC(=O)C(C)(C)C(C)=O', 'naoh_heat h3o heat', 'CC(=O)C(C)C'],
  ])('%s', (_rule, ...problem) => expectOutcome(...problem));
});

describe('a base that is still present', () => {
  test.each([
    [
      'a Claisen product is alkylated as its enolate',
      'CCOC(C)=O',
      'naoet_etoh mei',
      'CCOC(=O)[C@H](C)C(C)=O CCOC(=O)[C@@H](C)C(C)=O',
    ],
    ['a saponified ester is alkylated as its carboxylate', 'COC(=O)c1ccccc1', 'naoh_h2o etbr', 'CCOC(=O)c1ccccc1'],
    ['an aldol that meets a halide in base is outside the rules', 'O=C1CCCCC1', 'naoet_etoh mei', 'unsupported'],
    ['a second halide needs a second base', 'CCOC(=O)CC(=O)OCC', 'naoet_etoh mei etbr', 'no reaction'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('exceptions', () => {
  test.each([
    ['an α OH rules out the dehydration of an aldol', 'O=CC(O)CO', 'naoh_heat', 'unsupported'],
    ['an enamide is no Stork nucleophile', 'CC(=O)N(C)C1=CCCCC1', 'mvk_naoet', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

test('a decarboxylation trap leaves the acid of another fragment alone', () => {
  expect(getTrapAnswers('CCOC(=O)C(C)(NC(C)=O)C(=O)OCC', 'h3o_heat')).toContain(toAnswer('CCN'));
});

test('the Robinson trap of a Michael addition needs a new ring', () => {
  const { traps } = predictMatched('N#CCC(=O)OCC', 'mvk_naoet');
  expect(traps.map(({ title }) => title)).not.toContain('Robinson ring closure');
});

describe('bromine in acetic acid', () => {
  test.each([
    ['a simple ester forms too little enol', 'CCC(=O)OC', 'br2_acoh', 'no reaction'],
    ['a malonic ester is not inert', 'COC(=O)CC(=O)OC', 'br2_acoh', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});
