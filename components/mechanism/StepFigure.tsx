import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StepPage } from '../../services/mechanism/playerPages';
import { SPACE } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { AnimatedMechanismStep } from './AnimatedMechanismStep';
import type { Playback } from './usePlaybackClock';

/** Large text makes the card taller instead of the drawing smaller. */
const MIN_DRAWING_HEIGHT = 154;

/** One step's animation, with the controls that replay it or hold either of its ends. */
export function StepFigure({ page }: { page: StepPage }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [playback, setPlayback] = useState<Playback>('once');
  const [replayCount, setReplayCount] = useState(0);
  const isShowingProducts = playback === 'products';
  const startLabel = page.step.arrows.length > 0 ? 'Show arrows' : 'Show start';
  const replay = (): void => {
    setPlayback('once');
    setReplayCount(replayCount + 1);
  };
  return (
    <>
      <Text variant="badge" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {page.reagentLabel}
      </Text>
      <View style={styles.drawing}>
        <AnimatedMechanismStep key={replayCount} frame={page.getFrame()} playback={playback} />
      </View>
      <View style={styles.controls}>
        <Chip
          label={isShowingProducts ? startLabel : 'Show result'}
          onPress={() => setPlayback(isShowingProducts ? 'reactants' : 'products')}
        />
        {!isMotionReduced && <IconButton icon={RotateCcw} label="Replay" onPress={replay} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { flexGrow: 1, minHeight: MIN_DRAWING_HEIGHT },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.sm },
});
