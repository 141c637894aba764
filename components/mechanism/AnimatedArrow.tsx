import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';

import { getPolylineLength } from '../../services/mechanism/arrows/curves';
import type { ArrowShape } from '../../services/mechanism/stepFrame';
import { getArrowProgress, getEasedFraction, getMorphProgress, type Timeline } from '../../services/mechanism/timeline';
import { formatPolygon, SVG_SCALE } from '../molecule/svgPaths';
import { formatPolyline, HEAD_PROPS, SHAFT_PROPS } from './arrowParts';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The fraction of an arrow's time that its shaft takes. The head appears in the rest. */
const SHAFT_FRACTION = 0.85;
/** The arrows are gone once the atoms have moved this far. */
const FADE_END_PROGRESS = 0.25;

interface AnimatedArrowProps {
  arrow: ArrowShape;
  /** The arrow's index in the order of electron flow. */
  index: number;
  color: string;
  timeline: Timeline;
  elapsedMs: SharedValue<number>;
}

export function AnimatedArrow({ arrow, index, color, timeline, elapsedMs }: AnimatedArrowProps): ReactElement {
  const length = Math.ceil(getPolylineLength(arrow.shaft) * SVG_SCALE);
  const shaftProps = useAnimatedProps(() => {
    const progress = getArrowProgress(timeline, elapsedMs.get(), index);
    const fade = getEasedFraction(getMorphProgress(timeline, elapsedMs.get()), 0, FADE_END_PROGRESS);
    return {
      strokeDashoffset: length * Math.max(0, 1 - progress / SHAFT_FRACTION),
      opacity: progress > 0 ? 1 - fade : 0,
    };
  });
  const headProps = useAnimatedProps(() => {
    const progress = getArrowProgress(timeline, elapsedMs.get(), index);
    const fade = getEasedFraction(getMorphProgress(timeline, elapsedMs.get()), 0, FADE_END_PROGRESS);
    return { opacity: getEasedFraction(progress, SHAFT_FRACTION - 0.1, 1) * (1 - fade) };
  });
  return (
    <G stroke={color}>
      <AnimatedPath
        {...SHAFT_PROPS}
        d={formatPolyline(arrow.shaft)}
        strokeDasharray={[length, length]}
        animatedProps={shaftProps}
      />
      <AnimatedPath {...HEAD_PROPS} d={formatPolygon(arrow.head)} fill={color} animatedProps={headProps} />
    </G>
  );
}
