import { getTrapAnswers, predict, predictMatched, toAnswer } from '../support/predictions';

const DIPHENYL_DIBROMIDE = 'Br[C@@H](c1ccccc1)[C@@H](Br)c1ccccc1';

test.each([
  [1, 'retention in SN2', 'CC[C@@H](C)Br', 'nacn_dmso', 'CC[C@@H](C)C#N'],
  [1, 'retention in SN2', 'CCC[C@H](C)I', 'nash', 'CCC[C@H](C)S'],
  [2, 'inversion always flips the letter', 'C[C@@H](F)Br', 'naome_meoh', 'C[C@@H](F)OC'],
  [2, 'inversion always flips the letter', 'COC[C@H](C)Br', 'nacn_dmso', 'COC[C@H](C)C#N'],
  [3, 'stereospecific SN1', 'CCC[C@](C)(Br)CC', 'h2o', 'CCC[C@@](C)(O)CC'],
  [3, 'stereospecific SN1', 'C[C@H](Cl)c1ccccc1', 'meoh', 'C[C@@H](OC)c1ccccc1'],
  [4, 'SN2 at a tertiary carbon', 'CC(C)(C)Br', 'naome_meoh', 'COC(C)(C)C'],
  [4, 'SN2 at a tertiary carbon', 'CC1(Cl)CCCC1', 'sodium_acetylide', 'CC1(C#C)CCCC1'],
  [5, 'rearrangement missed in SN1', 'CC(C)C(C)Br', 'h2o', 'CC(C)[C@H](C)O CC(C)[C@@H](C)O'],
  [5, 'rearrangement missed in SN1', 'CC(I)C(C)(C)C', 'meoh', 'CO[C@H](C)C(C)(C)C CO[C@@H](C)C(C)(C)C'],
  [8, 'base read as nucleophile', 'CC(C)Br', 'naoet_etoh_heat', 'CCOC(C)C'],
  [8, 'base read as nucleophile', 'ClC1CCCC1', 'koh_etoh_heat', 'OC1CCCC1'],
  [9, 'every anion is a strong base', 'CCC(C)Br', 'nan3_dmf', 'C/C=C/C'],
  [9, 'every anion is a strong base', 'BrC1CCCCC1', 'nasme', 'C1=CCCCC1'],
  [10, 'always Zaitsev', 'CCC(C)(C)Br', 'kotbu', 'CC=C(C)C'],
  [10, 'always Zaitsev', 'CC(C)C(C)N', 'hofmann_elimination', 'CC=C(C)C'],
  [11, 'Hofmann with a small base', 'CCC(C)(C)Br', 'naoet_etoh', 'C=C(C)CC'],
  [11, 'Hofmann with a small base', 'CC1(Cl)CCCC1', 'naome_meoh', 'C=C1CCCC1'],
  [12, 'anti-periplanar ignored', 'C[C@@H]1CCCC[C@H]1Br', 'naoet_etoh', 'CC1=CCCCC1'],
  [12, 'anti-periplanar ignored', 'CC[C@@H]1CCCC[C@H]1O', 'pocl3_pyridine', 'CCC1=CCCCC1'],
  [13, 'big groups always end up trans', DIPHENYL_DIBROMIDE, 'koh_etoh_heat', 'Br/C(=C/c1ccccc1)c1ccccc1'],
  [13, 'big groups always end up trans', 'C[C@H](Br)[C@@H](C)Br', 'naoet_etoh', 'C/C=C(/C)Br'],
  [14, 'dehydration without the shift', 'CC(O)C(C)(C)C', 'h2so4_heat', 'C=CC(C)(C)C'],
  [14, 'dehydration without the shift', 'CC(C)(O)C1CCC1', 'h2so4_heat', 'CC(C)=C1CCC1'],
])('misconception %i: %s is a trap for %s with %s', (...[, , reactant, reagents, trap]) => {
  expect(getTrapAnswers(reactant, reagents)).toContain(toAnswer(trap));
});

test.each([
  ['Brc1ccccc1', 'nacn_dmso', 'aromatic carbon'],
  ['CC(Cl)=C(C)C', 'nan3_dmf', 'alkene carbon'],
])('misconception 6: SN2 at the sp² carbon of %s with %s is no reaction', (reactant, reagents, phrase) => {
  expect(predict(reactant, reagents).noReactionReason).toContain(phrase);
});

test('an inversion that keeps the R/S letter says so', () => {
  const { factors } = predictMatched('C[C@@H](F)Br', 'naome_meoh').explanation;
  expect(factors.at(-1).conclusion).toMatch(/^It inverts, yet stays [RS]$/);
});

test('the traps of a Zaitsev E2 name the reagents that make them win', () => {
  const { traps } = predictMatched('CCC(C)(C)Br', 'naoet_etoh_heat');
  expect(traps.map((trap) => trap.alternativeReagentId)).toEqual(['kotbu', 'etoh']);
});

test('SN1 with water ionizes, captures and deprotonates', () => {
  const { steps } = predictMatched('CCC(C)(C)Br', 'h2o');
  expect(steps.map((step) => step.kind)).toEqual(['leaving_group_departure', 'nucleophilic_attack', 'proton_transfer']);
});

test('a missed shift whose Zaitsev alkene is the product shows the other unshifted alkene', () => {
  expect(getTrapAnswers('CC(C)C(C)O', 'h2so4_heat')).toContain(toAnswer('C=CC(C)C'));
});

test.each([
  ['an aryl halogen replaced along with the benzylic one', 'BrCc1ccc(Cl)cc1', 'nacn_dmso', 'N#CCc1ccc(C#N)cc1'],
  [
    'no reaction where only SN1 is possible',
    'ClC(c1ccccc1)(c1ccccc1)c1ccccc1',
    'h2o',
    'ClC(c1ccccc1)(c1ccccc1)c1ccccc1',
  ],
  ['the alcohol left unchanged by hot dilute acid', 'CC(C)(O)c1ccccc1', 'h3o_heat', 'CC(C)(O)c1ccccc1'],
  ['the epoxide of a pinacol', 'CC(C)(O)C(C)(C)O', 'h2so4_heat', 'CC1(C)OC1(C)C'],
])('%s is a trap', (...[, reactant, reagents, expected]) => {
  expect(getTrapAnswers(reactant, reagents)).toContain(toAnswer(expected));
});
