import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useColors } from '../theme/useTheme';
import { type DateTimePickerProps, PickerSheet } from './PickerSheet';

/** Uses the imperative API, because the library's component resets the open dialog whenever its parent renders. */
function AndroidPicker({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker({
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const [value, setValue] = useState(initialValue);
  return (
    <PickerSheet title={title} onDone={() => onConfirm(value)} onCancel={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.accent}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
