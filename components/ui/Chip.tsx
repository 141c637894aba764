import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one option of a choice. Without it, the chip is a plain button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactElement {
  const styles = useStyles();
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isOption && styles.option, isSelected && styles.selected]}>
        <Text variant={isOption ? 'label' : 'badge'} color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  option: { backgroundColor: colors.surface, borderColor: colors.border },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
