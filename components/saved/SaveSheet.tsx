import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { MAX_SAVED_ITEM_COUNT } from '../../database/openDatabase';
import { isSavedListFull } from '../../services/saved/savedItems';
import { useStored } from '../app/useStored';
import { playSelectionHaptic } from '../ui/haptics';
import { Sheet } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';
import { NameSheet } from './NameSheet';

interface SaveSheetProps {
  title: string;
  suggestedName: string;
  onSave: (name: string) => void;
  onClose: () => void;
}

/** Asks for the name of a new saved item, or says that the limit is reached. */
export function SaveSheet({ title, suggestedName, onSave, onClose }: SaveSheetProps): ReactElement {
  const isFull = isSavedListFull(useStored('structures'), useStored('predictions'));
  const openSaved = (): void => {
    onClose();
    router.push('/saved');
  };
  const submitName = (name: string): void => {
    onClose();
    onSave(name);
    playSelectionHaptic();
  };

  if (!isFull) return <NameSheet title={title} initialName={suggestedName} onSubmit={submitName} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        <StateMessage
          illustration="error"
          message={`Saved is full at ${MAX_SAVED_ITEM_COUNT} items. Delete one to make room.`}
          action={{ label: 'Open Saved', onPress: openSaved }}
        />
      </ScrollView>
    </Sheet>
  );
}
