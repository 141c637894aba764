import { getReaction } from '../../data/reactions';
import { createSeededRandom } from '../../tests/support/seededRandom';
import { layOutMechanism } from '../mechanism/layOutMechanism';
import { presentExample } from '../result/presentPrediction';
import type { StepCard } from './exercise';
import { areLookAlikes, gradeOrder, moveCard, shuffleCards } from './ordering';

const [SN1_STAGE] = presentExample(getReaction('sn1').examples[0]);

interface CardOptions {
  swappableIndexes?: number[];
  /** By step index. */
  lookAlikeIndexes?: number[];
}

function createCards(order: number[], { swappableIndexes = [], lookAlikeIndexes }: CardOptions = {}): StepCard[] {
  return order.map((stepIndex) => ({
    stepIndex,
    lookAlikeIndex: lookAlikeIndexes?.[stepIndex] ?? stepIndex,
    step: { ...SN1_STAGE.steps[0], isSwappableWithNext: swappableIndexes.includes(stepIndex) },
    frame: layOutMechanism(SN1_STAGE).getFrame(0),
  }));
}

test('the mechanism’s own order is right', () => {
  expect(gradeOrder(createCards([0, 1, 2]))).toEqual({ orderCorrect: true, wrongPositions: [] });
});

test('only the misplaced cards are wrong', () => {
  expect(gradeOrder(createCards([1, 0, 2]))).toEqual({ orderCorrect: false, wrongPositions: [0, 1] });
});

test('steps that are marked as equivalent may be swapped', () => {
  expect(gradeOrder(createCards([0, 2, 1, 3], { swappableIndexes: [1] })).orderCorrect).toBe(true);
});

test('a swappable step may not be swapped with its other neighbor', () => {
  expect(gradeOrder(createCards([1, 0, 2, 3], { swappableIndexes: [1] })).orderCorrect).toBe(false);
});

test('an allowed swap is not flagged beside a mistake', () => {
  expect(gradeOrder(createCards([3, 2, 1, 0], { swappableIndexes: [1] })).wrongPositions).toEqual([0, 3]);
});

test('cards that look alike are accepted in either order', () => {
  expect(gradeOrder(createCards([2, 1, 0], { lookAlikeIndexes: [0, 1, 0] })).orderCorrect).toBe(true);
});

test('steps with one title on the same molecules look alike', () => {
  expect(areLookAlikes(SN1_STAGE.steps[0], { ...SN1_STAGE.steps[0], caption: 'Another caption' })).toBe(true);
});

test('steps with one title on different molecules do not look alike', () => {
  const [first, second] = SN1_STAGE.steps;
  expect(areLookAlikes(first, { ...second, title: first.title })).toBe(false);
});

test('a shuffle that leaves the cards in order is rotated', () => {
  expect(shuffleCards(createCards([0, 1, 2]), () => 0)?.map(({ stepIndex }) => stepIndex)).toEqual([1, 2, 0]);
});

test('two swappable cards have no wrong order', () => {
  expect(shuffleCards(createCards([0, 1], { swappableIndexes: [0] }), createSeededRandom(1))).toBeUndefined();
});

test('a moved card takes the requested position', () => {
  expect(moveCard(createCards([0, 1, 2]), 2, 1).map(({ stepIndex }) => stepIndex)).toEqual([0, 2, 1]);
});
