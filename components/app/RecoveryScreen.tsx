import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

interface RecoveryScreenProps {
  onRetry: () => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** Replaces a screen that failed to render, or an app that failed to start. */
export function RecoveryScreen({ onRetry, header, footer }: RecoveryScreenProps): ReactElement {
  return (
    <Screen header={header} footer={footer}>
      <StateMessage
        illustration="error"
        message="Something went wrong."
        detail="Your saved work and progress are safe."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
