import { minBy, sortBy } from '../../utils/collections';
import { type RandomSource, shuffle } from '../../utils/random';
import { isSameMoleculeSet } from '../chemistry/isomorphism';
import { findStepChanges } from '../mechanism/layout/stepChanges';
import type { MechanismStep } from '../prediction/mechanism/Mechanism';
import type { Grade, StepCard } from './exercise';

/** Two steps with one title, on the same molecules, make cards that a student cannot tell apart. */
export function areLookAlikes(first: MechanismStep, second: MechanismStep): boolean {
  return (
    first.title === second.title &&
    isSameMoleculeSet(findStepChanges(first).reactants, findStepChanges(second).reactants)
  );
}

/** Lists the mechanism's order, and every order that exchanges steps which are marked as swappable. */
function listAcceptedOrders(cards: readonly StepCard[]): StepCard[][] {
  if (cards.length < 2) return [[...cards]];
  const [first, second] = cards;
  const unswappedOrders = listAcceptedOrders(cards.slice(1)).map((rest) => [first, ...rest]);
  if (!first.step.isSwappableWithNext) return unswappedOrders;
  return [...unswappedOrders, ...listAcceptedOrders(cards.slice(2)).map((rest) => [second, first, ...rest])];
}

/** Grades `cards` against the accepted order that is nearest to them. */
export function gradeOrder(cards: readonly StepCard[]): Grade {
  const mismatchLists = listAcceptedOrders(sortBy(cards, ({ stepIndex }) => stepIndex)).map((order) =>
    cards.flatMap((card, position) => (card.lookAlikeIndex === order[position].lookAlikeIndex ? [] : [position])),
  );
  const wrongPositions = minBy(mismatchLists, ({ length }) => length);
  return { orderCorrect: wrongPositions.length === 0, wrongPositions };
}

/** Returns `cards` in a random order that is wrong, or undefined if every rotation of the shuffle is accepted. */
export function shuffleCards(cards: readonly StepCard[], random: RandomSource): StepCard[] | undefined {
  const shuffled = shuffle(cards, random);
  return shuffled
    .map((_, offset) => [...shuffled.slice(offset), ...shuffled.slice(0, offset)])
    .find((rotation) => !gradeOrder(rotation).orderCorrect);
}

export function moveCard(cards: readonly StepCard[], fromPosition: number, toPosition: number): StepCard[] {
  const others = cards.filter((_, position) => position !== fromPosition);
  return [...others.slice(0, toPosition), cards[fromPosition], ...others.slice(toPosition)];
}
