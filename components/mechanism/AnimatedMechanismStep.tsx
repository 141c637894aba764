import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { createMorph } from '../../services/mechanism/morph';
import type { StepFrame } from '../../services/mechanism/stepFrame';
import { createTimeline, getMorphProgress, getPictureOpacity } from '../../services/mechanism/timeline';
import { AnimatedArrow } from './AnimatedArrow';
import { FigureCanvas } from './FigureCanvas';
import { MorphingShapes } from './MorphingShapes';
import { useFigureColors } from './useFigureColors';
import { useFigureScale } from './useFigureScale';
import { type Playback, usePlaybackClock } from './usePlaybackClock';

interface AnimatedMechanismStepProps {
  frame: StepFrame;
  playback?: Playback;
  /** In points, on a phone. */
  maxBondLength?: number;
}

/**
 * Plays one step from when it mounts, so a new `key` replays it or starts another frame. It fills its parent, which must
 * have a size.
 */
export const AnimatedMechanismStep = memo(function AnimatedMechanismStep({
  frame,
  playback = 'once',
  maxBondLength = 68,
}: AnimatedMechanismStepProps): ReactElement {
  const colors = useFigureColors();
  const scale = useFigureScale();
  const timeline = useMemo(() => createTimeline(frame.arrows.length), [frame]);
  const elapsedMs = usePlaybackClock(playback, timeline);
  const progress = useDerivedValue(() => getMorphProgress(timeline, elapsedMs.get()));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: getPictureOpacity(timeline, elapsedMs.get()) }));
  return (
    <Animated.View style={[styles.fill, fadeStyle]}>
      <FigureCanvas bounds={frame.bounds} description={frame.description} maxBondLength={scale * maxBondLength}>
        <MorphingShapes morph={createMorph(frame)} progress={progress} colors={colors} />
        {frame.arrows.map((arrow, index) => (
          <AnimatedArrow
            key={index}
            arrow={arrow}
            index={index}
            color={colors.arrow}
            timeline={timeline}
            elapsedMs={elapsedMs}
          />
        ))}
      </FigureCanvas>
    </Animated.View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1, alignSelf: 'stretch' } });
