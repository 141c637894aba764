import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { useColorScheme } from 'react-native';

import { type DateTimePickerProps, PickerSheet } from '../components/settings/PickerSheet';
import { FONTS, RADIUS, SPACE } from '../components/theme/tokens';
import { useColors } from '../components/theme/useTheme';
import { Text } from '../components/ui/Text';

const FIELDS = { date: { label: 'Date', pattern: 'yyyy-MM-dd' }, time: { label: 'Time', pattern: 'HH:mm' } };
const INPUT_STYLE: CSSProperties = {
  height: 54,
  margin: 2,
  padding: `0 ${SPACE.lg}px`,
  borderRadius: RADIUS.figure,
  fontFamily: FONTS.medium,
  fontSize: 17,
};

/** Stands in for the native picker with an HTML input. Like the native picker, it confirms no value out of range. */
export function BrowserDateTimePicker({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { label, pattern } = FIELDS[mode];
  const [text, setText] = useState(format(initialValue, pattern));
  const value = parse(text, pattern, initialValue);
  const isAllowed = isValid(value) && value >= (minimumDate ?? value) && value <= (maximumDate ?? value);
  return (
    <PickerSheet title={title} isDoneDisabled={!isAllowed} onDone={() => onConfirm(value)} onCancel={onCancel}>
      <input
        aria-label={label}
        type={mode}
        value={text}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{
          ...INPUT_STYLE,
          colorScheme,
          color: colors.text,
          background: colors.surface,
          border: `1px solid ${colors.border}`,
        }}
      />
      {minimumDate && maximumDate && (
        <Text variant="caption" color={isAllowed ? 'textSecondary' : 'error'} style={{ margin: SPACE.sm }}>
          Choose a date from {format(minimumDate, 'PP')} to {format(maximumDate, 'PP')}.
        </Text>
      )}
    </PickerSheet>
  );
}
