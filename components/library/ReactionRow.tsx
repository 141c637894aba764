import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reaction } from '../../data/schemas';
import { REACTION_TYPE_LABELS } from '../../services/library/findReactions';
import { SPACE } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ReactionTags } from './ReactionTags';
import { RowScheme } from './RowScheme';
import { useReactionLock } from './useReactionLock';

export const ReactionRow = memo(function ReactionRow({ reaction }: { reaction: Reaction }): ReactElement {
  const lock = useReactionLock(reaction.id);
  const labelParts = [
    reaction.name,
    REACTION_TYPE_LABELS[reaction.type],
    reaction.isOnMcatOutline && 'MCAT',
    ...lock.labelParts,
  ];
  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => lock.requireAccess(() => router.navigate(`/library/${reaction.id}`))}
      style={styles.card}
    >
      <View style={styles.heading}>
        <View style={styles.title}>
          <ReactionTags reaction={reaction} />
          <Text variant="headline">{reaction.name}</Text>
        </View>
        <View>{lock.indicator}</View>
      </View>
      <RowScheme example={reaction.examples[0]} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, marginBottom: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  title: { flex: 1, gap: 2 },
});
