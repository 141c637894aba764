import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useHasLargeText } from '../ui/useHasLargeText';

const MANAGEMENT_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

export function ManageSubscriptionRow(): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      title="Manage subscription"
      leading={<Icon source={CreditCard} color="textSecondary" />}
      onPress={() => void Linking.openURL(MANAGEMENT_URL)}
      trailing={!hasLargeText && <Icon source={ExternalLink} color="textSecondary" />}
    />
  );
}
