import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { StoreNotice } from './StoreNotice';
import { SubscriptionStatusRow } from './SubscriptionStatusRow';
import { useStoreActions } from './useStoreActions';

export function SubscriptionSettings(): ReactElement {
  const colors = useColors();
  const { runningAction, notice, restore } = useStoreActions();
  return (
    <Card isFlush>
      <SubscriptionStatusRow />
      <Divider inset={SPACE.lg} />
      <ListRow
        title="Restore purchases"
        onPress={restore}
        leading={<Icon source={RefreshCw} color="textSecondary" />}
        trailing={runningAction && <ActivityIndicator aria-label="Restoring" color={colors.textSecondary} />}
      />
      {notice && (
        <View style={styles.notice}>
          <StoreNotice kind={notice} />
        </View>
      )}
      <Divider inset={SPACE.lg} />
      <ManageSubscriptionRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
