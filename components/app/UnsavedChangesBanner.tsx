import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useServices } from './AppServices';

const MESSAGE = 'Couldn’t save your latest changes. Free up some storage before you close the app.';

/** Shown below every screen while a write has failed. The changes stay in memory until a retry succeeds. */
export function UnsavedChangesBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { storage } = useServices().database;
  const { hasUnsavedChanges } = useStore(storage.status);
  useAnnouncement(hasUnsavedChanges ? MESSAGE : undefined);
  if (!hasUnsavedChanges) return null;
  return (
    <View role="alert" style={[styles.banner, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
      <Icon source={TriangleAlert} color="error" />
      <Text variant="caption" style={styles.message}>
        {MESSAGE}
      </Text>
      <Button label="Retry" variant="secondary" isCompact onPress={() => void storage.flush()} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingTop: SPACE.md,
    paddingHorizontal: SPACE.lg,
    backgroundColor: colors.errorTint,
  },
  message: { flex: 1 },
}));
