import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { useStored } from '../components/app/useStored';
import { SavedList } from '../components/saved/SavedList';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { StateMessage } from '../components/ui/StateMessage';
import { listSavedItems } from '../services/saved/savedItems';

export default function SavedScreen(): ReactElement {
  const structures = useStored('structures');
  const predictions = useStored('predictions');
  const items = useMemo(() => listSavedItems(structures, predictions), [structures, predictions]);
  return (
    <Screen header={<ScreenHeader title="Saved" />} isScrollable={items.length === 0}>
      {items.length > 0 ? (
        <SavedList items={items} />
      ) : (
        <StateMessage
          illustration="empty"
          message="Nothing saved yet – draw a molecule."
          action={{ label: 'Draw a molecule', onPress: () => router.push('/editor') }}
        />
      )}
    </Screen>
  );
}
