import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { getStepKindName } from '../../services/mechanism/describeStep';
import type { StepCard } from '../../services/practice/exercise';
import { useHasLargeText } from '../app/useHasLargeText';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACE } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { StepTile } from './StepTile';
import { useAnswerCardStyles, type Verdict, VerdictBadge } from './verdict';

interface StepCardViewProps {
  card: StepCard;
  position: number;
  cardCount: number;
  /** A card with a verdict cannot be moved. */
  verdict?: Verdict;
  tileWidth: number;
  /** Puts the picture below the text instead of beside it. */
  isStacked: boolean;
  onMove: (toPosition: number) => void;
}

export function StepCardView({
  card: { step, frame },
  position,
  cardCount,
  verdict,
  tileWidth,
  isStacked,
  onMove,
}: StepCardViewProps): ReactElement {
  const cardStyles = useAnswerCardStyles();
  const hasLargeText = useHasLargeText();
  const isBadgeBeside = isStacked && !hasLargeText;
  const actions = [
    ...(position > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(position < cardCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];
  const status = `${position + 1} of ${cardCount}${verdict ? `, ${verdict}` : ''}`;
  const tile = <StepTile frame={frame} width={tileWidth} />;
  return (
    <View
      accessible
      tabIndex={0}
      role="listitem"
      aria-label={`${status}: ${step.title}. ${frame.description}`}
      accessibilityActions={verdict ? [] : actions}
      onAccessibilityAction={({ nativeEvent }) => onMove(position + (nativeEvent.actionName === 'moveUp' ? -1 : 1))}
      style={[cardStyles.card, verdict && cardStyles[verdict]]}
    >
      <View style={styles.row}>
        {!isStacked && tile}
        <View style={[styles.text, isStacked && styles.stackedText, isBadgeBeside && styles.textBesideBadge]}>
          <VerdictBadge label={String(position + 1)} verdict={verdict} />
          <View style={isBadgeBeside && styles.fill}>
            <Text variant="label">{step.title}</Text>
            {step.kind !== 'stage' && (
              <Text variant="caption" color="textSecondary">
                {getStepKindName(step.kind)}
              </Text>
            )}
          </View>
        </View>
        <Sortable.Handle style={[styles.handle, verdict && styles.disabled]}>
          <Icon source={GripVertical} color="textSecondary" />
        </Sortable.Handle>
      </View>
      {isStacked && tile}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  text: { flex: 1, gap: SPACE.xs, paddingLeft: SPACE.md },
  textBesideBadge: { flexDirection: 'row', gap: SPACE.sm },
  stackedText: { paddingLeft: SPACE.xs, paddingTop: SPACE.xs },
  handle: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACE.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
