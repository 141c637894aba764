import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FREE_PREDICTIONS_PER_DAY, hasPro } from '../../services/billing/access';
import { describeSubscription } from '../../services/billing/planText';
import { useAccessState } from '../access/useAccessState';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function SubscriptionStatusRow(): ReactElement {
  const state = useAccessState();
  const icon = <Icon source={FlaskConical} color="textSecondary" />;
  if (hasPro(state)) {
    return (
      <ListRow
        title="Arrowise Pro"
        subtitle={describeSubscription(state.entitlement)}
        leading={icon}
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
      leading={icon}
      trailing={<Button label="See plans" isCompact onPress={() => router.navigate('/paywall')} />}
    />
  );
}
