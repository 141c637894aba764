import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { buildScene } from '../../services/depiction/scene/buildScene';
import { type CanvasSize, toCanvasPoint } from '../../services/editor/viewport';
import { getBounds, interpolatePoints } from '../../utils/geometry';
import { SceneShapes } from '../molecule/SceneShapes';
import { formatViewBox } from '../molecule/svgPaths';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import type { PositionedPreview } from './useStrokeGesture';

const LOUPE_SIZE = 96;
/** The distance that the loupe keeps from the aimed bond, in points. */
const FINGER_CLEARANCE = 48;
/** In bond lengths. */
const VIEW_RADIUS = 1.4;

/** Shows the result of a drag above the finger that hides it, or in the far top corner where there is no room above. */
export function DragLoupe({ preview, size }: { preview: PositionedPreview; size: CanvasSize }): ReactElement {
  const styles = useStyles();
  const [{ from, to }] = preview.segments;
  const [start, end] = [from, to].map((point) => toCanvasPoint(preview.viewport, point));
  const top = Math.min(start.y, end.y) - FINGER_CLEARANCE - LOUPE_SIZE;
  const maxLeft = size.width - LOUPE_SIZE - SPACE.sm;
  const position =
    top >= SPACE.sm
      ? { top, left: Math.min(maxLeft, Math.max(SPACE.sm, end.x - LOUPE_SIZE / 2)) }
      : { top: SPACE.sm, left: end.x > size.width / 2 ? SPACE.sm : maxLeft };
  return (
    <View role="img" aria-label="Preview of the new bond" accessible style={[styles.loupe, position]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={formatViewBox(getBounds([interpolatePoints(from, to, 0.7)], VIEW_RADIUS))}
      >
        <SceneShapes scene={{ ...buildScene(preview.drawing), highlights: preview.segments }} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  loupe: {
    position: 'absolute',
    width: LOUPE_SIZE,
    height: LOUPE_SIZE,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
}));
