import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

interface SegmentedProgressProps {
  /** What a screen reader says. */
  label: string;
  completedCount: number;
  totalCount: number;
}

export function SegmentedProgress({ label, completedCount, totalCount }: SegmentedProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.track}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < completedCount && styles.completed]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: SPACE.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.border },
  completed: { backgroundColor: colors.accent },
}));
