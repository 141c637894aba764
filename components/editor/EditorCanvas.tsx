import Scan from 'lucide-react-native/icons/scan';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { Drawing } from '../../database/schemas';
import { buildEditorScene, findFormula, getDrawingDetails } from '../../services/editor/describeDrawing';
import { getDraftEditor } from '../../services/editor/draftEditor';
import type { Tool } from '../../services/editor/tools';
import { validateDrawing } from '../../services/editor/validateDrawing';
import { isDefined } from '../../utils/collections';
import { useServices } from '../app/AppServices';
import { SPACE } from '../theme/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { CanvasActions } from './CanvasActions';
import { CanvasDrawing } from './CanvasDrawing';
import { CanvasHint } from './CanvasHint';
import { DragLoupe } from './DragLoupe';
import { DrawingStatus } from './DrawingStatus';
import { useStrokeGesture } from './useStrokeGesture';
import { useViewport } from './useViewport';

interface EditorCanvasProps {
  drawing: Drawing;
  tool: Tool;
  /** Called after the drawing was cleared or a template was loaded. */
  onReplace: () => void;
}

export function EditorCanvas({ drawing, tool, onReplace }: EditorCanvasProps): ReactElement {
  const editor = getDraftEditor(useServices().database);
  const { notice } = useStore(editor.store);
  const { viewport, size, gesture: viewportGesture, onLayout, fitDrawing } = useViewport();
  const { gesture: strokeGesture, preview } = useStrokeGesture(tool, viewport);
  const gesture = useMemo(() => Gesture.Simultaneous(strokeGesture, viewportGesture), [strokeGesture, viewportGesture]);

  const deferredDrawing = useDeferredValue(drawing);
  const { groupNames, stereoLabels } = useMemo(() => getDrawingDetails(deferredDrawing), [deferredDrawing]);
  const scene = useMemo(() => buildEditorScene(drawing, stereoLabels), [drawing, stereoLabels]);
  const problems = validateDrawing(drawing);
  const formula = findFormula(drawing);
  const isEmpty = drawing.atoms.length === 0;
  const description = ['Drawing canvas', formula, ...groupNames, ...stereoLabels.map(({ text }) => text)];

  const showReplacement = (): void => {
    fitDrawing();
    onReplace();
  };
  const tidyDrawing = (): void => {
    editor.tidy();
    fitDrawing();
  };

  return (
    <Card isFlush style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={description.filter(isDefined).join(', ')}
          collapsable={false}
          onLayout={onLayout}
          style={StyleSheet.absoluteFill}
        >
          {size && (
            <CanvasDrawing
              size={size}
              viewport={viewport}
              scene={scene}
              invalidAtoms={drawing.atoms.filter(({ id }) => problems.some(({ atomIds }) => atomIds.includes(id)))}
              previewSegments={preview?.segments}
            />
          )}
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <CanvasActions isEmpty={isEmpty} onReplace={showReplacement} />
        <CanvasHint tool={tool} isEmpty={isEmpty && !preview} canvasHeight={preview || !size ? 0 : size.height} />
        <View style={styles.bottomRow}>
          <DrawingStatus
            problemMessage={isEmpty ? undefined : problems[0]?.message}
            formula={formula}
            groupNames={groupNames}
            notice={notice}
          />
          {problems.length === 0 && <IconButton icon={WandSparkles} label="Tidy drawing" onPress={tidyDrawing} />}
          {!isEmpty && <IconButton icon={Scan} label="Fit to screen" onPress={fitDrawing} />}
        </View>
      </View>
      {preview && size && <DragLoupe preview={preview} size={size} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  controls: { flex: 1, padding: 6, pointerEvents: 'box-none' },
  bottomRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xs, pointerEvents: 'box-none' },
});
