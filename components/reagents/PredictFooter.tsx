import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import type { Draft } from '../../database/schemas';
import { readDrawing } from '../../services/depiction/readDrawing';
import { presentPrediction } from '../../services/result/presentPrediction';
import { formatCount } from '../../utils/text';
import { useAccess } from '../access/useAccess';
import { useErrorRelay } from '../app/useErrorRelay';
import { usePredict } from '../result/usePredict';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Lets the list draw the new step first. */
const PREPARATION_DELAY_MS = 150;

export function PredictFooter({ draft: { drawing, reagentIds } }: { draft: Draft }): ReactElement {
  const { isPro, remainingPredictionCount } = useAccess();
  const predict = usePredict();
  const relayErrors = useErrorRelay();
  const [isPredicting, setIsPredicting] = useState(false);
  const finishPrediction = useEffectEvent(() => {
    setIsPredicting(false);
    predict(drawing, reagentIds);
  });

  // Predictions are cached, so computing one while the thumb moves to Predict leaves only the drawing for the tap.
  useEffect(() => {
    if (reagentIds.length === 0) return undefined;
    const timeout = setTimeout(
      () => relayErrors(() => presentPrediction(readDrawing(drawing), reagentIds)),
      PREPARATION_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [drawing, reagentIds, relayErrors]);

  // The engine blocks the JS thread, so it starts only after the busy state has been committed.
  useEffect(() => {
    if (!isPredicting) return undefined;
    const timeout = setTimeout(finishPrediction);
    return () => clearTimeout(timeout);
  }, [isPredicting]);

  return (
    <>
      {!isPro && (
        <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
          {remainingPredictionCount > 0
            ? `${formatCount(remainingPredictionCount, 'free prediction')} left today`
            : 'No free predictions left today'}
        </Text>
      )}
      <Button
        label="Predict"
        isDisabled={reagentIds.length === 0}
        isBusy={isPredicting}
        onPress={() => setIsPredicting(true)}
      />
    </>
  );
}
