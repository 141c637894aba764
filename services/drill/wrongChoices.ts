import { formatInlineLabel, getReagent, REAGENTS } from '../../data/reagents';
import type { ReactionExample } from '../../data/schemas';
import AROMATIC_TRAP_TEXT from '../../data/text/aromaticTraps.json';
import { sortBy } from '../../utils/collections';
import { isCompatibleMolecule } from '../chemistry/isomorphism';
import type { Molecule } from '../chemistry/molecule';
import { predictProducts } from '../prediction/runReagent';
import { presentExample } from '../result/presentPrediction';
import { simplifyAnswer } from './simplifyAnswer';

export const WRONG_CHOICE_COUNT = 3;

export interface WrongChoice {
  title: string;
  reason: string;
  products: readonly Molecule[];
}

function isPartOf(part: readonly Molecule[], whole: readonly Molecule[]): boolean {
  return simplifyAnswer(part).every((molecule) => whole.some((other) => isCompatibleMolecule(molecule, other)));
}

function isOverlapping(first: readonly Molecule[], second: readonly Molecule[]): boolean {
  return isPartOf(first, second) || isPartOf(second, first);
}

/**
 * Returns up to three wrong answers: the example's traps, then the products of other reagents on the same reactant.
 * An answer that is part of the right one, such as one enantiomer of a racemate, or that contains it, is never offered.
 */
export function findWrongChoices(example: ReactionExample): WrongChoice[] {
  const stages = presentExample(example);
  const stage = stages[stages.length - 1];
  const answers = [stage.products.map(({ molecule }) => molecule)];
  const choices: WrongChoice[] = [];
  const addChoice = (choice: WrongChoice): void => {
    if (answers.some((answer) => isOverlapping(choice.products, answer))) return;
    answers.push([...choice.products]);
    choices.push(choice);
  };
  // Answer keys accept the ortho isomer beside the para one, so it cannot be marked wrong.
  stage.traps
    .filter(({ title }) => title !== AROMATIC_TRAP_TEXT.ortho.title)
    .forEach(({ title, reason, products }) =>
      addChoice({ title, reason, products: products.map(({ molecule }) => molecule) }),
    );

  const stageReagent = getReagent(stage.reagentId);
  for (const reagent of sortBy(REAGENTS, (other) => Number(other.role !== stageReagent.role))) {
    if (choices.length >= WRONG_CHOICE_COUNT) break;
    const products = predictProducts([stage.reactant.molecule], { reagentId: reagent.id, isWorkup: false });
    if (products)
      addChoice({
        title: 'A different reagent’s product',
        reason: `This is what ${formatInlineLabel(reagent)} gives. The reagent here is ${formatInlineLabel(stageReagent)}.`,
        products,
      });
  }
  return choices.slice(0, WRONG_CHOICE_COUNT);
}
