import { type RandomSource, shuffle } from '../../utils/random';
import { layOutMechanism } from '../mechanism/layOutMechanism';
import type { MechanismStep } from '../prediction/mechanism/Mechanism';
import type { StageView } from '../result/presentPrediction';
import { listArrowOptions } from './arrowOptions';
import { listBondOptions } from './bondOptions';
import { type Exercise, OPTION_COUNT } from './exercise';
import { areLookAlikes, shuffleCards } from './ordering';

/** The length of the longest library mechanism. */
const MAX_CARD_COUNT = 10;

/**
 * Returns the steps before the mechanism starts over on another group, or all steps if it does not. A repeat that other
 * steps follow, such as two deprotonations before the real reaction, is no round.
 */
function selectFirstRound(steps: readonly MechanismStep[]): readonly MechanismStep[] {
  const titles = steps.map(({ title }) => title);
  const repeatIndex = titles.findIndex(
    (title, index) =>
      index > 0 && title === titles[0] && titles.slice(index).every((later) => titles.indexOf(later) < index),
  );
  return repeatIndex === -1 ? steps : steps.slice(0, repeatIndex);
}

function describeScope(steps: readonly MechanismStep[], round: readonly MechanismStep[]): string | undefined {
  if (round.length > MAX_CARD_COUNT) return `These are the first ${MAX_CARD_COUNT} of ${steps.length} steps.`;
  return round.length < steps.length ? 'The reagent reacts more than once. This is the first round.' : undefined;
}

/** Asks for the order of the stage's steps. Where there is no wrong order, it asks for a choice among three. */
export function createExercise(stage: StageView, random: RandomSource): Exercise {
  const { steps } = stage;
  if (steps.length === 0) throw new RangeError(`stage.steps must not be empty, for reagent "${stage.reagentId}"`);
  const round = selectFirstRound(steps);
  const scopeNote = describeScope(steps, round);
  const orderedCards = round.slice(0, MAX_CARD_COUNT).map((step, stepIndex) => ({
    step,
    stepIndex,
    lookAlikeIndex: round.findIndex((other) => other === step || areLookAlikes(other, step)),
    frame: layOutMechanism(stage).getFrame(stepIndex),
  }));
  const cards = shuffleCards(orderedCards, random);
  if (cards) return { kind: 'ordering', cards, scopeNote };

  const pickOptions = <Option>(options: Option[]): Option[] => shuffle(options.slice(0, OPTION_COUNT), random);
  return steps[0].arrows.length > 0
    ? { kind: 'arrows', options: pickOptions(listArrowOptions(stage, random)), scopeNote }
    : { kind: 'bonds', options: pickOptions(listBondOptions(stage)) };
}
