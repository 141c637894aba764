import type { ReactElement } from 'react';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import {
  type BondShape,
  CHARGE_RADIUS,
  type ChargeShape,
  ELECTRON_RADIUS,
  HIGHLIGHT_RADIUS,
  type Scene,
  type Segment,
  STROKE_WIDTH,
  type TextShape,
} from '../../services/depiction/scene/scene';
import type { Point } from '../../utils/geometry';
import { type ColorRole, getElementColorRole } from '../theme/colors';
import { FONTS } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { formatPolygon, formatSegments, SVG_SCALE } from './svgPaths';

const CHARGE_SIGN_RADIUS = 0.55 * CHARGE_RADIUS;

function BondPaths({ bonds, color }: { bonds: readonly BondShape[]; color: string }): ReactElement {
  const lines = formatSegments(bonds.flatMap((bond) => bond.segments));
  const wedges = bonds.map(({ polygon }) => (polygon ? formatPolygon(polygon) : '')).join('');
  return (
    <G stroke={color} strokeWidth={STROKE_WIDTH * SVG_SCALE} strokeLinecap="round" strokeLinejoin="round">
      {lines !== '' && <Path d={lines} fill="none" />}
      {wedges !== '' && <Path d={wedges} fill={color} strokeWidth={(STROKE_WIDTH * SVG_SCALE) / 2} />}
    </G>
  );
}

export function SceneText({
  shape: { text, origin, fontSize },
  color,
}: {
  shape: TextShape;
  color: string;
}): ReactElement {
  return (
    <SvgText
      x={origin.x * SVG_SCALE}
      y={origin.y * SVG_SCALE}
      fontFamily={FONTS.semiBold}
      fontSize={fontSize * SVG_SCALE}
      fill={color}
    >
      {text}
    </SvgText>
  );
}

export function ChargeSymbol({
  shape: { center, charge },
  color,
}: {
  shape: ChargeShape;
  color: string;
}): ReactElement {
  const createStroke = (x: number, y: number): Segment => ({
    from: { x: center.x - x, y: center.y - y },
    to: { x: center.x + x, y: center.y + y },
  });
  const strokes = [createStroke(CHARGE_SIGN_RADIUS, 0), ...(charge > 0 ? [createStroke(0, CHARGE_SIGN_RADIUS)] : [])];
  return (
    <G fill="none" stroke={color} strokeWidth={0.6 * STROKE_WIDTH * SVG_SCALE} strokeLinecap="round">
      <Circle cx={center.x * SVG_SCALE} cy={center.y * SVG_SCALE} r={CHARGE_RADIUS * SVG_SCALE} />
      <Path d={formatSegments(strokes)} />
    </G>
  );
}

export function ElectronDot({ center, color }: { center: Point; color: string }): ReactElement {
  return <Circle cx={center.x * SVG_SCALE} cy={center.y * SVG_SCALE} r={ELECTRON_RADIUS * SVG_SCALE} fill={color} />;
}

function Highlights({ segments, color }: { segments: readonly Segment[]; color: string }): ReactElement {
  return (
    <G>
      {segments
        .filter(({ from, to }) => from === to)
        .map(({ from }, index) => (
          <Circle
            key={index}
            cx={from.x * SVG_SCALE}
            cy={from.y * SVG_SCALE}
            r={HIGHLIGHT_RADIUS * SVG_SCALE}
            fill={color}
          />
        ))}
      <Path d={formatSegments(segments)} stroke={color} strokeWidth={2 * HIGHLIGHT_RADIUS * SVG_SCALE} fill="none" />
    </G>
  );
}

export interface SceneShapesProps {
  scene: Scene;
  highlightColor?: ColorRole;
}

/** Draws a scene inside an `Svg` whose units are `SVG_SCALE` per bond length. */
export function SceneShapes({ scene, highlightColor = 'highlight' }: SceneShapesProps): ReactElement {
  const colors = useColors();
  const ink = colors.text;
  return (
    <G>
      {scene.highlights.length > 0 && <Highlights segments={scene.highlights} color={colors[highlightColor]} />}
      <BondPaths bonds={scene.bonds} color={ink} />
      {scene.circles?.map(({ center, radius }, index) => (
        <Circle
          key={index}
          cx={center.x * SVG_SCALE}
          cy={center.y * SVG_SCALE}
          r={radius * SVG_SCALE}
          fill="none"
          stroke={ink}
          strokeWidth={STROKE_WIDTH * SVG_SCALE}
        />
      ))}
      {scene.labels.map((label, index) => (
        <SceneText key={index} shape={label} color={colors[getElementColorRole(label.element)]} />
      ))}
      {scene.charges.map((shape) => (
        <ChargeSymbol key={shape.atomId} shape={shape} color={ink} />
      ))}
      {scene.radicals.map(({ atomId, center }) => (
        <ElectronDot key={atomId} center={center} color={ink} />
      ))}
      {scene.marks.map((mark, index) => (
        <SceneText key={index} shape={mark} color={mark.kind === 'stereo' ? colors.accent : ink} />
      ))}
    </G>
  );
}
