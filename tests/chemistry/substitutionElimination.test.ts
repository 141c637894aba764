import { expectOutcome } from '../support/predictions';

const TOSYL = 'S(=O)(=O)c1ccc(C)cc1';

describe('substitution of halides', () => {
  test.each([
    ['SN2 inverts a secondary carbon', 'CCC[C@H](C)I', 'nash', 'CCC[C@@H](C)S'],
    ['a benzylic halide without a β-hydrogen substitutes', 'BrCc1ccccc1', 'kotbu', 'CC(C)(C)OCc1ccccc1'],
    ['an allylic SN2 keeps the C=C geometry', 'C/C=C\\CBr', 'nacn_dmso', 'C/C=C\\CC#N'],
    ['an α-halo ketone reacts at the α carbon', 'O=C(CBr)c1ccccc1', 'nan3_dmf', 'O=C(CN=[N+]=[N-])c1ccccc1'],
    ['an amine takes an α-halo ketone at the halide', 'O=C(CBr)c1ccccc1', 'me2nh', 'O=C(CN(C)C)c1ccccc1'],
    ['bromide leaves ahead of chloride', 'ClCCCBr', 'nacn_dmso', 'ClCCCC#N'],
    ['a tosylate leaves ahead of chloride', `ClCCCCO${TOSYL}`, 'nasme', 'ClCCCCSC'],
    ['equivalent halides both react', 'BrCCCCBr', 'nacn_dmso', 'N#CCCCCC#N'],
    ['a primary carbon reacts ahead of a tertiary one', 'CC(C)(Cl)CCCCl', 'nai_acetone', 'CC(C)(Cl)CCCI'],
    ['an aryl halide is spared', 'Brc1ccc(CCl)cc1', 'naome_meoh', 'COCc1ccc(Br)cc1'],
    ['a vinyl halide is spared', 'C=C(Br)CBr', 'naoac', 'C=C(Br)COC(C)=O'],
    ['an ester survives cyanide', 'CCOC(=O)CCCBr', 'nacn_dmso', 'CCOC(=O)CCCC#N'],
    ['a halo acid gives the cyano acid', 'OC(=O)CCCl', 'nacn_dmso', 'OC(=O)CCC#N'],
    ['acetylide alkylates a β-branched halide', 'CC(C)CBr', 'sodium_acetylide', 'CC(C)CC#C'],
    ['acetylide leaves an alkyne chain intact', 'CC#CCCCBr', 'sodium_acetylide', 'CC#CCCCC#C'],
    ['a neopentyl halide is inert', 'CC(C)(C)CBr', 'nacn_dmso', 'no reaction'],
    ['a fluoride is inert', 'CCCF', 'nash', 'no reaction'],
    ['a tertiary halide is inert to iodide in acetone', 'CC(C)(C)Cl', 'nai_acetone', 'no reaction'],
    ['courses disagree on a tertiary halide with cyanide', 'CC(C)(C)Br', 'nacn_dmso', 'unsupported'],
    ['a dihalide that can cyclize with ammonia is not guessed', 'BrCCCCBr', 'nh3', 'unsupported'],
    ['SN1 expands a four-membered ring', 'CC(Br)C1CCC1', 'h2o', 'CC1(O)CCCC1'],
    ['a shift makes the cation benzylic', 'CC(Br)C(C)c1ccccc1', 'meoh', 'CC[C@](C)(OC)c1ccccc1 CC[C@@](C)(OC)c1ccccc1'],
    ['the tertiary carbon ionizes first', 'CC(C)(Br)CCCBr', 'meoh', 'COC(C)(C)CCCBr'],
    ['an allylic cation keeps its conjugation', 'BrC/C=C/c1ccccc1', 'h2o', 'OC/C=C/c1ccccc1'],
    ['a symmetric allylic cation racemizes', 'Br[C@H]1CCCC=C1', 'meoh', 'CO[C@H]1CCCC=C1 CO[C@@H]1CCCC=C1'],
    ['an internal OH captures the cation', 'CC(C)(Br)CCCO', 'h2o', 'CC1(C)CCCO1'],
    ['a halohydrin is not treated as a plain cation', 'OC1CCCCC1Br', 'meoh', 'unsupported'],
    [
      'both ends of a cyclic allylic cation react',
      'C[C@H]1CC=C[C@@H](Br)C1',
      'h2o',
      'C[C@H]1CC=C[C@@H](O)C1 C[C@H]1CC=C[C@H](O)C1 C[C@@H]1CC=C[C@@H](O)C1 C[C@@H]1CC=C[C@H](O)C1',
    ],
    ['courses disagree on a primary halide in a neutral solvent', 'CCCCBr', 'meoh', 'unsupported'],
  ])('%s', (...[, reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('elimination of halides', () => {
  test.each([
    ['a bulky base eliminates from a primary halide', 'CCCCBr', 'kotbu', 'C=CCC'],
    ['acetylide eliminates from a secondary halide', 'BrC1CCCCC1', 'sodium_acetylide', 'C1=CCCCC1'],
    ['a branched β carbon favors E2', 'CC(C)CBr', 'naoet_etoh', 'C=C(C)C'],
    ['conjugation outranks substitution', 'CC(C)C(Br)Cc1ccccc1', 'naoet_etoh', 'CC(C)/C=C/c1ccccc1'],
    ['a tie gives a mixture', 'CCC(Br)CCC', 'naoet_etoh', 'C/C=C/CCC CC/C=C/CC'],
    ['a cis methyl allows the Zaitsev alkene', 'C[C@@H]1CCCC[C@@H]1Br', 'naoet_etoh', 'CC1=CCCCC1'],
    ['enantiotopic sides give a racemate', 'C[C@H]1CC[C@@H](Br)CC1', 'kotbu', 'C[C@H]1CC=CCC1 C[C@@H]1CC=CCC1'],
    ['an eight-membered ring gives the cis alkene', 'BrC1CCCCCCC1', 'kotbu', 'C1CCC/C=C\\CC1'],
    ['a cyclic trans dibromide gives the diene', 'Br[C@@H]1CCCC[C@H]1Br', 'koh_etoh_heat', 'C1=CCCC=C1'],
    ['meso-2,3-dibromobutane gives the E bromoalkene', 'C[C@H](Br)[C@@H](C)Br', 'koh_etoh_heat', 'C/C=C(\\C)Br'],
    ['an α-bromo ketone gives the enone', 'CC1(Br)CCCCC1=O', 'koh_etoh_heat', 'CC1=CCCCC1=O'],
    ['a bulky base between two enones is not guessed', 'CC1(Br)CCCCC1=O', 'kotbu', 'unsupported'],
    ['E1 follows a hydride shift', 'CC(Br)C1CCCCC1', 'etoh_heat', 'CCC1=CCCCC1'],
    ['E1 ignores the anti requirement', 'C[C@@H]1CCCC[C@H]1Br', 'etoh_heat', 'CC1=CCCCC1'],
    ['a 1,3-dihalide is not guessed', 'ClCCCBr', 'kotbu', 'unsupported'],
    [
      'two unbranched CH₂ groups tie in a Hofmann elimination',
      'CCCC(N)CC',
      'hofmann_elimination',
      'C/C=C/CCC CC/C=C/CC',
    ],
    ['a bridgehead halide is inert to base', 'BrC12CCC(C1)CC2', 'kotbu', 'no reaction'],
    ['a geminal dihalide gives the terminal alkyne', 'CCC(C)(Br)Br', 'nanh2_excess', 'CCC#C'],
    ['a 1,1-dihalide gives the terminal alkyne', 'CCCC(Cl)Cl', 'nanh2_excess', 'CCC#C'],
    ['a vinyl halide gives the alkyne', 'C/C=C(/Br)c1ccccc1', 'nanh2_excess', 'CC#Cc1ccccc1'],
    ['a small ring cannot hold an alkyne', 'BrC1CCCCC1Br', 'nanh2_excess', 'unsupported'],
    ['the ethyl group of an amine is lost first', 'CCNC1CCCCC1', 'hofmann_elimination', 'C=C CN(C)C1CCCCC1'],
    [
      'Hofmann elimination runs twice on a cyclic amine',
      'C1CCNCC1',
      'hofmann_elimination hofmann_elimination',
      'C=CCC=C',
    ],
  ])('%s', (...[, reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('alcohols and ethers', () => {
  test.each([
    ['a neopentyl alcohol rearranges in HBr', 'CC(C)(C)CO', 'hbr', 'CCC(C)(C)Br'],
    ['HBr takes the tertiary OH', 'CC(C)(O)CCO', 'hbr', 'CC(C)(Br)CCO'],
    ['HBr spares a phenol', 'OCc1ccc(O)cc1', 'hbr', 'BrCc1ccc(O)cc1'],
    ['an allylic alcohol gives the more substituted alkene', 'C=CC(C)(C)O', 'hbr', 'CC(C)=CCBr'],
    ['two inversions retain the configuration', 'CC[C@@H](C)O', 'pbr3 nacn_dmso', 'CC[C@@H](C)C#N'],
    ['a tosylate inverts once', 'CC[C@@H](C)O', 'tscl_pyridine nacn_dmso', 'CC[C@H](C)C#N'],
    ['PBr₃ takes both OH groups', 'OCCCCO', 'pbr3', 'BrCCCCBr'],
    ['a sugar alcohol is not halogenated throughout', 'OCC(O)C(O)CO', 'socl2', 'unsupported'],
    ['TsCl takes the primary OH', 'CC(O)CCO', 'tscl_pyridine', `CC(O)CCO${TOSYL}`],
    ['a tosylate eliminates with a bulky base', 'CCCC(C)O', 'tscl_pyridine kotbu', 'C=CCCC'],
    ['propanol has one possible alkene', 'CCCO', 'h2so4_heat', 'C=CC'],
    ['2-phenylethanol has one possible alkene', 'OCCc1ccccc1', 'h2so4_heat', 'C=Cc1ccccc1'],
    ['courses disagree on 1-butanol', 'CCCCO', 'h2so4_heat', 'unsupported'],
    ['a branched primary alcohol rearranges', 'OCC1CCCCC1', 'h2so4_heat', 'CC1=CCCCC1'],
    ['an allylic alcohol gives the diene', 'OC1CCCC=C1', 'h2so4_heat', 'C1=CCCC=C1'],
    ['a β-hydroxy ketone gives the enone', 'CC(=O)CC(C)(C)O', 'h2so4_heat', 'CC(=O)C=C(C)C'],
    [
      'the better cation starts a pinacol shift',
      'CC(C)(O)C(O)(c1ccccc1)c1ccccc1',
      'h2so4_heat',
      'CC(=O)C(C)(c1ccccc1)c1ccccc1',
    ],
    ['excess HBr opens a cyclic ether twice', 'C1CCOCC1', 'hbr_excess', 'BrCCCCCBr'],
    ['excess HBr gives both bromides', 'CCCOC(C)C', 'hbr_excess', 'CCCBr CC(C)Br'],
    ['the benzylic side of an ether takes the halide', 'CCCOCc1ccccc1', 'hi', 'ICc1ccccc1 CCCO'],
    ['a β branch steers ether cleavage', 'CC(C)COCC', 'hi', 'CC(C)CO CCI'],
    ['a diaryl ether is inert', 'c1ccccc1Oc1ccccc1', 'hi', 'no reaction'],
    ['a phenol closes a ring', 'Oc1ccccc1CCCBr', 'naoh_h2o', 'C1CCc2ccccc2O1'],
    ['a flat halohydrin closes', 'CC(O)CCl', 'nah', 'CC1CO1'],
  ])('%s', (...[, reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('tethered amines and dilute acid', () => {
  test.each([
    ['a tethered amine closes a ring with inversion', 'NCCC[C@H](C)Br', 'naoh_h2o', 'C[C@@H]1CCCN1'],
    ['a tethered amine competes with a weakly basic nucleophile', 'NCCCCBr', 'nacn_dmso', 'unsupported'],
    ['a distant amine is a spectator', 'NCCCCCCCBr', 'nacn_dmso', 'NCCCCCCCC#N'],
    ['hot dilute acid dehydrates a tertiary alcohol', 'CCC(C)(C)O', 'h3o_heat', 'CC=C(C)C'],
    ['hot dilute acid does not settle a secondary alcohol', 'OC1CCCCC1', 'h3o_heat', 'unsupported'],
    ['dilute acid cleaves a tertiary ether', 'CC(C)(C)OC1CCCCC1', 'h3o', 'OC1CCCCC1 CC(C)(C)O'],
    ['dilute acid leaves a primary ether alone', 'CCCOCCC', 'h3o', 'no reaction'],
    ['water does not stop at the hemiacetal of an α-halo ether', 'ClCOC', 'h2o', 'unsupported'],
  ])('%s', (...[, reactant, reagents, expected]) => expectOutcome(reactant, reagents, expected));
});

describe('α-halo acids with hydroxide', () => {
  test.each([
    ['the halide is displaced and the acid returns in the workup', 'CCC(Br)C(=O)O', 'naoh_h2o', 'CCC(O)C(=O)O'],
    ['heat changes nothing without a β-hydrogen', 'ClCC(=O)O', 'naoh_heat', 'OCC(=O)O'],
    ['the configuration of a stereocenter is not settled', 'C[C@H](Br)C(=O)O', 'naoh_h2o', 'unsupported'],
    ['a tertiary α carbon is outside the rules', 'CC(C)(Br)C(=O)O', 'naoh_h2o', 'unsupported'],
  ])('%s', (_rule, ...[reactant, reagents, expected]) => {
    expectOutcome(reactant, reagents, expected);
  });
});
