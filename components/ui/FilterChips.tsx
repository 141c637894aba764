import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Chip } from './Chip';

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A single-choice row that scrolls to the screen edges. */
export function FilterChips<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label }) => (
        <Chip key={value} label={label} isSelected={value === selectedValue} onPress={() => onSelect(value)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
