import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { useAccess } from '../access/useAccess';
import { useHasLargeText } from '../app/useHasLargeText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';

interface ReactionLock {
  /** The Pro badge of a locked row, or the chevron of an open one. */
  indicator: ReactElement;
  /** What a screen reader says for the badge. Empty for an open row. */
  labelParts: string[];
  /** Runs `action`, after the Paywall if the reaction is locked. */
  requireAccess: (action: () => void) => void;
}

/** The lock of a list row that opens a library reaction. */
export function useReactionLock(reactionId: string): ReactionLock {
  const { canOpen, requireAccess } = useAccess();
  const request = { kind: 'reaction', reactionId } as const;
  const isLocked = !canOpen(request);
  const hasLargeText = useHasLargeText();
  const icon = <Icon source={isLocked ? Lock : ChevronRight} color="textSecondary" />;
  return {
    indicator: isLocked && !hasLargeText ? <Badge label="Pro" icon={Lock} /> : icon,
    labelParts: isLocked ? ['locked', 'Pro'] : [],
    requireAccess: (action) => requireAccess(request, action),
  };
}
