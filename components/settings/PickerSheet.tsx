import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

/** A date or time picker that is open for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

interface PickerSheetProps {
  title: string;
  isDoneDisabled?: boolean;
  onDone: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** The frame of a picker control that has no dialog of its own. */
export function PickerSheet({ title, isDoneDisabled, onDone, onCancel, children }: PickerSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
      <Button label="Done" isDisabled={isDoneDisabled} onPress={onDone} />
    </Sheet>
  );
}
