import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { ARROW_STROKE_WIDTH, type ElectronShape } from '../../services/mechanism/stepFrame';
import type { Point } from '../../utils/geometry';
import { ElectronDot } from '../molecule/SceneShapes';
import { formatPoint, SVG_SCALE } from '../molecule/svgPaths';
import type { FigureColors } from './useFigureColors';

export const SHAFT_PROPS = {
  fill: 'none',
  strokeWidth: ARROW_STROKE_WIDTH * SVG_SCALE,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export const HEAD_PROPS = { strokeWidth: (ARROW_STROKE_WIDTH * SVG_SCALE) / 3, strokeLinejoin: 'round' } as const;

export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

interface ElectronDotsProps {
  electrons: Pick<ElectronShape, 'dots' | 'isMoving'>;
  colors: FigureColors;
}

export function ElectronDots({ electrons: { dots, isMoving }, colors }: ElectronDotsProps): ReactElement {
  const restingColor = dots.length === 1 ? colors.ink : colors.restingElectron;
  return (
    <G>
      {dots.map((dot, index) => (
        <ElectronDot key={index} center={dot} color={isMoving ? colors.arrow : restingColor} />
      ))}
    </G>
  );
}
