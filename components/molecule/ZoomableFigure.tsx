import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal, type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Picture } from '../../services/depiction/picture';
import type { Point } from '../../utils/geometry';
import type { ColorRole } from '../theme/colors';
import { SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MoleculeView } from './MoleculeView';

const MAX_ZOOM = 5;
const FULL_SCREEN_BOND_LENGTH = 100;

interface FigureContent {
  panels: readonly { picture: Picture; caption?: string }[];
  highlightColor?: ColorRole;
}

/** Keeps the zoomed figure's edges outside the stage. At 1× the figure stays centered. */
function clampOffset({ x, y }: Point, zoom: number, stageSize: { width: number; height: number }): Point {
  'worklet';
  const maxX = ((zoom - 1) * stageSize.width) / 2;
  const maxY = ((zoom - 1) * stageSize.height) / 2;
  return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

function FullScreenFigure({ panels, highlightColor, onClose }: FigureContent & { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  const zoom = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
      offset.set(clampOffset(offset.get(), zoom.get(), stageSize));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      offset.set(clampOffset({ x: offset.get().x + changeX, y: offset.get().y + changeY }, zoom.get(), stageSize));
    }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }, { scale: zoom.get() }],
  }));
  return (
    <Modal
      aria-label="Enlarged figure"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.screen, { paddingTop: insets.top + SPACE.sm, paddingBottom: insets.bottom + SPACE.lg }]}
      >
        <View style={styles.closeButton}>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <GestureDetector gesture={gesture}>
          <View style={styles.stage} onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}>
            <Animated.View style={[styles.panels, zoomStyle]}>
              {panels.map(({ picture, caption }, index) => (
                <View key={index} style={styles.panel}>
                  <MoleculeView
                    picture={picture}
                    highlightColor={highlightColor}
                    maxBondLength={FULL_SCREEN_BOND_LENGTH}
                    maxHeight={(0.72 * stageSize.height) / panels.length}
                  />
                  {caption !== undefined && (
                    <Text variant="label" color="textSecondary">
                      {caption}
                    </Text>
                  )}
                </View>
              ))}
            </Animated.View>
          </View>
        </GestureDetector>
        <Text variant="caption" color="textSecondary" isCentered>
          Pinch to zoom
        </Text>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Shows `children` as a button that opens `panels` full screen, with pinch zoom. */
export function ZoomableFigure({
  children,
  style,
  ...content
}: FigureContent & { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable accessibilityHint="Opens the figure full screen" onPress={() => setIsOpen(true)} style={style}>
        {children}
      </Touchable>
      {isOpen && <FullScreenFigure {...content} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  closeButton: { paddingHorizontal: SPACE.lg },
  stage: { flex: 1, overflow: 'hidden' },
  panels: { flex: 1, justifyContent: 'space-evenly', padding: SPACE.lg },
  panel: { alignItems: 'center', gap: SPACE.xs },
}));
