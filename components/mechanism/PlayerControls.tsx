import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';

interface PlayerControlsProps {
  pageIndex: number;
  pageCount: number;
  onOpenPage: (index: number) => void;
  onPractice: () => void;
}

/** On the last page, practice takes the place of Next. */
export function PageButtons({ pageIndex, pageCount, onOpenPage, onPractice }: PlayerControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        label="Previous"
        variant="secondary"
        icon={ChevronLeft}
        isDisabled={pageIndex === 0}
        onPress={() => onOpenPage(pageIndex - 1)}
        style={styles.half}
      />
      {pageIndex === pageCount - 1 ? (
        <Button label="Practice this" onPress={onPractice} style={styles.half} />
      ) : (
        <Button
          label="Next"
          trailingIcon={ChevronRight}
          onPress={() => onOpenPage(pageIndex + 1)}
          style={styles.half}
        />
      )}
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
  row: { flexDirection: 'row', gap: SPACE.md },
  half: { flex: 1, paddingHorizontal: SPACE.sm },
});
