import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reaction } from '../../data/schemas';
import { REACTION_TYPE_LABELS } from '../../services/library/findReactions';
import { useAccess } from '../access/useAccess';
import { SPACE } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ReactionTags } from './ReactionTags';
import { RowScheme } from './RowScheme';

export const ReactionRow = memo(function ReactionRow({ reaction }: { reaction: Reaction }): ReactElement {
  const { canOpen, requireAccess } = useAccess();
  const request = { kind: 'reaction', reactionId: reaction.id } as const;
  const isLocked = !canOpen(request);
  const labelParts = [
    reaction.name,
    REACTION_TYPE_LABELS[reaction.type],
    reaction.isOnMcatOutline && 'MCAT',
    isLocked && 'locked, Pro',
  ];
  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => requireAccess(request, () => router.push(`/library/${reaction.id}`))}
      style={styles.card}
    >
      <View style={styles.heading}>
        <View style={styles.title}>
          <ReactionTags reaction={reaction} />
          <Text variant="headline">{reaction.name}</Text>
        </View>
        <View>{isLocked ? <Badge label="Pro" icon={Lock} /> : <Icon source={ChevronRight} />}</View>
      </View>
      <RowScheme example={reaction.examples[0]} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, marginBottom: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1, gap: 2 },
});
