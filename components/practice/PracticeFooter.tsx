import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';
import { goBack } from '../ui/navigation';
import type { MechanismExerciseState } from './useMechanismExercise';

export interface NextAction {
  label: string;
  onPress: () => void;
}

interface PracticeFooterProps {
  exercise: MechanismExerciseState;
  /** What follows a right answer, besides leaving. */
  nextAction?: NextAction;
  onCheck: () => void;
  onShowMechanism: () => void;
}

export function PracticeFooter({ exercise, nextAction, onCheck, onShowMechanism }: PracticeFooterProps): ReactElement {
  const { grade, canCheck, retry } = exercise;
  if (!grade) return <Button label="Check" isDisabled={!canCheck} onPress={onCheck} />;
  const done = { label: 'Done', onPress: goBack };
  const [secondaryAction, primaryAction] = grade.orderCorrect
    ? [done, nextAction]
    : [
        { label: 'Show me', onPress: onShowMechanism },
        { label: 'Try again', onPress: retry },
      ];
  if (!primaryAction) return <Button {...done} />;
  return (
    <View style={styles.row}>
      <Button {...secondaryAction} variant="secondary" style={styles.secondary} />
      <Button {...primaryAction} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  secondary: { flexGrow: 1, flexShrink: 1 },
  primary: { flexGrow: 3, flexShrink: 1 },
});
