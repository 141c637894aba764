import { createTimeline, getArrowProgress, getMorphProgress, getPictureOpacity } from './timeline';

const timeline = createTimeline(3);

function getArrowProgresses(elapsedMs: number): number[] {
  return [0, 1, 2].map((index) => getArrowProgress(timeline, elapsedMs, index));
}

test('the arrows draw one after another', () => {
  expect(getArrowProgresses(1400)).toEqual([1, 0.5, 0]);
});

test('no atom moves until every arrow is drawn', () => {
  expect(getArrowProgresses(timeline.morphStartMs)).toEqual([1, 1, 1]);
  expect(getMorphProgress(timeline, timeline.morphStartMs)).toBe(0);
});

test('the result is complete when the morph ends', () => {
  expect(getMorphProgress(timeline, timeline.morphEndMs)).toBe(1);
});

test('a step ends on its reactants, fully visible', () => {
  expect([getMorphProgress(timeline, timeline.endMs), getPictureOpacity(timeline, timeline.endMs)]).toEqual([0, 1]);
});
