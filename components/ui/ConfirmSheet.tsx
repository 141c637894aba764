import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({ title, message, confirmLabel, onConfirm, onCancel }: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onCancel}>
      <ScrollView>
        <Text color="textSecondary">{message}</Text>
      </ScrollView>
      <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
