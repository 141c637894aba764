import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInlineLabel, getReagent } from '../../data/reagents';
import type { Reaction } from '../../data/schemas';
import type { Attempt } from '../../database/schemas';
import { useAccess } from '../access/useAccess';
import { SPACE } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const RIGHT_BADGE = { label: 'Right', tone: 'success', icon: Check } as const;
const MISSED_BADGE = { label: 'Missed', tone: 'error', icon: X } as const;

export function MechanismRow({ reaction, lastAttempt }: { reaction: Reaction; lastAttempt?: Attempt }): ReactElement {
  const { canOpen, requireAccess } = useAccess();
  const request = { kind: 'reaction', reactionId: reaction.id } as const;
  const isLocked = !canOpen(request);
  const resultBadge = lastAttempt && (lastAttempt.orderCorrect ? RIGHT_BADGE : MISSED_BADGE);
  const reagents = reaction.examples[0].reagentIds.map((id) => formatInlineLabel(getReagent(id))).join(', then ');
  const label = [reaction.name, resultBadge && `last result: ${resultBadge.label}`, isLocked && 'locked, Pro'];
  return (
    <ListRow
      title={reaction.name}
      subtitle={reagents}
      label={label.filter(Boolean).join(', ')}
      onPress={() =>
        requireAccess(request, () => router.push({ pathname: '/practice', params: { reactionId: reaction.id } }))
      }
      trailing={
        <View style={styles.trailing}>
          {resultBadge && <Badge {...resultBadge} />}
          {isLocked ? <Badge label="Pro" icon={Lock} /> : <Icon source={ChevronRight} color="textSecondary" />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: {
    maxWidth: '50%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
  },
});
