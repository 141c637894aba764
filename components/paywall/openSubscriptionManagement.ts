import { Linking, Platform } from 'react-native';

const MANAGEMENT_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

export function openSubscriptionManagement(): void {
  void Linking.openURL(MANAGEMENT_URL);
}
