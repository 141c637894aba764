import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { PanGesture, TapGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { fitViewport, toCanvasPoint } from '../../services/editor/viewport';
import { getTouchPoints, type Touch } from './editorTouches';
import { renderApp } from './renderApp';

/** Large enough that no test drawing makes the viewport move. */
const CANVAS_SIZE = { width: 1000, height: 1000 };

/** Renders the Editor, and adds `drawTouches`, which sends touches through its gesture handlers. */
export async function renderEditor(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: '/editor', ...options });
  const viewport = fitViewport(app.database.draft.get().drawing, CANVAS_SIZE);
  const canvas = await screen.findByRole('img', { name: /^Drawing canvas/ });
  fireEvent(canvas, 'layout', { nativeEvent: { layout: CANVAS_SIZE } });

  async function drawTouches(touches: readonly Touch[]) {
    for (const touch of touches) {
      if (typeof touch === 'string') {
        await app.user.press(screen.getByRole('radio', { name: touch }));
      } else {
        const [start, end] = getTouchPoints(app.database.draft.get().drawing, touch).map((point) =>
          toCanvasPoint(viewport, point),
        );
        await act(async () => {
          if ('tap' in touch) fireGestureHandler<TapGesture>(getByGestureTestId('canvas-tap'), [start]);
          else fireGestureHandler<PanGesture>(getByGestureTestId('canvas-drag'), [start, end, end]);
        });
      }
      // Gesture Handler receives the callbacks of a new render asynchronously.
      await act(() => jest.advanceTimersByTimeAsync(0));
    }
  }
  return { ...app, drawTouches };
}
