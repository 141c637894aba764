import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupPageIndexes, type PlayerPage } from '../../services/mechanism/playerPages';
import { SPACE } from '../theme/tokens';
import { SegmentedProgress } from '../ui/SegmentedProgress';
import { Text } from '../ui/Text';

/** One bar per reagent, with one segment per step. */
export function PlayerProgress({
  pages,
  pageIndex,
}: {
  pages: readonly PlayerPage[];
  pageIndex: number;
}): ReactElement {
  const groups = groupPageIndexes(pages);
  return (
    <View style={styles.row}>
      {groups.map((pageIndexes, groupIndex) => (
        <View key={groupIndex} style={[styles.group, { flex: pageIndexes.length }]}>
          <SegmentedProgress
            label={groups.length > 1 ? `Steps of reagent ${groupIndex + 1}` : 'Steps'}
            completedCount={pageIndexes.filter((index) => index <= pageIndex).length}
            totalCount={pageIndexes.length}
          />
        </View>
      ))}
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.count}>
        {pages[pageIndex].kind === 'product' ? 'Done' : `Step ${pageIndex + 1} of ${pages.length - 1}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  group: { flexDirection: 'row' },
  count: { minWidth: 76, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
