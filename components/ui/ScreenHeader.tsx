import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for a task that covers the screen it came from. */
  dismissal?: 'back' | 'close';
  onDismiss?: () => void;
  /** Replaces the title. */
  center?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissal = 'back',
  onDismiss = goBack,
  center,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? ChevronLeft : X}
        label={dismissal === 'back' ? 'Back' : 'Close'}
        onPress={onDismiss}
      />
      <View style={styles.center}>
        {center}
        {title !== undefined && (
          <Text role="heading" variant="headline" isCentered numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  center: { flex: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
});
