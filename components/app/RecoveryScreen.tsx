import type { ReactElement } from 'react';

import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

/** Replaces a screen that failed to render, or an app that failed to start. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen>
      <StateMessage
        illustration="error"
        message="Something went wrong."
        detail="Your saved work and progress are safe."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
