import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useEntitlementSync } from '../components/access/useEntitlementSync';
import { RecoveryScreen } from '../components/app/RecoveryScreen';
import { ScreenErrorBoundary } from '../components/app/ScreenErrorBoundary';
import { UnsavedChangesBanner } from '../components/app/UnsavedChangesBanner';
import { useReminderSync } from '../components/app/useReminderSync';
import { useStored } from '../components/app/useStored';
import { useColors } from '../components/theme/useTheme';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return <RecoveryScreen onRetry={retry} />;
}

export default function RootLayout(): ReactElement {
  const colors = useColors();
  const { onboarded } = useStored('settings');
  useEntitlementSync();
  useReminderSync();
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <Stack
        unstable_screenErrorBoundary={ScreenErrorBoundary}
        screenOptions={{
          headerShown: false,
          // On iOS 26 a swipe anywhere would go back, and take over drawing and the player's swipe.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Screen name="index" />
        <Stack.Protected guard={!onboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        {/* Not a modal: on iOS, Terms and Privacy would open beneath one. */}
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom', gestureEnabled: false }} />
      </Stack>
      <UnsavedChangesBanner />
    </GestureHandlerRootView>
  );
}
