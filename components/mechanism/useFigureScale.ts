import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH } from '../theme/tokens';

/** The widest window that draws figures at their phone size. */
const MAX_PHONE_WIDTH = 430;

/** Returns 1 on a phone, and the factor by which a figure grows to fill its card on a tablet. */
export function useFigureScale(): number {
  return Math.max(1, Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) / MAX_PHONE_WIDTH);
}
