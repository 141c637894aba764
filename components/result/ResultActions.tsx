import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Prediction } from '../../database/schemas';
import type { StageView } from '../../services/result/presentPrediction';
import { useAccess } from '../access/useAccess';
import { SavePredictionButton } from '../saved/SavePredictionButton';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';

export function ResultActions({
  prediction,
  stages,
}: {
  prediction: Prediction;
  stages: readonly StageView[];
}): ReactElement {
  const { canOpen, requireAccess } = useAccess();
  const requests = stages
    .flatMap((stage) => stage.reactionIds)
    .map((reactionId) => ({ kind: 'reaction', reactionId }) as const);
  const lockedRequest = requests.find((request) => !canOpen(request));
  const showMechanism = (): void =>
    requireAccess(lockedRequest ?? requests[0], () =>
      router.push({ pathname: '/mechanism', params: { predictionId: prediction.id } }),
    );
  return (
    <View style={styles.actions}>
      <SavePredictionButton prediction={prediction} />
      <Button
        label="Show mechanism"
        icon={lockedRequest ? Lock : Play}
        onPress={showMechanism}
        style={styles.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  primary: { flex: 1 },
});
