import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { getReaction } from '../../data/reactions';
import { formatDueDate, RESULT_LABELS, type SessionOutcome } from '../../services/drill/session';
import { DoubleTapGuard } from '../app/DoubleTapGuard';
import { useStored } from '../app/useStored';
import { useToday } from '../app/useToday';
import { RADIUS, SPACE, TEXT_STYLES } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { goHome } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';

function OutcomeRow({
  outcome: { reactionId, result },
  dueText,
}: {
  outcome: SessionOutcome;
  dueText?: string;
}): ReactElement {
  const styles = useStyles();
  const isCorrect = result === 'correct';
  return (
    <ListRow
      title={getReaction(reactionId).name}
      subtitle={dueText ? `${RESULT_LABELS[result]} · due ${dueText}` : RESULT_LABELS[result]}
      leading={
        <View style={[styles.mark, isCorrect ? styles.rightMark : styles.wrongMark]}>
          <Icon source={isCorrect ? Check : X} size={18} color={isCorrect ? 'success' : 'error'} />
        </View>
      }
      trailing={<Icon source={ChevronRight} color="textSecondary" />}
      onPress={() => router.navigate(`/library/${reactionId}`)}
    />
  );
}

export function SessionSummary({
  title,
  outcomes,
}: {
  title: string;
  outcomes: readonly SessionOutcome[];
}): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const drillItems = useStored('drillItems');
  const rightCount = outcomes.filter(({ result }) => result === 'correct').length;
  return (
    <Screen
      header={<ScreenHeader title={title} dismissal="close" onDismiss={goHome} />}
      footer={
        <DoubleTapGuard>
          <Button label="Back to Home" onPress={goHome} />
        </DoubleTapGuard>
      }
    >
      <View style={styles.hero}>
        <Text role="heading" variant="eyebrow" color="onHeroSecondary">
          Session complete
        </Text>
        <Text variant="display" color="onHero">
          {rightCount}
          <Text
            variant="heading"
            color="onHero"
            maxFontSizeMultiplier={1.2}
            style={styles.total}
          >{` of ${outcomes.length} right`}</Text>
        </Text>
        <Text color="onHeroSecondary">
          {rightCount === outcomes.length
            ? 'Every product and every mechanism.'
            : 'What you missed comes back tomorrow. Tap a reaction to review it now.'}
        </Text>
      </View>
      <Card isFlush>
        {outcomes.map((outcome, index) => {
          const item = drillItems.find(({ reactionId }) => reactionId === outcome.reactionId);
          return (
            <Fragment key={outcome.reactionId}>
              {index > 0 && <Divider />}
              <OutcomeRow outcome={outcome} dueText={item && formatDueDate(item.dueDate, today)} />
            </Fragment>
          );
        })}
      </Card>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { gap: SPACE.sm, padding: SPACE.xl - SPACE.xs, borderRadius: RADIUS.card, backgroundColor: colors.hero },
  // A nested text's smaller line height would clip the digits on Android.
  total: { lineHeight: TEXT_STYLES.display.lineHeight },
  mark: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  rightMark: { backgroundColor: colors.successTint },
  wrongMark: { backgroundColor: colors.errorTint },
}));
