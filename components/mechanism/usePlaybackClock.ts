import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { Timeline } from '../../services/mechanism/timeline';

/**
 * `once` and `loop` play the whole step. `reactants` holds the picture with its arrows, and `products` moves the atoms and
 * holds the result.
 */
export type Playback = 'once' | 'loop' | 'reactants' | 'products';

function getTimeRange(
  playback: Playback,
  { morphStartMs, morphEndMs, endMs }: Timeline,
): [startMs: number, endMs: number] {
  if (playback === 'reactants') return [morphStartMs, morphStartMs];
  if (playback === 'products') return [morphStartMs, morphEndMs];
  return [0, endMs];
}

/** Returns the time on `timeline`, which runs on the UI thread. With Reduce Motion it is at its end at once. */
export function usePlaybackClock(playback: Playback, timeline: Timeline): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const [startMs, endMs] = getTimeRange(playback, timeline);
  const elapsedMs = useSharedValue(isMotionReduced ? endMs : startMs);
  const isLooping = playback === 'loop';
  useEffect(() => {
    elapsedMs.set(isMotionReduced ? endMs : startMs);
    if (isMotionReduced) return undefined;
    const animation = withTiming(endMs, { duration: endMs - startMs, easing: Easing.linear });
    elapsedMs.set(isLooping ? withRepeat(animation, -1) : animation);
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, startMs, endMs, isLooping, isMotionReduced]);
  return elapsedMs;
}
