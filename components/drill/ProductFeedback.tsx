import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ProductChoice } from '../../services/drill/productQuestion';
import { SPACE } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

const RIGHT_BADGE = { label: 'That’s the product', tone: 'success', icon: Check } as const;
const TRAP_BADGE = { label: 'Trap', tone: 'trap', icon: TriangleAlert } as const;

interface ProductFeedbackProps {
  reactionName: string;
  /** Why the major product wins. */
  summary: string;
  mistake: ProductChoice['mistake'];
}

export function ProductFeedback({ reactionName, summary, mistake }: ProductFeedbackProps): ReactElement {
  const badge = mistake ? TRAP_BADGE : RIGHT_BADGE;
  const { title, reason } = mistake ?? { title: reactionName, reason: summary };
  useAnnouncement(`${mistake ? 'Not that one' : badge.label}. ${title}. ${reason}`);
  return (
    <Card style={styles.card}>
      <Badge {...badge} />
      <Text variant="strong">{title}</Text>
      <Text color="textSecondary">{reason}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
