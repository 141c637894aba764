import { type RandomSource, shuffle } from '../../utils/random';
import { uniqueWith } from '../../utils/collections';
import { hasSameConstitution } from '../chemistry/isomorphism';
import { createArrowShape } from '../mechanism/arrows/curves';
import { describeStep } from '../mechanism/describeStep';
import { findStepChanges } from '../mechanism/layout/stepChanges';
import { layOutMechanism } from '../mechanism/layOutMechanism';
import type { StepFrame } from '../mechanism/stepFrame';
import type { MechanismStep } from '../prediction/mechanism/Mechanism';
import type { StageView } from '../result/presentPrediction';
import type { ChoiceOption } from './exercise';

/** Draws every lone pair alike, because a colored one would point at the right arrows. */
function createOption(frame: StepFrame, verdict: Omit<ChoiceOption, 'content'>): ChoiceOption {
  const electrons = frame.electrons.map((shape) => ({ ...shape, isMoving: false }));
  return { content: { frame: { ...frame, electrons } }, ...verdict };
}

function createReversedOption(step: MechanismStep, frame: StepFrame): ChoiceOption {
  const arrows = step.arrows.map((arrow) => ({ ...arrow, from: arrow.to, to: arrow.from }));
  const shapes = frame.arrows.map(({ points }, index) =>
    createArrowShape([...points].reverse(), arrows[index].electronCount === 1),
  );
  return createOption(
    { ...frame, arrows: shapes, description: describeStep({ ...step, arrows }) },
    {
      isCorrect: false,
      reason:
        'These arrows run backward. An arrow starts where electrons already are, on an atom or in a bond, and points to where they go.',
    },
  );
}

function createIncompleteOption(step: MechanismStep, frame: StepFrame): ChoiceOption {
  const missingArrow = describeStep({ ...step, arrows: step.arrows.slice(-1) });
  return createOption(
    {
      ...frame,
      arrows: frame.arrows.slice(0, -1),
      description: describeStep({ ...step, arrows: step.arrows.slice(0, -1) }),
    },
    { isCorrect: false, reason: `One arrow is missing, so the step cannot finish. ${missingArrow}` },
  );
}

/** Steps that differ only in stereochemistry, or in which of two equivalent atoms reacts, are the same answer. */
function isSameOutcome(first: MechanismStep, second: MechanismStep): boolean {
  const otherProducts = findStepChanges(second).products;
  return findStepChanges(first).products.every((product) =>
    otherProducts.some((other) => hasSameConstitution(product, other)),
  );
}

/** Returns the one-step pathways that compete with the stage's only step and lead somewhere else. */
function listCompetingOptions({ steps, traps, reactant }: StageView): ChoiceOption[] {
  if (steps.length > 1) return [];
  const competingTraps = traps.filter(
    (trap) => trap.steps.length === 1 && trap.steps[0].arrows.length > 0 && !isSameOutcome(trap.steps[0], steps[0]),
  );
  return uniqueWith(competingTraps, (first, second) => isSameOutcome(first.steps[0], second.steps[0])).map((trap) =>
    createOption(layOutMechanism({ steps: trap.steps, reactant }).getFrame(0), {
      isCorrect: false,
      reason: `${trap.title}. ${trap.reason}`,
    }),
  );
}

/** Returns the right arrows of the stage's first step, and then at least two wrong sets, a competing pathway first. */
export function listArrowOptions(stage: StageView, random: RandomSource): ChoiceOption[] {
  const [step] = stage.steps;
  const frame = layOutMechanism(stage).getFrame(0);
  const competingOptions = shuffle(listCompetingOptions(stage), random);
  const alteredOptions = [createReversedOption(step, frame), createIncompleteOption(step, frame)];
  return [
    createOption(frame, { isCorrect: true, reason: step.caption }),
    ...competingOptions.slice(0, 1),
    ...shuffle([...competingOptions.slice(1), ...alteredOptions], random),
  ];
}
