import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACE } from '../theme/tokens';

/** Returns the width, in points, between the paddings of an answer card. */
export function useCardContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * (SPACE.lg + SPACE.sm);
}
