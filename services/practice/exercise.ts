import type { StepFrame } from '../mechanism/stepFrame';
import type { MechanismStep } from '../prediction/mechanism/Mechanism';

export const OPTION_COUNT = 3;

export interface StepCard {
  /** The index of the step in the mechanism. */
  stepIndex: number;
  /** The lowest `stepIndex` among the cards that a student cannot tell from this one. */
  lookAlikeIndex: number;
  step: MechanismStep;
  frame: StepFrame;
}

interface OrderingExercise {
  kind: 'ordering';
  /** Shuffled, and never in an accepted order. */
  cards: readonly StepCard[];
  /** Says which part of the mechanism the cards cover, when they do not cover all of it. */
  scopeNote?: string;
}

export interface ChoiceOption {
  content: { frame: StepFrame } | { lines: readonly string[] };
  isCorrect: boolean;
  /** Why the option is right or wrong. It is shown only after the check. */
  reason: string;
}

interface ChoiceExercise {
  /** `arrows` offers sets of curved arrows. `bonds` offers bond changes, for a stage without arrows. */
  kind: 'arrows' | 'bonds';
  options: readonly ChoiceOption[];
  scopeNote?: string;
}

export type Exercise = OrderingExercise | ChoiceExercise;

export interface Grade {
  orderCorrect: boolean;
  /** Zero-based. A wrong choice is a wrong step at position 0. */
  wrongPositions: number[];
}
