import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, within reach of a thumb. */
  footer?: ReactNode;
  /** False for content that fills the screen or scrolls by itself. It then has side padding only. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, and a readable width on tablets. */
export function Screen({ header, footer, isScrollable = true, scrollRef, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        {header && <View style={[styles.column, styles.header]}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.column,
              styles.scrollContent,
              { paddingBottom: SPACE.lg + (footer ? 0 : insets.bottom) },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill, styles.content]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.lg },
  header: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  content: { gap: SPACE.md },
  scrollContent: { flexGrow: 1, gap: SPACE.md },
  footer: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { gap: SPACE.sm },
}));
