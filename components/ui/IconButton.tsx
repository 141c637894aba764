import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, RADIUS } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isPlain?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled, isPlain }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.outlined]}
    >
      <Icon source={icon} size={22} color={isPlain ? 'textSecondary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
