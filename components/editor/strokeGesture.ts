import { type ComposedGesture, Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';

import type { Stroke } from '../../services/editor/applyStroke';
import { getHitRadius, toDrawingPoint, type Viewport } from '../../services/editor/viewport';
import type { Point } from '../../utils/geometry';

/** In points. A touch is a tap up to this distance, and a drag beyond it. */
const MAX_TAP_DISTANCE = 10;
const MAX_TAP_DURATION_MS = 10_000;

interface StrokeHandlers {
  getViewport: () => Viewport;
  /** Receives the unfinished stroke, and undefined once it has ended or was cancelled. */
  onMove: (stroke: Stroke | undefined) => void;
  onFinish: (stroke: Stroke) => void;
}

/** Turns a one-finger tap or drag into a stroke. A second finger cancels it. Edits are JavaScript, so it runs there. */
export function createStrokeGesture({ getViewport, onMove, onFinish }: StrokeHandlers): ComposedGesture {
  let dragStart: Point = { x: 0, y: 0 };
  let isMultiTouch = false;

  const createStroke = (start: Point, end: Point): Stroke => {
    const viewport = getViewport();
    return {
      start: toDrawingPoint(viewport, start),
      end: toDrawingPoint(viewport, end),
      hitRadius: getHitRadius(viewport),
    };
  };
  const countTouches = ({ numberOfTouches }: GestureTouchEvent): void => {
    isMultiTouch = numberOfTouches > 1;
    if (isMultiTouch) onMove(undefined);
  };

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onTouchesDown(countTouches)
    .onEnd((point, isCompleted) => {
      if (isCompleted && !isMultiTouch) onFinish(createStroke(point, point));
    });
  const drag = Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE)
    .maxPointers(1)
    .onTouchesDown(countTouches)
    .onBegin(({ x, y }) => {
      dragStart = { x, y };
    })
    .onUpdate((point) => {
      if (!isMultiTouch) onMove(createStroke(dragStart, point));
    })
    .onEnd((point, isCompleted) => {
      if (isCompleted && !isMultiTouch) onFinish(createStroke(dragStart, point));
    })
    .onFinalize(() => onMove(undefined));
  return Gesture.Race(drag, tap);
}
