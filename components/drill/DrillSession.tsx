import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { planDailySession, planExtraSession, readDrillState } from '../../services/drill/planSession';
import { advanceSession, getFirstOutcomes, type Session } from '../../services/drill/session';
import { toLocalDate } from '../../utils/localDate';
import { useServices } from '../app/AppServices';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedProgress } from '../ui/SegmentedProgress';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { DrillQuestion } from './DrillQuestion';
import { SessionSummary } from './SessionSummary';

function ProgressHeader({ title, session }: { title: string; session: Session }): ReactElement {
  const doneCount = session.outcomes.length;
  const totalCount = doneCount + session.remainingEntries.length;
  return (
    <ScreenHeader
      dismissal="close"
      center={
        <View style={styles.progress}>
          <SegmentedProgress label={title} completedCount={doneCount} totalCount={totalCount} />
        </View>
      }
      trailing={
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {`${doneCount + 1} of ${totalCount}`}
        </Text>
      }
    />
  );
}

export function DrillSession({ isExtra }: { isExtra: boolean }): ReactElement {
  const { database, random, getNow } = useServices();
  const [session, setSession] = useState<Session>(() => ({
    remainingEntries: isExtra
      ? planExtraSession(random)
      : planDailySession(readDrillState(database, toLocalDate(getNow()))),
    outcomes: [],
  }));
  const title = isExtra ? 'Extra practice' : 'Daily Drill';

  if (session.remainingEntries.length > 0) {
    return (
      <DrillQuestion
        key={session.outcomes.length}
        header={<ProgressHeader title={title} session={session} />}
        entry={session.remainingEntries[0]}
        onFinish={(result) => setSession(advanceSession(session, result))}
      />
    );
  }
  if (session.outcomes.length > 0) return <SessionSummary title={title} outcomes={getFirstOutcomes(session)} />;
  return (
    <Screen header={<ScreenHeader title={title} dismissal="close" />}>
      <StateMessage
        illustration="done"
        message="All caught up"
        detail="Nothing more is due today."
        action={{ label: 'Extra practice', onPress: () => router.setParams({ mode: 'extra' }) }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row' },
});
