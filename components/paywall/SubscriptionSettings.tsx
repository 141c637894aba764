import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { FREE_PREDICTIONS_PER_DAY, hasPro } from '../../services/billing/access';
import { describeSubscription } from '../../services/billing/planText';
import { useAccessState } from '../access/useAccessState';
import { SPACE } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { openSubscriptionManagement } from './openSubscriptionManagement';
import { StoreNotice } from './StoreNotice';
import { useStoreActions } from './useStoreActions';

function StatusRow(): ReactElement {
  const state = useAccessState();
  if (hasPro(state)) {
    return (
      <ListRow
        title="Arrowise Pro"
        subtitle={describeSubscription(state.entitlement)}
        trailing={
          <View>
            <Badge label="Active" tone="success" icon={Check} />
          </View>
        }
      />
    );
  }
  return (
    <ListRow
      title="Free plan"
      subtitle={`${FREE_PREDICTIONS_PER_DAY} predictions a day`}
      trailing={<Button label="See plans" isCompact onPress={() => router.navigate('/paywall')} />}
    />
  );
}

export function SubscriptionSettings(): ReactElement {
  const colors = useColors();
  const { runningAction, notice, restore } = useStoreActions();
  return (
    <Card isFlush>
      <StatusRow />
      <Divider inset={SPACE.lg} />
      <ListRow
        title="Restore purchases"
        onPress={restore}
        trailing={
          runningAction ? (
            <ActivityIndicator aria-label="Restoring" color={colors.textSecondary} />
          ) : (
            <Icon source={RefreshCw} color="textSecondary" />
          )
        }
      />
      {notice && (
        <View style={styles.notice}>
          <StoreNotice kind={notice} />
        </View>
      )}
      <Divider inset={SPACE.lg} />
      <ListRow
        title="Manage subscription"
        onPress={openSubscriptionManagement}
        trailing={<Icon source={ExternalLink} color="textSecondary" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
