import { getReagent, REAGENTS } from '../../data/reagents';
import type { ReactionExample } from '../../data/schemas';
import { sortBy } from '../../utils/collections';
import { isCompatibleMolecule } from '../chemistry/isomorphism';
import type { Molecule } from '../chemistry/molecule';
import { predictProducts } from '../prediction/runReagent';
import { presentExample } from '../result/presentPrediction';

export const WRONG_CHOICE_COUNT = 3;

export interface WrongChoice {
  title: string;
  reason: string;
  products: readonly Molecule[];
}

function isSameAnswer(first: readonly Molecule[], second: readonly Molecule[]): boolean {
  return first.every((molecule) => second.some((other) => isCompatibleMolecule(molecule, other)));
}

/**
 * Returns up to three wrong answers: the example's traps, then the products of other reagents on the same reactant.
 * An answer that is part of the right one, such as one enantiomer of a racemate, is never offered.
 */
export function findWrongChoices(example: ReactionExample): WrongChoice[] {
  const stages = presentExample(example);
  const stage = stages[stages.length - 1];
  const answers = [stage.products.map(({ molecule }) => molecule)];
  const choices: WrongChoice[] = [];
  const addChoice = (choice: WrongChoice): void => {
    if (answers.some((answer) => isSameAnswer(choice.products, answer))) return;
    answers.push([...choice.products]);
    choices.push(choice);
  };
  stage.traps.forEach(({ title, reason, products }) =>
    addChoice({ title, reason, products: products.map(({ molecule }) => molecule) }),
  );

  const { role, label } = getReagent(stage.reagentId);
  for (const reagent of sortBy(REAGENTS, (other) => Number(other.role !== role))) {
    if (choices.length >= WRONG_CHOICE_COUNT) break;
    const products = predictProducts([stage.reactant.molecule], { reagentId: reagent.id, isWorkup: false });
    if (products)
      addChoice({
        title: 'A different reagent’s product',
        reason: `This is what ${reagent.label} gives. The reagent here is ${label}.`,
        products,
      });
  }
  return choices.slice(0, WRONG_CHOICE_COUNT);
}
