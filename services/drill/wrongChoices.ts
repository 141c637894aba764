import { formatInlineLabel, getReagent, REAGENTS } from '../../data/reagents';
import type { ReactionExample } from '../../data/schemas';
import AROMATIC_TRAP_TEXT from '../../data/text/aromaticTraps.json';
import { sortBy, sumBy } from '../../utils/collections';
import { isCompatibleMolecule } from '../chemistry/isomorphism';
import { type Atom, getHeavyAtoms, type Molecule } from '../chemistry/molecule';
import { predictProducts } from '../prediction/runReagent';
import { presentExample, type StageView } from '../result/presentPrediction';
import { simplifyAnswer } from './simplifyAnswer';

const WRONG_CHOICE_COUNT = 3;
const CHARGE_DISTANCE = 4;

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

/** Counts the heavy atoms by which two formulas differ. A difference in charge is as conspicuous as several atoms. */
function measureFormulaDistance(first: readonly Molecule[], second: readonly Molecule[]): number {
  const [firstAtoms, secondAtoms] = [first, second].map((answer) => simplifyAnswer(answer).flatMap(getHeavyAtoms));
  const subtractTotals = (getValue: (atom: Atom) => number): number =>
    Math.abs(sumBy(firstAtoms, getValue) - sumBy(secondAtoms, getValue));
  const elements = new Set([...firstAtoms, ...secondAtoms].map(({ element }) => element));
  return (
    sumBy([...elements], (element) => subtractTotals((atom) => Number(atom.element === element))) +
    CHARGE_DISTANCE * subtractTotals(({ charge }) => charge)
  );
}

/** Returns what other reagents give on the stage's reactant. The products most like the right one come first. */
function listOtherReagentChoices({ reactant, reagentId, products: rightProducts, summary }: StageView): WrongChoice[] {
  const { role } = getReagent(reagentId);
  const rightAnswer = rightProducts.map(({ molecule }) => molecule);
  // Of several reagents that give one product, the one with the shortest label is named.
  const candidates = sortBy(REAGENTS, ({ label }) => label.length).flatMap((reagent) => {
    const products = predictProducts([reactant.molecule], { reagentId: reagent.id, isWorkup: false });
    return products ? [{ reagent, products }] : [];
  });
  return sortBy(
    candidates,
    ({ reagent, products }) => measureFormulaDistance(products, rightAnswer) + Number(reagent.role !== role),
  ).map(({ reagent, products }) => ({
    title: `That’s the product with ${formatInlineLabel(reagent)}`,
    reason: summary,
    products,
  }));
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
    if (choices.length === WRONG_CHOICE_COUNT || answers.some((answer) => isOverlapping(choice.products, answer)))
      return;
    answers.push([...choice.products]);
    choices.push(choice);
  };
  // Answer keys accept the ortho isomer beside the para one, so it cannot be marked wrong.
  stage.traps
    .filter(({ title }) => title !== AROMATIC_TRAP_TEXT.ortho.title)
    .forEach(({ title, reason, products }) =>
      addChoice({ title, reason, products: products.map(({ molecule }) => molecule) }),
    );

  if (choices.length < WRONG_CHOICE_COUNT) listOtherReagentChoices(stage).forEach(addChoice);
  return choices;
}
