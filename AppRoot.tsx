import { loadAsync } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type AppServices, AppServicesContext } from './components/app/AppServices';
import { RecoveryScreen } from './components/app/RecoveryScreen';
import { FONT_ASSETS } from './components/theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app', true, /\.tsx$/);

type Launch = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; services: AppServices };

/** Keeps the splash screen up until the fonts and the stored data are loaded, so that no screen flashes a default. */
export function AppRoot({ loadServices }: { loadServices: () => Promise<AppServices> }): ReactElement | null {
  const [launch, setLaunch] = useState<Launch>({ status: 'loading' });

  useEffect(() => {
    if (launch.status !== 'loading') return SplashScreen.hide();
    Promise.all([loadServices(), loadAsync(FONT_ASSETS)]).then(
      ([services]) => setLaunch({ status: 'ready', services }),
      () => setLaunch({ status: 'failed' }),
    );
  }, [launch.status, loadServices]);

  if (launch.status === 'loading') return null;
  if (launch.status === 'failed') {
    return (
      <SafeAreaProvider>
        <RecoveryScreen onRetry={() => setLaunch({ status: 'loading' })} />
      </SafeAreaProvider>
    );
  }
  return (
    <AppServicesContext value={launch.services}>
      <ExpoRoot context={routeContext} />
    </AppServicesContext>
  );
}
