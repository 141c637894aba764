import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { AccessRequest } from '../../services/billing/access';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateMessage } from '../ui/StateMessage';
import { useAccess } from './useAccess';

/** Wraps the content of a locked route, so that the route is gated however it was reached. */
export function AccessGate({ request, children }: { request: AccessRequest; children: ReactNode }): ReactNode {
  if (useAccess().canOpen(request)) return children;
  return (
    <Screen header={<ScreenHeader />}>
      <StateMessage
        illustration="locked"
        message="This is part of Arrowise Pro."
        action={{ label: 'See plans', onPress: () => router.push('/paywall') }}
      />
    </Screen>
  );
}
