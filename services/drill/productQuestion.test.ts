import { getReaction, REACTIONS } from '../../data/reactions';
import type { ReactionExample } from '../../data/schemas';
import { createSeededRandom } from '../../tests/support/seededRandom';
import { uniqueWith } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { hasSameConstitution, isCompatibleMolecule, isSameMolecule } from '../chemistry/isomorphism';
import type { Molecule } from '../chemistry/molecule';
import { parseBundledSmiles, parseSmiles } from '../chemistry/openChemLib';
import { getConfiguredCenterIds, getMirrorImage } from '../chemistry/stereo';
import { fitChoices } from './fitChoices';
import { buildProductQuestion, type ProductChoice } from './productQuestion';

const SMALL_PHONE_GRID_WIDTH = 288;

const CASES = REACTIONS.flatMap(({ id, examples }) =>
  examples.map((example, index) => ({ name: `${id} ${index}`, example })),
);

function findFailingCases(isValid: (choices: readonly ProductChoice[], products: Molecule[]) => boolean): string[] {
  return CASES.filter(
    ({ example }) => !isValid(getQuestion(example).choices, example.products.map(parseBundledSmiles)),
  ).map(({ name }) => name);
}

const getQuestion = memoizeByIdentity((example: ReactionExample) =>
  buildProductQuestion(example, createSeededRandom(1)),
);

function isDrawnIn(molecules: readonly Molecule[], products: readonly Molecule[]): boolean {
  return molecules.every((molecule) => products.some((product) => isCompatibleMolecule(molecule, product)));
}

function buildChoices(reactant: string, reagentId: string) {
  return buildProductQuestion({ reactant, reagentIds: [reagentId], products: [] }, createSeededRandom(1)).choices;
}

function countCenters({ molecules }: ProductChoice): number {
  return molecules.flatMap(getConfiguredCenterIds).length;
}

describe('every library example', () => {
  test('has four choices, of which one is marked right', () => {
    expect(
      findFailingCases((choices) => choices.length === 4 && choices.filter(({ mistake }) => !mistake).length === 1),
    ).toEqual([]);
  });

  test('draws a recorded product in the right choice only', () => {
    expect(
      findFailingCases((choices, products) =>
        choices.every(({ molecules, mistake }) => isDrawnIn(molecules, products) === !mistake),
      ),
    ).toEqual([]);
  });

  test('has no wrong choice that includes the whole product', () => {
    expect(
      findFailingCases((choices, products) =>
        choices.every(({ molecules, mistake }) => !mistake || !isDrawnIn(products, molecules)),
      ),
    ).toEqual([]);
  });

  test('has no two choices that read as the same structures', () => {
    expect(
      findFailingCases((choices) =>
        choices.every((choice) =>
          choices.every((other) => other === choice || !isDrawnIn(choice.molecules, other.molecules)),
        ),
      ),
    ).toEqual([]);
  });

  test('that says a racemate is drawn as one enantiomer offers no pair of mirror images', () => {
    const failingCases = CASES.filter(({ example }) => {
      const { choices, hasNewWedges } = getQuestion(example);
      return (
        hasNewWedges &&
        choices.some((choice) =>
          choices.some((other) => other !== choice && isDrawnIn(choice.molecules.map(getMirrorImage), other.molecules)),
        )
      );
    });
    expect(failingCases.map(({ name }) => name)).toEqual([]);
  });

  test('draws one structure per constitution in a choice', () => {
    expect(
      findFailingCases((choices) =>
        choices.every(({ molecules }) => uniqueWith(molecules, hasSameConstitution).length === molecules.length),
      ),
    ).toEqual([]);
  });

  test('draws no highlight and no R/S or E/Z label', () => {
    expect(
      findFailingCases((choices) =>
        choices
          .flatMap(({ pictures }) => pictures)
          .every(({ scene }) => scene.highlights.length + scene.marks.length === 0),
      ),
    ).toEqual([]);
  });

  test('fits a small phone with bonds of at least 14 points', () => {
    expect(
      findFailingCases(
        (choices) =>
          fitChoices(
            choices.map(({ pictures }) => pictures),
            SMALL_PHONE_GRID_WIDTH,
          ).bondLength >= 14,
      ),
    ).toEqual([]);
  });
});

test('the right choice takes each position about equally often', () => {
  const random = createSeededRandom(7);
  const [example] = getReaction('sn1').examples;
  const rightIndexes = Array.from({ length: 200 }, () =>
    buildProductQuestion(example, random).choices.findIndex(({ mistake }) => !mistake),
  );
  const counts = [0, 1, 2, 3].map((index) => rightIndexes.filter((rightIndex) => rightIndex === index).length);
  expect(Math.min(...counts)).toBeGreaterThan(35);
});

test('anti and syn addition stay distinguishable by their wedges', () => {
  const [reagentId] = getReaction('halogen_addition').examples[0].reagentIds;
  const choices = buildChoices('C1=CCCCC1', reagentId);
  const cisDibromide = parseSmiles('Br[C@H]1CCCC[C@H]1Br');
  expect(choices.find(({ molecules }) => isSameMolecule(molecules[0], cisDibromide))?.mistake).toBeDefined();
  expect(choices.filter(({ mistake }) => !mistake).map(countCenters)).toEqual([2]);
});

test('a question that does not test stereochemistry draws no new wedge', () => {
  expect(buildChoices('C=CCC', 'hbr').map(countCenters)).toEqual([0, 0, 0, 0]);
});

test('another reagent’s product of the same charge is offered before an ion', () => {
  const atoms = buildChoices('CCCCO', 'pcc').flatMap(({ molecules }) =>
    molecules.flatMap((molecule) => molecule.atoms),
  );
  expect(atoms.filter(({ charge }) => charge !== 0)).toEqual([]);
});

test('the ortho isomer is not offered against the para product', () => {
  const orthoIsomer = parseSmiles('Cc1ccccc1Br');
  const choices = buildChoices('Cc1ccccc1', 'br2_febr3');
  expect(choices.filter(({ molecules }) => isDrawnIn(molecules, [orthoIsomer]))).toEqual([]);
});
