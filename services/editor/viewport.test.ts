import { drawSmiles } from '../../dev/scenarios/scenario';
import { countVisibleAtoms, DEFAULT_SCALE, fitViewport, MAX_SCALE, toDrawingPoint, zoomViewport } from './viewport';

const SMALL_CANVAS = { width: 286, height: 260 };

test('a small molecule is not enlarged to fit', () => {
  expect(fitViewport(drawSmiles('CC'), SMALL_CANVAS).scale).toBe(DEFAULT_SCALE);
});

test.each([10, 60])('a fitted chain of %i atoms is entirely visible', (atomCount) => {
  const drawing = drawSmiles('C'.repeat(atomCount));
  expect(countVisibleAtoms(drawing, fitViewport(drawing, SMALL_CANVAS), SMALL_CANVAS)).toBe(atomCount);
});

test('zooming keeps the point between the fingers in position', () => {
  const focalPoint = { x: 200, y: 50 };
  expect(toDrawingPoint(zoomViewport({ x: 100, y: 100, scale: 50 }, focalPoint, 2), focalPoint)).toEqual({
    x: 2,
    y: -1,
  });
});

test('zooming stops at MAX_SCALE', () => {
  expect(zoomViewport({ x: 0, y: 0, scale: 50 }, { x: 0, y: 0 }, 100).scale).toBe(MAX_SCALE);
});
