import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import type { Reagent } from '../../data/schemas';
import type { Draft } from '../../database/schemas';
import { buildPicture } from '../../services/depiction/picture';
import { readDrawing } from '../../services/depiction/readDrawing';
import { MAX_REAGENT_COUNT } from '../../services/prediction/limits';
import { findIntermediates, listReagents, type ReagentFilter } from '../../services/reagents/findReagents';
import { formatReagents } from '../../services/saved/savedItems';
import { useServices } from '../app/AppServices';
import { SPACE } from '../theme/tokens';
import { FilterChips } from '../ui/FilterChips';
import { playSelectionHaptic } from '../ui/haptics';
import { SearchField } from '../ui/SearchField';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ReagentRow } from './ReagentRow';
import { ReagentSequence } from './ReagentSequence';

const FILTER_OPTIONS: readonly { value: ReagentFilter; label: string }[] = [
  { value: 'applicable', label: 'For this molecule' },
  { value: 'all', label: 'All' },
  { value: 'base', label: 'Base' },
  { value: 'acid', label: 'Acid' },
  { value: 'nucleophile', label: 'Nucleophile' },
  { value: 'electrophile', label: 'Electrophile' },
  { value: 'oxidant', label: 'Oxidant' },
  { value: 'reductant', label: 'Reductant' },
  { value: 'catalyst', label: 'Catalyst' },
  { value: 'solvent', label: 'Solvent' },
];

function getListNote(
  stepCount: number,
  { hasProduct, isFilteredByProduct }: { hasProduct: boolean; isFilteredByProduct: boolean },
): string | undefined {
  if (stepCount >= MAX_REAGENT_COUNT) return `That’s the limit of ${MAX_REAGENT_COUNT} steps.`;
  if (!hasProduct) return 'No product so far. Tap Predict to see why.';
  return stepCount > 0 && isFilteredByProduct ? `Reagents for the product of step ${stepCount}` : undefined;
}

/** The draft's reagent sequence above the searchable list that adds to it. */
export function ReagentPicker({ draft: { drawing, reagentIds } }: { draft: Draft }): ReactElement {
  const { draft } = useServices().database;
  const listRef = useRef<FlatList<Reagent>>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ReagentFilter>('applicable');
  const reactant = readDrawing(drawing);
  const picture = useMemo(() => buildPicture(reactant), [reactant]);
  const intermediates = useMemo(() => findIntermediates(reactant.molecule, reagentIds), [reactant, reagentIds]);
  const reagents = useMemo(
    () => listReagents(query, filter, intermediates ?? [reactant.molecule]),
    [query, filter, intermediates, reactant],
  );
  const isFull = reagentIds.length >= MAX_REAGENT_COUNT;
  const isSearching = query.trim() !== '';

  const addReagent = useCallback(
    (reagentId: string) => {
      playSelectionHaptic();
      Keyboard.dismiss();
      setQuery('');
      draft.update({ reagentIds: [...draft.get().reagentIds, reagentId].slice(0, MAX_REAGENT_COUNT) });
      listRef.current?.scrollToOffset({ offset: 0 });
    },
    [draft],
  );
  const removeReagent = (removedIndex: number): void =>
    draft.update({ reagentIds: reagentIds.filter((_, index) => index !== removedIndex) });
  const showAll = (): void => {
    setQuery('');
    setFilter('all');
  };
  const note = getListNote(reagentIds.length, {
    hasProduct: intermediates !== undefined,
    isFilteredByProduct: filter === 'applicable' && !isSearching,
  });
  useAnnouncement(reagentIds.length > 0 ? `Chosen: ${formatReagents(reagentIds)}` : undefined);

  return (
    <FlatList
      ref={listRef}
      data={reagents}
      keyExtractor={(reagent) => reagent.id}
      initialNumToRender={8}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* On a phone the keyboard leaves room for either the sequence or the matches. */}
          {!isSearching && <ReagentSequence reactant={picture} reagentIds={reagentIds} onRemove={removeReagent} />}
          <SearchField
            label="Search reagents"
            placeholder="Search: NaOEt, ethoxide, base…"
            value={query}
            onChangeText={setQuery}
          />
          {!isSearching && <FilterChips options={FILTER_OPTIONS} selectedValue={filter} onSelect={setFilter} />}
          {note !== undefined && (
            <Text
              variant="caption"
              color="textSecondary"
              aria-live="polite"
              maxFontSizeMultiplier={1.5}
              style={styles.note}
            >
              {note}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        <StateMessage
          illustration="search"
          message={isSearching ? `No reagent matches “${query.trim()}”.` : 'No reagent here acts on this molecule.'}
          action={{ label: 'Show all reagents', onPress: showAll }}
        />
      }
      renderItem={({ item, index }) => (
        <ReagentRow
          reagent={item}
          stepNumbers={reagentIds
            .flatMap((reagentId, stepIndex) => (reagentId === item.id ? [stepIndex + 1] : []))
            .join(', ')}
          isFirst={index === 0}
          isLast={index === reagents.length - 1}
          isDisabled={isFull}
          onPress={addReagent}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACE.lg },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  header: { gap: SPACE.sm, paddingBottom: SPACE.sm },
  note: { marginHorizontal: SPACE.xs },
});
