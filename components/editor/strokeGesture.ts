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

interface StrokeTracker {
  countTouches: (event: GestureTouchEvent) => void;
  begin: (point: Point) => void;
  move: (point: Point) => void;
  finishTap: (point: Point, isCompleted: boolean) => void;
  finishDrag: (point: Point, isCompleted: boolean) => void;
  clearPreview: () => void;
}

/** Holds the state of the current touch. Inline gesture callbacks cannot: as worklets they capture variables by value. */
function createStrokeTracker({ getViewport, onMove, onFinish }: StrokeHandlers): StrokeTracker {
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
  return {
    countTouches({ numberOfTouches }) {
      isMultiTouch = numberOfTouches > 1;
      if (isMultiTouch) onMove(undefined);
    },
    begin({ x, y }) {
      dragStart = { x, y };
    },
    move(point) {
      if (!isMultiTouch) onMove(createStroke(dragStart, point));
    },
    finishTap(point, isCompleted) {
      if (isCompleted && !isMultiTouch) onFinish(createStroke(point, point));
    },
    finishDrag(point, isCompleted) {
      if (isCompleted && !isMultiTouch) onFinish(createStroke(dragStart, point));
    },
    clearPreview: () => onMove(undefined),
  };
}

/** Turns a one-finger tap or drag into a stroke, on the JavaScript thread. A second finger cancels it. */
export function createStrokeGesture(handlers: StrokeHandlers): ComposedGesture {
  const tracker = createStrokeTracker(handlers);
  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onTouchesDown(tracker.countTouches)
    .onEnd(tracker.finishTap);
  const drag = Gesture.Pan()
    .withTestId('canvas-drag')
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE)
    .maxPointers(1)
    .onTouchesDown(tracker.countTouches)
    .onBegin(tracker.begin)
    .onUpdate(tracker.move)
    .onEnd(tracker.finishDrag)
    .onFinalize(tracker.clearPreview);
  return Gesture.Race(drag, tap);
}
