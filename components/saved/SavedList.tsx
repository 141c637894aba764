import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  deleteSavedItem,
  formatReagents,
  loadStructure,
  renameSavedItem,
  type SavedItem,
} from '../../services/saved/savedItems';
import { createSearch } from '../../utils/search';
import { useServices } from '../app/AppServices';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SearchField } from '../ui/SearchField';
import { StateMessage } from '../ui/StateMessage';
import { NameSheet } from './NameSheet';
import { SavedItemCard } from './SavedItemCard';

/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_COUNT = 6;

export function SavedList({ items }: { items: readonly SavedItem[] }): ReactElement {
  const { database, getNow } = useServices();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [renamedItem, setRenamedItem] = useState<SavedItem>();
  const [deletedItem, setDeletedItem] = useState<SavedItem>();
  const searchItems = useMemo(
    () => createSearch(items, ({ name, kind, reagentIds }) => [name, kind, formatReagents(reagentIds)]),
    [items],
  );

  const openItem = ({ kind, id, drawing }: SavedItem): void => {
    if (kind === 'prediction') return router.push({ pathname: '/result', params: { predictionId: id } });
    loadStructure(database, drawing);
    router.push('/editor');
  };

  return (
    <>
      {(items.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField
          label="Search saved items"
          placeholder="Search by name or reagent"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        data={searchItems(query)}
        keyExtractor={({ kind, id }) => `${kind}:${id}`}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={7}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
        renderItem={({ item }) => (
          <SavedItemCard
            item={item}
            onOpen={() => openItem(item)}
            onRename={() => setRenamedItem(item)}
            onDelete={() => setDeletedItem(item)}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            illustration="search"
            message="Nothing saved matches that."
            action={{ label: 'Show everything', onPress: () => setQuery('') }}
          />
        }
      />
      {renamedItem && (
        <NameSheet
          title={`Rename ${renamedItem.kind}`}
          initialName={renamedItem.name}
          onClose={() => setRenamedItem(undefined)}
          onSubmit={(name) => {
            setRenamedItem(undefined);
            renameSavedItem(database, renamedItem, { name, now: getNow() });
          }}
        />
      )}
      {deletedItem && (
        <ConfirmSheet
          title={`Delete this ${deletedItem.kind}?`}
          message={`“${deletedItem.name}” will be removed from Saved. This can’t be undone.`}
          confirmLabel="Delete"
          onCancel={() => setDeletedItem(undefined)}
          onConfirm={() => {
            setDeletedItem(undefined);
            deleteSavedItem(database, deletedItem);
          }}
        />
      )}
    </>
  );
}
