import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  type CanvasSize,
  countVisibleAtoms,
  DEFAULT_SCALE,
  fitViewport,
  type Viewport,
  zoomViewport,
} from '../../services/editor/viewport';
import { useServices } from '../app/AppServices';
import { useStored } from '../app/useStored';

const FIT_DURATION_MS = 200;

export interface ViewportControls {
  viewport: SharedValue<Viewport>;
  /** Undefined until the canvas is laid out. */
  size: CanvasSize | undefined;
  /** Two-finger pan and zoom, on the UI thread. */
  gesture: ComposedGesture;
  onLayout: (event: LayoutChangeEvent) => void;
  fitDrawing: () => void;
}

/** Keeps the whole drawing in view, until the student pans or zooms. It then refits only when no atom is in view. */
export function useViewport(): ViewportControls {
  const { draft } = useServices().database;
  const { drawing } = useStored('draft');
  const viewport = useSharedValue<Viewport>({ x: 0, y: 0, scale: DEFAULT_SCALE });
  const isManual = useSharedValue(false);
  const [size, setSize] = useState<CanvasSize>();
  const checkedDrawing = useRef(drawing);

  const fitDrawing = useCallback(() => {
    if (!size) return;
    checkedDrawing.current = draft.get().drawing;
    isManual.set(false);
    viewport.set(withTiming({ ...fitViewport(draft.get().drawing, size) }, { duration: FIT_DURATION_MS }));
  }, [draft, isManual, size, viewport]);

  useEffect(() => {
    if (!size || drawing === checkedDrawing.current) return;
    checkedDrawing.current = drawing;
    const visibleCount = countVisibleAtoms(drawing, viewport.get(), size);
    if (visibleCount === 0 || (visibleCount < drawing.atoms.length && !isManual.get())) fitDrawing();
  }, [drawing, fitDrawing, isManual, size, viewport]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height === 0 || (layout.width === size?.width && layout.height === size.height)) return;
    isManual.set(false);
    viewport.set(fitViewport(drawing, layout));
    setSize({ width: layout.width, height: layout.height });
  };

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .minPointers(2)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { x, y, scale } = viewport.get();
        isManual.set(true);
        viewport.set({ x: x + changeX, y: y + changeY, scale });
      });
    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
      isManual.set(true);
      viewport.set(zoomViewport(viewport.get(), { x: focalX, y: focalY }, scaleChange));
    });
    return Gesture.Simultaneous(pan, pinch);
  }, [isManual, viewport]);

  return { viewport, size, gesture, onLayout, fitDrawing };
}
