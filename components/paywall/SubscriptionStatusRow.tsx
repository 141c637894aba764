import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_PREDICTIONS_PER_DAY, hasPro } from '../../services/billing/access';
import { describeSubscription } from '../../services/billing/planText';
import { useAccessState } from '../access/useAccessState';
import { SPACE } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useHasLargeText } from '../ui/useHasLargeText';

/** With large text, the badge or the button goes below the plan's name, which would otherwise break mid-word. */
export function SubscriptionStatusRow(): ReactElement {
  const state = useAccessState();
  const hasLargeText = useHasLargeText();
  const isPro = hasPro(state);
  const accessory = isPro ? (
    <Badge label="Active" tone="success" icon={Check} />
  ) : (
    <Button label="See plans" isCompact onPress={() => router.navigate('/paywall')} />
  );
  return (
    <>
      <ListRow
        title={isPro ? 'Arrowise Pro' : 'Free plan'}
        subtitle={isPro ? describeSubscription(state.entitlement) : `${FREE_PREDICTIONS_PER_DAY} predictions a day`}
        leading={<Icon source={FlaskConical} color="textSecondary" />}
        trailing={!hasLargeText && <View>{accessory}</View>}
      />
      {hasLargeText && <View style={styles.accessory}>{accessory}</View>}
    </>
  );
}

const styles = StyleSheet.create({ accessory: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });
