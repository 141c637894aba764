import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInlineLabel, getReagent } from '../../data/reagents';
import type { Reaction } from '../../data/schemas';
import type { Attempt } from '../../database/schemas';
import { useHasLargeText } from '../app/useHasLargeText';
import { useReactionLock } from '../library/useReactionLock';
import { SPACE } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

const RIGHT_BADGE = { label: 'Right', tone: 'success', icon: Check } as const;
const MISSED_BADGE = { label: 'Missed', tone: 'error', icon: X } as const;

export function MechanismRow({ reaction, lastAttempt }: { reaction: Reaction; lastAttempt?: Attempt }): ReactElement {
  const lock = useReactionLock(reaction.id);
  const isResultBelow = useHasLargeText();
  const resultBadge = lastAttempt && (lastAttempt.orderCorrect ? RIGHT_BADGE : MISSED_BADGE);
  const reagents = reaction.examples[0].reagentIds.map((id) => formatInlineLabel(getReagent(id))).join(', then ');
  const label = [reaction.name, resultBadge && `last result: ${resultBadge.label}`, ...lock.labelParts];
  // The list has the same route, so `navigate` would replace it. `dangerouslySingular` makes a double tap push once.
  const openPractice = (): void =>
    router.push(
      { pathname: '/practice', params: { reactionId: reaction.id } },
      { dangerouslySingular: (_name, params) => String(params.reactionId) },
    );
  return (
    <ListRow
      title={reaction.name}
      subtitle={resultBadge && isResultBelow ? `${resultBadge.label} · ${reagents}` : reagents}
      label={label.filter(Boolean).join(', ')}
      onPress={() => lock.requireAccess(openPractice)}
      trailing={
        <View style={styles.trailing}>
          {resultBadge && !isResultBelow && <Badge {...resultBadge} />}
          {lock.indicator}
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
