import { REACTIONS } from '../../data/reactions';
import { createSeededRandom } from '../../tests/support/seededRandom';
import { sortBy } from '../../utils/collections';
import { presentExample, type StageView } from '../result/presentPrediction';
import { explainAnswer, gradeAnswer } from './answer';
import { createExercise } from './createExercise';
import type { ChoiceOption, Exercise, StepCard } from './exercise';

const SEEDS = [1, 2, 3, 4, 5];
const POSITION_WORDS = /\b(first|second|third|last|final|finally|then|again|step \d)\b/i;

function predictStage(reactant: string, reagentId: string): StageView {
  return presentExample({ reactant, reagentIds: [reagentId], products: [] })[0];
}

function createExercises(stage: StageView): Exercise[] {
  return SEEDS.map((seed) => createExercise(stage, createSeededRandom(seed)));
}

function getCards(exercise: Exercise): readonly StepCard[] {
  return exercise.kind === 'ordering' ? exercise.cards : [];
}

function getOptions(exercise: Exercise): readonly ChoiceOption[] {
  return exercise.kind === 'ordering' ? [] : exercise.options;
}

function listReasons(stage: StageView): string {
  return createExercises(stage)
    .flatMap(getOptions)
    .map(({ reason }) => reason)
    .join('\n');
}

describe.each(REACTIONS)('every example of $id', ({ examples }) => {
  const listExercises = (): Exercise[] =>
    examples
      .flatMap(presentExample)
      .filter(({ steps }) => steps.length > 0)
      .flatMap(createExercises);

  test('can be solved', () => {
    for (const exercise of listExercises()) {
      const cards = sortBy(getCards(exercise), ({ stepIndex }) => stepIndex);
      const optionIndex = getOptions(exercise).findIndex(({ isCorrect }) => isCorrect);
      expect(gradeAnswer(exercise, { cards, optionIndex }).orderCorrect).toBe(true);
    }
  });

  test('starts unsolved', () => {
    for (const exercise of listExercises())
      expect(gradeAnswer(exercise, { cards: getCards(exercise) }).orderCorrect).toBe(false);
  });

  test('is fair: card titles name no position, and a choice has one right option among three different ones', () => {
    for (const exercise of listExercises()) {
      if (exercise.kind === 'ordering') {
        expect(exercise.cards.map(({ step }) => step.title).join('\n')).not.toMatch(POSITION_WORDS);
      } else {
        const looks = exercise.options.map(({ content }) =>
          'frame' in content ? content.frame.arrows : content.lines,
        );
        expect(new Set(looks.map((look) => JSON.stringify(look))).size).toBe(3);
        expect(exercise.options.filter(({ isCorrect }) => isCorrect)).toHaveLength(1);
      }
    }
  });
});

test('the first wrong card is explained by its own hint', () => {
  const stage = predictStage('CC(C)(C)Br', 'h2o');
  const [exercise] = createExercises(stage);
  const [departure, attack, deprotonation] = sortBy(getCards(exercise), ({ stepIndex }) => stepIndex);
  expect(explainAnswer(exercise, { cards: [departure, deprotonation, attack] })).toEqual({
    isCorrect: false,
    heading: 'Card 2 comes too early',
    message: stage.steps[2].hint,
  });
});

test('a reagent that repeats on two groups is practiced on the first', () => {
  const [exercise] = createExercises(predictStage('O=CCCCC=O', 'nabh4'));
  expect(getCards(exercise)).toHaveLength(2);
  expect(exercise.scopeNote).toBe('The reagent reacts more than once. This is the first round.');
});

test('a repeated opening step does not hide the steps that follow it', () => {
  const stage = predictStage('CC(C)(C)Br', 'h2o');
  const exercise = createExercise({ ...stage, steps: [stage.steps[0], ...stage.steps] }, createSeededRandom(1));
  expect(getCards(exercise)).toHaveLength(4);
});

test('a mechanism of more than ten steps is cut to its first ten', () => {
  const stage = predictStage('CC(C)(C)Br', 'h2o');
  const steps = Array.from({ length: 12 }, (_, index) => ({ ...stage.steps[0], title: `Title ${index}` }));
  const exercise = createExercise({ ...stage, steps }, createSeededRandom(1));
  expect(getCards(exercise)).toHaveLength(10);
  expect(exercise.scopeNote).toBe('These are the first 10 of 12 steps.');
});

test('a competing pathway is a wrong set of arrows', () => {
  expect(listReasons(predictStage('CCC(C)(C)Br', 'naoet_etoh_heat'))).toMatch(/The Hofmann alkene/);
});

test('a pathway to a stereoisomer of the product is not offered, because its arrows are equally right', () => {
  const [stage] = presentExample(REACTIONS.find(({ id }) => id === 'e2_zaitsev')!.examples[1]);
  expect(stage.traps.map(({ title }) => title)).toContain('The crowded geometry');
  expect(listReasons(stage)).not.toMatch(/The crowded geometry/);
});

test('no option colors the lone pair that moves', () => {
  const [exercise] = createExercises(predictStage('CCC(C)(C)Br', 'naoet_etoh_heat'));
  const electrons = getOptions(exercise).flatMap(({ content }) => ('frame' in content ? content.frame.electrons : []));
  expect(new Set(electrons.map(({ isMoving }) => isMoving))).toEqual(new Set([false]));
});

test('a stage without arrows asks for its bond changes', () => {
  const [exercise] = createExercises(predictStage('CC=CC', 'h2_pdc'));
  expect(getOptions(exercise).find(({ isCorrect }) => isCorrect)?.content).toEqual({
    lines: ['Loses 1 C–C π bond', 'Gains 2 C–H σ bonds'],
  });
});
