import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles, useColors } from '../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'text',
  destructive: 'onPrimary',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconSource;
  trailingIcon?: IconSource;
  isCompact?: boolean;
  /** Shows only `icon`. A screen reader still speaks `label`. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isLabelHidden,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : icon && <Icon source={icon} color={color} />}
      {!isLabelHidden && (
        <Text
          variant={isCompact ? 'strong' : 'headline'}
          color={color}
          isCentered
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      {trailingIcon && <Icon source={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.full,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { minHeight: MIN_TOUCH_SIZE },
  destructive: { backgroundColor: colors.error },
}));
