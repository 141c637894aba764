import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { RADIUS, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

const TONES = {
  success: { foreground: 'success', background: 'successTint' },
  trap: { foreground: 'trap', background: 'trapTint' },
  error: { foreground: 'error', background: 'errorTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconSource;
}): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon source={icon} size={14} color={foreground} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
