import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../theme/useTheme';
import { Text } from '../ui/Text';

/** A reaction arrow with the reagent above it and the conditions below. */
export function ReactionArrow({ lines: [above, ...below] }: { lines: readonly string[] }): ReactElement {
  const color = useColors().text;
  return (
    <View style={styles.container}>
      <Text variant="badge" isCentered maxFontSizeMultiplier={1.2}>
        {above}
      </Text>
      <View style={styles.arrow}>
        <View style={[styles.shaft, { backgroundColor: color }]} />
        <Svg aria-hidden width={9} height={12} viewBox="0 0 9 12">
          <Path
            d="M1.5 2 L7.5 6 L1.5 10"
            fill="none"
            stroke={color}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="badge" color="textSecondary" isCentered maxFontSizeMultiplier={1.2} style={styles.conditions}>
        {below.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minWidth: 76, maxWidth: '48%' },
  arrow: { flexDirection: 'row', alignItems: 'center' },
  shaft: { flex: 1, height: 1.5, marginRight: -7, borderRadius: 1 },
  conditions: { minHeight: 18 },
});
