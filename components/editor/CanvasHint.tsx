import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToolHint, type Tool } from '../../services/editor/tools';
import { SPACE } from '../theme/tokens';
import { StateIllustration } from '../ui/StateIllustration';
import { Text } from '../ui/Text';

/** Below this canvas height, in points, the drawing needs all the room. */
const MIN_ROOMY_HEIGHT = 360;

interface CanvasHintProps {
  tool: Tool;
  isEmpty: boolean;
  canvasHeight: number;
}

/** Says how to start on an empty canvas, and after that what the tool does. */
export function CanvasHint({ tool, isEmpty, canvasHeight }: CanvasHintProps): ReactElement {
  const isRoomy = canvasHeight >= MIN_ROOMY_HEIGHT;
  const maxFontScale = isRoomy ? 1.3 : 1.1;
  if (!isEmpty) {
    return (
      <View style={styles.hint}>
        {isRoomy && (
          <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={maxFontScale}>
            {getToolHint(tool)}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={[styles.hint, styles.centered]}>
      {isRoomy && <StateIllustration name="empty" />}
      <Text variant="headline" isCentered maxFontSizeMultiplier={maxFontScale}>
        Tap anywhere to start
      </Text>
      <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={maxFontScale}>
        Then tap an atom to add a bond, or drag to aim it. Two fingers move and zoom.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, alignItems: 'center', gap: SPACE.sm, padding: SPACE.sm, pointerEvents: 'none' },
  centered: { justifyContent: 'center', paddingHorizontal: SPACE.xl },
});
