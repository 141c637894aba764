import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Badge } from '../ui/Badge';

export type Verdict = 'Right' | 'Wrong';

/** Shows a card's number or letter, and its verdict once it has one. */
export function VerdictBadge({ label, verdict }: { label: string; verdict?: Verdict }): ReactElement {
  if (!verdict) return <Badge label={label} />;
  const isRight = verdict === 'Right';
  return <Badge label={`${label} · ${verdict}`} tone={isRight ? 'success' : 'error'} icon={isRight ? Check : X} />;
}

/** The border has one width in every state, so that a verdict moves nothing. */
export const useAnswerCardStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACE.sm,
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  Right: { borderColor: colors.success },
  Wrong: { borderColor: colors.error },
}));
