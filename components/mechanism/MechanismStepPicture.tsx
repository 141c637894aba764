import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { StepFrame } from '../../services/mechanism/stepFrame';
import { SceneShapes } from '../molecule/SceneShapes';
import { formatPolygon } from '../molecule/svgPaths';
import { ElectronDots, formatPolyline, HEAD_PROPS, SHAFT_PROPS } from './arrowParts';
import { FigureCanvas } from './FigureCanvas';
import { useFigureColors } from './useFigureColors';

interface MechanismStepPictureProps {
  frame: StepFrame;
  /** In points. */
  maxBondLength?: number;
}

/** A step's reactants and arrows, as a still picture. It fills its parent, which must have a size. */
export const MechanismStepPicture = memo(function MechanismStepPicture({
  frame,
  maxBondLength = 36,
}: MechanismStepPictureProps): ReactElement {
  const colors = useFigureColors();
  return (
    <FigureCanvas bounds={frame.stillBounds} description={frame.description} maxBondLength={maxBondLength}>
      <SceneShapes scene={frame.before.scene} />
      {frame.electrons.map((electrons, index) => (
        <ElectronDots key={index} electrons={electrons} colors={colors} />
      ))}
      {frame.arrows.map(({ shaft, head }, index) => (
        <G key={index} stroke={colors.arrow}>
          <Path {...SHAFT_PROPS} d={formatPolyline(shaft)} />
          <Path {...HEAD_PROPS} d={formatPolygon(head)} fill={colors.arrow} />
        </G>
      ))}
    </FigureCanvas>
  );
});
