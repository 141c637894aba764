import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { RADIUS, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { StoreNoticeKind } from './useStoreActions';

interface Notice {
  title: string;
  detail: string;
  icon: IconSource;
  color: ColorRole;
  background: ColorRole;
}

const NOTICES: Record<StoreNoticeKind, Notice> = {
  pending: {
    title: 'Purchase pending',
    detail: 'Pro unlocks as soon as the store confirms it.',
    icon: Hourglass,
    color: 'text',
    background: 'surfaceMuted',
  },
  unavailable: {
    title: 'Store unavailable, try again',
    detail: 'Buying and restoring need a connection.',
    icon: CloudOff,
    color: 'error',
    background: 'errorTint',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    detail: 'No active subscription was found.',
    icon: Info,
    color: 'text',
    background: 'surfaceMuted',
  },
  restored: {
    title: 'Purchases restored',
    detail: 'Arrowise Pro is active on this device.',
    icon: CircleCheck,
    color: 'success',
    background: 'successTint',
  },
};

export function StoreNotice({ kind }: { kind: StoreNoticeKind }): ReactElement {
  const { title, detail, icon, color, background } = NOTICES[kind];
  useAnnouncement(`${title}. ${detail}`);
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[background] }]}>
      <Icon source={icon} color={color} />
      <View style={styles.text}>
        <Text variant="label" color={color}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.figure,
  },
  text: { flex: 1 },
});
