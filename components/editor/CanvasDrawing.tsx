import type { ReactElement } from 'react';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { type Scene, type Segment, STROKE_WIDTH } from '../../services/depiction/scene/scene';
import type { CanvasSize, Viewport } from '../../services/editor/viewport';
import type { Point } from '../../utils/geometry';
import { SceneShapes } from '../molecule/SceneShapes';
import { formatSegments, SVG_SCALE } from '../molecule/svgPaths';
import { useColors } from '../theme/useTheme';

const AnimatedGroup = Animated.createAnimatedComponent(G);

const GRID_SPACING = 22;
const LINE_WIDTH = STROKE_WIDTH * SVG_SCALE;
const RADII = { invalidAtom: 0.36, dragStart: 0.09, dragEnd: 0.42 };

function getCircleProps({ x, y }: Point, radius: number): { cx: number; cy: number; r: number } {
  return { cx: x * SVG_SCALE, cy: y * SVG_SCALE, r: radius * SVG_SCALE };
}

/** Each row of dots is one line with round dashes of almost no length. */
function DotGrid({ width, height }: CanvasSize): ReactElement {
  const rows = Array.from(
    { length: Math.ceil(height / GRID_SPACING) },
    (_, index) => `M${(width % GRID_SPACING) / 2} ${(index + 0.5) * GRID_SPACING}H${width}`,
  );
  return (
    <Path
      d={rows.join('')}
      stroke={useColors().border}
      strokeWidth={2}
      strokeLinecap="round"
      strokeDasharray={[0.01, GRID_SPACING - 0.01]}
    />
  );
}

function PreviewBonds({ segments }: { segments: readonly Segment[] }): ReactElement {
  const { accent } = useColors();
  return (
    <G>
      <Circle {...getCircleProps(segments[0].to, RADII.dragEnd)} fill={accent} fillOpacity={0.16} />
      <Path
        d={formatSegments(segments)}
        fill="none"
        stroke={accent}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeDasharray={[LINE_WIDTH / 2, 2 * LINE_WIDTH]}
      />
      <Circle {...getCircleProps(segments[0].from, RADII.dragStart)} fill={accent} />
    </G>
  );
}

interface CanvasDrawingProps {
  size: CanvasSize;
  viewport: SharedValue<Viewport>;
  scene: Scene;
  invalidAtoms: readonly Point[];
  previewSegments?: readonly Segment[];
}

export function CanvasDrawing({
  size,
  viewport,
  scene,
  invalidAtoms,
  previewSegments,
}: CanvasDrawingProps): ReactElement {
  const colors = useColors();
  const animatedProps = useAnimatedProps(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / SVG_SCALE }] };
  });
  return (
    <Svg width={size.width} height={size.height}>
      <DotGrid {...size} />
      <AnimatedGroup animatedProps={animatedProps}>
        {invalidAtoms.map((atom, index) => (
          <Circle
            key={index}
            {...getCircleProps(atom, RADII.invalidAtom)}
            fill={colors.errorTint}
            stroke={colors.error}
            strokeWidth={0.8 * LINE_WIDTH}
          />
        ))}
        <SceneShapes scene={scene} />
        {previewSegments && <PreviewBonds segments={previewSegments} />}
      </AnimatedGroup>
    </Svg>
  );
}
