import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const SLIDE_DURATION_MS = 220;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height, for a list that scrolls by itself. */
  isTall?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. It stays above the keyboard. */
export function Sheet({ title, onClose, isTall, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal aria-label={title} transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + SPACE.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          entering={SlideInDown.duration(SLIDE_DURATION_MS)}
          style={[styles.sheet, isTall ? styles.tall : { paddingBottom: Math.max(insets.bottom, SPACE.lg) }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="headline" maxFontSizeMultiplier={1.3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    borderTopLeftRadius: RADIUS.card + SPACE.sm,
    borderTopRightRadius: RADIUS.card + SPACE.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tall: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1, fontSize: 20, lineHeight: 26 },
}));
