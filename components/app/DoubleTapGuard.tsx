import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * Wraps footer actions that appear where another button just was. It ignores touches briefly after it mounts, so that
 * the second tap of a double tap cannot submit an answer or skip its feedback. Change its `key` with its content.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[styles.actions, !isEnabled && styles.disabled]}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.sm },
  disabled: { pointerEvents: 'none' },
});
