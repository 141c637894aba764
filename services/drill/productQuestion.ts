import type { ReactionExample } from '../../data/schemas';
import { type RandomSource, shuffle } from '../../utils/random';
import { hasSameConstitution } from '../chemistry/isomorphism';
import type { Molecule } from '../chemistry/molecule';
import { getConfiguredCenterIds } from '../chemistry/stereo';
import { positionMolecule } from '../depiction/depictMolecule';
import { buildPicture, type Picture } from '../depiction/picture';
import { presentExample, type StageView } from '../result/presentPrediction';
import { clearNewCenters, simplifyAnswer } from './simplifyAnswer';
import { findWrongChoices, type WrongChoice } from './wrongChoices';

export interface ProductChoice {
  molecules: readonly Molecule[];
  pictures: readonly Picture[];
  /** What a screen reader says. */
  description: string;
  /** Undefined for the right choice. */
  mistake?: Omit<WrongChoice, 'products'>;
}

export interface ProductQuestion {
  reactant: Picture;
  reagentIds: readonly string[];
  /** The library reaction, which follows any preparatory reagents. */
  stage: StageView;
  choices: readonly ProductChoice[];
  /** A chiral choice may then stand for a racemate. */
  hasNewWedges: boolean;
}

function isStereoisomerOf(first: readonly Molecule[], second: readonly Molecule[]): boolean {
  return first.every((molecule) => second.some((other) => hasSameConstitution(molecule, other)));
}

/** New wedges are drawn only where they tell two choices apart. Elsewhere they would single one out. */
function simplifyAnswers(answers: readonly (readonly Molecule[])[], reactant: Molecule): Molecule[][] {
  const simplifiedAnswers = answers.map(simplifyAnswer);
  const isStereoTested = simplifiedAnswers.some((answer, index) =>
    simplifiedAnswers.some((other, otherIndex) => index !== otherIndex && isStereoisomerOf(answer, other)),
  );
  if (isStereoTested) return simplifiedAnswers;
  return simplifiedAnswers.map((answer) => answer.map((molecule) => clearNewCenters(molecule, reactant)));
}

function presentChoice(molecules: readonly Molecule[], { reactant }: StageView): ProductChoice {
  const pictures = molecules.map((molecule) => buildPicture(positionMolecule(molecule, reactant.coordinates)));
  return { molecules, pictures, description: pictures.map(({ description }) => description).join(' plus ') };
}

/** Returns the product and three wrong answers in random order, all drawn alike in the reactant's orientation. */
export function buildProductQuestion(example: ReactionExample, random: RandomSource): ProductQuestion {
  const stages = presentExample(example);
  const stage = stages[stages.length - 1];
  const wrongChoices = findWrongChoices(example);
  const [rightAnswer, ...wrongAnswers] = simplifyAnswers(
    [stage.products.map(({ molecule }) => molecule), ...wrongChoices.map(({ products }) => products)],
    stage.reactant.molecule,
  );
  const choices = [
    presentChoice(rightAnswer, stage),
    ...wrongChoices.map(({ title, reason }, index) => ({
      ...presentChoice(wrongAnswers[index], stage),
      mistake: { title, reason },
    })),
  ];
  const { molecule: reactant, picture } = stages[0].reactant;
  return {
    reactant: picture,
    reagentIds: example.reagentIds,
    stage,
    choices: shuffle(choices, random),
    hasNewWedges:
      getConfiguredCenterIds(reactant).length === 0 &&
      choices.some(({ molecules }) => molecules.some((molecule) => getConfiguredCenterIds(molecule).length > 0)),
  };
}
