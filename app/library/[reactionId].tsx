import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessGate } from '../../components/access/AccessGate';
import { ReactionDetail } from '../../components/library/ReactionDetail';
import { MissingContentScreen } from '../../components/ui/MissingContentScreen';
import { findReaction } from '../../data/reactions';

export default function ReactionDetailScreen(): ReactElement {
  const { reactionId } = useLocalSearchParams<{ reactionId: string }>();
  const reaction = findReaction(reactionId);
  if (!reaction) return <MissingContentScreen message="This reaction is not in the library." />;
  return (
    <AccessGate request={{ kind: 'reaction', reactionId }}>
      <ReactionDetail reaction={reaction} />
    </AccessGate>
  );
}
