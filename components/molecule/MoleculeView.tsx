import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Picture } from '../../services/depiction/picture';
import { SceneShapes, type SceneShapesProps } from './SceneShapes';
import { formatViewBox } from './svgPaths';

export interface MoleculeViewProps extends Omit<SceneShapesProps, 'scene'> {
  picture: Picture;
  /** In points. The picture shrinks below it to fit the available width and `maxHeight`. */
  maxBondLength: number;
  maxHeight?: number;
}

export const MoleculeView = memo(function MoleculeView({
  picture: { scene, description },
  maxBondLength,
  maxHeight = Infinity,
  ...colorProps
}: MoleculeViewProps): ReactElement {
  const width = scene.bounds.maxX - scene.bounds.minX;
  const height = scene.bounds.maxY - scene.bounds.minY;
  const bondLength = Math.min(maxBondLength, maxHeight / height);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ width: width * bondLength, maxWidth: '100%', flexShrink: 1 }}
    >
      {/* Yoga applies aspectRatio before maxWidth, so one view with both would keep its unshrunk height. */}
      <View style={{ width: '100%', aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={formatViewBox(scene.bounds)}>
          <SceneShapes scene={scene} {...colorProps} />
        </Svg>
      </View>
    </View>
  );
});
