import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { StepFrame } from '../../services/mechanism/stepFrame';
import { MechanismStepPicture } from '../mechanism/MechanismStepPicture';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

const MAX_BOND_LENGTH = 32;
const MIN_HEIGHT = 104;
const PADDING = SPACE.sm;

/** Returns the bond length, in points, at which `frame` fits a tile of `width`. */
export function getTileBondLength({ stillBounds: { minX, maxX } }: StepFrame, width: number): number {
  return Math.min(MAX_BOND_LENGTH, (width - 2 * PADDING) / (maxX - minX));
}

interface StepTileProps {
  frame: StepFrame;
  width: number;
  maxHeight?: number;
}

/** A step's picture on a tinted ground, as high as the picture needs at `width`. */
export function StepTile({ frame, width, maxHeight = 140 }: StepTileProps): ReactElement {
  const styles = useStyles();
  const pictureHeight = (frame.stillBounds.maxY - frame.stillBounds.minY) * getTileBondLength(frame, width);
  const height = Math.min(maxHeight, Math.max(MIN_HEIGHT, pictureHeight + 2 * PADDING));
  return (
    <View style={[styles.tile, { width, height }]}>
      <MechanismStepPicture frame={frame} maxBondLength={MAX_BOND_LENGTH} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexShrink: 1,
    maxWidth: '100%',
    padding: PADDING,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.background,
  },
}));
