import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const MAX_FONT_SCALE = 1.3;

interface DrawingStatusProps {
  /** Replaces everything else. */
  problemMessage?: string;
  formula?: string;
  groupNames: readonly string[];
  notice?: string;
}

export function DrawingStatus({ problemMessage, formula, groupNames, notice }: DrawingStatusProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(problemMessage ?? notice);
  if (problemMessage !== undefined) {
    return (
      <View role="alert" accessible style={[styles.status, styles.problem]}>
        <Icon source={CircleAlert} size={18} color="error" />
        <Text variant="badge" color="error" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.problemText}>
          {problemMessage}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.status}>
      {notice !== undefined && (
        <Text variant="badge" color="accent" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {notice}
        </Text>
      )}
      {formula !== undefined && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={notice === undefined ? 2 : 1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formula}
          </Text>
          {groupNames.length > 0 && ` · ${groupNames.join(', ')}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: SPACE.sm,
    pointerEvents: 'none',
  },
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.sm,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.errorTint,
  },
  problemText: { flex: 1 },
}));
