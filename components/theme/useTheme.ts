import { StyleSheet, useColorScheme } from 'react-native';

import { memoizeByIdentity } from '../../utils/memoize';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook for a style sheet that is built once per color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
