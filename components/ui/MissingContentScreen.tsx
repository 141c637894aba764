import type { ReactElement } from 'react';

import { goHome } from './navigation';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { StateMessage } from './StateMessage';

/** For a route that was opened with missing or stale parameters. */
export function MissingContentScreen({ message }: { message: string }): ReactElement {
  return (
    <Screen header={<ScreenHeader />}>
      <StateMessage illustration="empty" message={message} action={{ label: 'Go to Home', onPress: goHome }} />
    </Screen>
  );
}
