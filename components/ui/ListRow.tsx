import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { SPACE } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** What a screen reader says, in place of the row's content. */
  label?: string;
}

/** A row of a flush `Card`. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  isDisabled,
  label,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
