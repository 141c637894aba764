import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

/** Replaces a screen that failed to render, or an app that failed to start. */
export function RecoveryScreen({ onRetry, footer }: { onRetry: () => void; footer?: ReactNode }): ReactElement {
  return (
    <Screen footer={footer}>
      <StateMessage
        illustration="error"
        message="Something went wrong."
        detail="Your saved work and progress are safe."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
