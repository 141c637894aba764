import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleTapGuard } from '../app/DoubleTapGuard';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';
import { useHasLargeText } from '../ui/useHasLargeText';

interface PlayerControlsProps {
  pageIndex: number;
  pageCount: number;
  onOpenPage: (index: number) => void;
  onPractice: () => void;
}

/** On the last page, practice takes the place of Next. */
export function PageButtons({ pageIndex, pageCount, onOpenPage, onPractice }: PlayerControlsProps): ReactElement {
  const hasIcons = !useHasLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.half}>
        <Button
          label="Previous"
          variant="secondary"
          icon={hasIcons ? ChevronLeft : undefined}
          isDisabled={pageIndex === 0}
          onPress={() => onOpenPage(pageIndex - 1)}
          style={styles.button}
        />
      </View>
      <View style={styles.half}>
        {pageIndex === pageCount - 1 ? (
          <DoubleTapGuard>
            <Button label="Practice this" onPress={onPractice} style={styles.button} />
          </DoubleTapGuard>
        ) : (
          <Button
            label="Next"
            trailingIcon={hasIcons ? ChevronRight : undefined}
            onPress={() => onOpenPage(pageIndex + 1)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

export function SecondaryAction({ pageIndex, pageCount, onOpenPage, onPractice }: PlayerControlsProps): ReactElement {
  return pageIndex === pageCount - 1 ? (
    <Button label="Start over" variant="plain" icon={RotateCcw} isCompact onPress={() => onOpenPage(0)} />
  ) : (
    <Button label="Practice this" variant="plain" icon={ListOrdered} isCompact onPress={onPractice} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  half: { flex: 1 },
  button: { paddingHorizontal: SPACE.sm },
});
