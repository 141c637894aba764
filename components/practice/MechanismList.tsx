import { Fragment, type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { REACTION_TYPES } from '../../data/reactionTypes';
import type { ReactionType } from '../../data/schemas';
import type { Attempt } from '../../database/schemas';
import {
  findReactions,
  REACTION_TYPE_LABELS,
  TYPE_FILTER_OPTIONS,
  type TypeFilter,
} from '../../services/library/findReactions';
import { indexLastAttempts } from '../../services/practice/lastResults';
import { useStored } from '../app/useStored';
import { SPACE } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { FilterChips } from '../ui/FilterChips';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { MechanismRow } from './MechanismRow';

interface TypeSectionProps {
  type: ReactionType;
  lastAttempts: ReadonlyMap<string, Attempt>;
}

function TypeSection({ type, lastAttempts }: TypeSectionProps): ReactElement {
  const reactions = findReactions('', type);
  const rightCount = reactions.filter(({ id }) => lastAttempts.get(id)?.orderCorrect).length;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {REACTION_TYPE_LABELS[type]}
        </Text>
        <Text variant="caption" color="textSecondary">
          {rightCount > 0 ? `${rightCount} of ${reactions.length} right` : `${reactions.length} mechanisms`}
        </Text>
      </View>
      <Card isFlush>
        {reactions.map((reaction, index) => (
          <Fragment key={reaction.id}>
            {index > 0 && <Divider inset={SPACE.lg} />}
            <MechanismRow reaction={reaction} lastAttempt={lastAttempts.get(reaction.id)} />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

/** Every library mechanism by type, with its last result. */
export function MechanismList(): ReactElement {
  const insets = useSafeAreaInsets();
  const [filter, setFilter] = useState<TypeFilter>('all');
  const lastAttempts = indexLastAttempts(useStored('attempts'));
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Practice" />}>
      <FilterChips options={TYPE_FILTER_OPTIONS} selectedValue={filter} onSelect={setFilter} />
      <FlatList
        key={filter}
        data={filter === 'all' ? REACTION_TYPES : [filter]}
        keyExtractor={String}
        renderItem={({ item }) => <TypeSection type={item} lastAttempts={lastAttempts} />}
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md, paddingBottom: SPACE.xl },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
    marginHorizontal: SPACE.xs,
  },
});
