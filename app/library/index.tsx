import type { ReactElement } from 'react';

import { ReactionList } from '../../components/library/ReactionList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

export default function LibraryScreen(): ReactElement {
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Library" />}>
      <ReactionList />
    </Screen>
  );
}
