import type { Exercise, Grade, StepCard } from './exercise';
import { gradeOrder } from './ordering';

/** What the student has entered: `cards` for an ordering, `optionIndex` for a choice. */
export interface Answer {
  cards: readonly StepCard[];
  optionIndex?: number;
}

export interface Feedback {
  isCorrect: boolean;
  heading: string;
  message: string;
}

export function createInitialAnswer(exercise: Exercise): Answer {
  return { cards: exercise.kind === 'ordering' ? exercise.cards : [] };
}

export function gradeAnswer(exercise: Exercise, { cards, optionIndex }: Answer): Grade {
  if (exercise.kind === 'ordering') return gradeOrder(cards);
  const orderCorrect = exercise.options.findIndex(({ isCorrect }) => isCorrect) === optionIndex;
  return { orderCorrect, wrongPositions: orderCorrect ? [] : [0] };
}

/** Explains the chosen option, or the first wrong card. All cards above that one are right, so it has come too early. */
export function explainAnswer(exercise: Exercise, { cards, optionIndex }: Answer): Feedback | undefined {
  if (exercise.kind !== 'ordering') {
    if (optionIndex === undefined) return undefined;
    const { isCorrect, reason } = exercise.options[optionIndex];
    return { isCorrect, heading: isCorrect ? 'That’s right' : 'Not this one', message: reason };
  }
  const { orderCorrect, wrongPositions } = gradeOrder(cards);
  if (orderCorrect) {
    return { isCorrect: true, heading: 'That’s the right order', message: 'Each step makes what the next one needs.' };
  }
  const [position] = wrongPositions;
  return { isCorrect: false, heading: `Card ${position + 1} comes too early`, message: cards[position].step.hint };
}
