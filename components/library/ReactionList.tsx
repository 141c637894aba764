import { type ReactElement, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Reaction } from '../../data/schemas';
import { findReactions, type LibraryFilter, TYPE_FILTER_OPTIONS } from '../../services/library/findReactions';
import { SPACE } from '../theme/tokens';
import { FilterChips } from '../ui/FilterChips';
import { SearchField } from '../ui/SearchField';
import { StateMessage } from '../ui/StateMessage';
import { ReactionRow } from './ReactionRow';

const FILTER_OPTIONS = [...TYPE_FILTER_OPTIONS, { value: 'mcat', label: 'MCAT' } as const];

export function ReactionList(): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<Reaction>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LibraryFilter>('all');
  // New rows lay out their molecules, which must not delay typing.
  const deferredQuery = useDeferredValue(query);
  const reactions = useMemo(() => findReactions(deferredQuery, filter), [deferredQuery, filter]);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [reactions]);

  const isHiddenByFilter = reactions.length === 0 && findReactions(deferredQuery, 'all').length > 0;
  const showAllReactions = (): void => {
    setQuery('');
    setFilter('all');
  };

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Search reactions"
          placeholder="Search by name or reagent"
          value={query}
          onChangeText={setQuery}
        />
        <FilterChips<LibraryFilter> options={FILTER_OPTIONS} selectedValue={filter} onSelect={setFilter} />
      </View>
      <FlatList
        ref={listRef}
        data={reactions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReactionRow reaction={item} />}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
        ListEmptyComponent={
          isHiddenByFilter ? (
            <StateMessage
              illustration="search"
              message="The matches are outside this filter."
              action={{ label: 'Search all types', onPress: () => setFilter('all') }}
            />
          ) : (
            <StateMessage
              illustration="search"
              message="No reaction matches that."
              detail="Try a name such as aldol, or a reagent such as NaBH₄."
              action={{ label: 'Show all reactions', onPress: showAllReactions }}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm, marginBottom: -SPACE.xs },
});
