import { type Href, router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccess } from '../access/useAccess';
import { useDrillSummary } from '../drill/useDrillSummary';
import { SPACE } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SegmentedProgress } from '../ui/SegmentedProgress';
import { Text } from '../ui/Text';

function describeDueItems(dueCount: number, missedCount: number): string {
  return missedCount > 0 ? `${dueCount} due today · ${missedCount} you missed` : `${dueCount} due today`;
}

export function DrillCard(): ReactElement {
  const { isPro, requireAccess } = useAccess();
  const { dueCount, missedCount, doneCount, totalCount } = useDrillSummary();
  const isCaughtUp = dueCount === 0;
  const openDrill = (href: Href): void => requireAccess({ kind: 'drill' }, () => router.navigate(href));
  return (
    <Card>
      <View style={[styles.row, styles.summary]}>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="heading">
              Daily Drill
            </Text>
            {!isPro && (
              <View>
                <Badge label="Pro" icon={Lock} />
              </View>
            )}
          </View>
          {isCaughtUp ? (
            <View style={styles.titleRow}>
              <Icon source={CircleCheck} size={16} color="success" />
              <Text variant="label" color="success">
                All caught up
              </Text>
            </View>
          ) : (
            <Text variant="caption" color="textSecondary">
              {describeDueItems(dueCount, missedCount)}
            </Text>
          )}
        </View>
        {isCaughtUp ? (
          <Button label="Extra practice" variant="secondary" isCompact onPress={() => openDrill('/drill?mode=extra')} />
        ) : (
          <Button label="Start" isCompact onPress={() => openDrill('/drill')} style={styles.start} />
        )}
      </View>
      {totalCount > 0 && (
        <View style={styles.row}>
          <SegmentedProgress label="Today’s drill" completedCount={doneCount} totalCount={totalCount} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {doneCount} of {totalCount} done
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  summary: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexBasis: 140, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  start: { paddingHorizontal: SPACE.xl },
});
