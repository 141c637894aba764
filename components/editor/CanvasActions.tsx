import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { Drawing } from '../../database/schemas';
import { getDraftEditor } from '../../services/editor/draftEditor';
import { EMPTY_DRAWING } from '../../services/editor/drawingGraph';
import { drawTemplate } from '../../services/editor/templates';
import { useServices } from '../app/AppServices';
import { MIN_TOUCH_SIZE, SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { TemplateSheet } from './TemplateSheet';

/** In points at the default text size. Below it the label of Templates does not fit beside the other buttons. */
const MIN_LABELED_WIDTH = 320;

/** The row at the top of the canvas: templates, clear, undo and redo. */
export function CanvasActions({ isEmpty, onReplace }: { isEmpty: boolean; onReplace: () => void }): ReactElement {
  const editor = getDraftEditor(useServices().database);
  const { undoStack, redoStack } = useStore(editor.store);
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const replaceDrawing = (drawing: Drawing): void => {
    setIsChoosingTemplate(false);
    editor.replaceDrawing(drawing);
    onReplace();
  };
  return (
    <View style={styles.row}>
      <Button
        label="Templates"
        variant="secondary"
        icon={LayoutGrid}
        isCompact
        isLabelHidden={width / fontScale < MIN_LABELED_WIDTH}
        onPress={() => setIsChoosingTemplate(true)}
        style={styles.templates}
      />
      <IconButton
        icon={Trash2}
        label="Clear drawing"
        isDisabled={isEmpty}
        onPress={() => replaceDrawing(EMPTY_DRAWING)}
      />
      <IconButton icon={Undo2} label="Undo" isDisabled={undoStack.length === 0} onPress={editor.undo} />
      <IconButton icon={Redo2} label="Redo" isDisabled={redoStack.length === 0} onPress={editor.redo} />
      {isChoosingTemplate && (
        <TemplateSheet
          onSelect={(template) => replaceDrawing(drawTemplate(template))}
          onClose={() => setIsChoosingTemplate(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs, pointerEvents: 'box-none' },
  templates: { minWidth: MIN_TOUCH_SIZE, flexShrink: 1, marginRight: 'auto', gap: SPACE.xs, paddingHorizontal: 10 },
});
