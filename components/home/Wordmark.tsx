import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { SPACE } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Text } from '../ui/Text';

/** The shapes of assets/images/icon.svg: a lone pair that sends a curved arrow. */
export function AppMark(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={32} height={32} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.hero} />
      <Circle cx={24} cy={71} r={5.6} fill={colors.onHero} />
      <Circle cx={39} cy={71} r={5.6} fill={colors.onHero} />
      <Path
        d="M31.5 57 C33 22 66 16 73.5 52"
        fill="none"
        stroke={colors.heroAccent}
        strokeWidth={6.4}
        strokeLinecap="round"
      />
      <Path
        d="M76 68 L63.4 50.4 L73.2 52.6 L82.4 47.6 Z"
        fill={colors.heroAccent}
        stroke={colors.heroAccent}
        strokeWidth={2.4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Wordmark(): ReactElement {
  return (
    <View style={styles.wordmark}>
      <AppMark />
      <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
        Arrowise
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
