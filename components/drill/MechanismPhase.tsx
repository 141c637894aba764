import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '../../services/practice/exercise';
import type { StageView } from '../../services/result/presentPrediction';
import { DoubleTapGuard } from '../app/DoubleTapGuard';
import { MechanismExercise } from '../practice/MechanismExercise';
import { useMechanismExercise } from '../practice/useMechanismExercise';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

interface MechanismPhaseProps {
  header: ReactNode;
  stage: StageView;
  /** What the first answer means for the schedule. Undefined until it is checked. */
  outcomeText: string | undefined;
  /** Later tries let the student find the right mechanism, and are not reported. */
  onFirstCheck: (grade: Grade) => void;
  onContinue: () => void;
}

export function MechanismPhase({
  header,
  stage,
  outcomeText,
  onFirstCheck,
  onContinue,
}: MechanismPhaseProps): ReactElement {
  const exercise = useMechanismExercise(stage);
  const checkAnswer = (): void => {
    const grade = exercise.check();
    if (outcomeText === undefined) onFirstCheck(grade);
  };
  const footer = exercise.grade ? (
    <>
      <Text variant="label" color="textSecondary" isCentered aria-live="polite" maxFontSizeMultiplier={1.3}>
        {outcomeText}
      </Text>
      <View style={styles.actions}>
        {!exercise.grade.orderCorrect && (
          <Button label="Try again" variant="secondary" onPress={exercise.retry} style={styles.action} />
        )}
        <Button label="Continue" onPress={onContinue} style={styles.action} />
      </View>
    </>
  ) : (
    <Button label="Check" isDisabled={!exercise.canCheck} onPress={checkAnswer} />
  );
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<DoubleTapGuard key={String(exercise.isChecked)}>{footer}</DoubleTapGuard>}
    >
      <MechanismExercise exercise={exercise} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1 },
});
