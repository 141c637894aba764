import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button. */
  onPress?: () => void;
  /** What a screen reader says for a pressable card, in place of its content. */
  label?: string;
  /** Removes the padding, for rows and bands that reach the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, isFlush, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
