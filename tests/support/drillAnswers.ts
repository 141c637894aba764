import { getReaction } from '../../data/reactions';
import { buildProductQuestion } from '../../services/drill/productQuestion';
import { createSeededRandom } from './seededRandom';

/** Returns the spoken description of the right choice and of the wrong ones, and the step titles in their order. */
export function getDrillAnswers(reactionId: string, exampleIndex: number) {
  const { choices, stage } = buildProductQuestion(
    getReaction(reactionId).examples[exampleIndex],
    createSeededRandom(1),
  );
  return {
    rightChoice: choices.filter(({ mistake }) => !mistake)[0],
    wrongChoices: choices.filter(({ mistake }) => mistake),
    stepTitles: stage.steps.map(({ title }) => title),
  };
}
