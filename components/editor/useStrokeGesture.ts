import { useEffect, useMemo, useState } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { getDraftEditor } from '../../services/editor/draftEditor';
import { areDrawingsEqual } from '../../services/editor/drawingGraph';
import { previewStroke, type StrokePreview } from '../../services/editor/previewStroke';
import type { Tool } from '../../services/editor/tools';
import type { Viewport } from '../../services/editor/viewport';
import { useServices } from '../app/AppServices';
import { playSelectionHaptic } from '../ui/haptics';
import { createStrokeGesture } from './strokeGesture';

export interface PositionedPreview extends StrokePreview {
  viewport: Viewport;
}

/** Edits the draft with `tool`. The preview of a drag changes only when the drag snaps to another result. */
export function useStrokeGesture(
  tool: Tool,
  viewport: SharedValue<Viewport>,
): { gesture: ComposedGesture; preview: PositionedPreview | undefined } {
  const { database } = useServices();
  const [preview, setPreview] = useState<PositionedPreview>();

  useEffect(() => {
    if (preview) playSelectionHaptic();
  }, [preview]);

  const gesture = useMemo(
    () =>
      createStrokeGesture({
        getViewport: () => viewport.get(),
        onMove(stroke) {
          const next = stroke && previewStroke(database.draft.get().drawing, tool, stroke);
          const positioned = next && { ...next, viewport: viewport.get() };
          setPreview((current) =>
            current && next && areDrawingsEqual(current.drawing, next.drawing) ? current : positioned,
          );
        },
        onFinish(stroke) {
          getDraftEditor(database).drawStroke(tool, stroke);
          playSelectionHaptic();
        },
      }),
    [database, tool, viewport],
  );
  return { gesture, preview };
}
