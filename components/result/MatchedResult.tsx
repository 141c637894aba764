import { Fragment, type ReactElement, useDeferredValue, useState } from 'react';

import type { Prediction } from '../../database/schemas';
import type { StageView } from '../../services/result/presentPrediction';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ProductCard } from './ProductCard';
import { SequenceSteps } from './SequenceSteps';
import { TrapAnswers } from './TrapAnswers';
import { usePredict } from './usePredict';
import { WhyThisWins } from './WhyThisWins';

export function MatchedResult({
  prediction,
  stages,
}: {
  prediction: Prediction;
  stages: readonly StageView[];
}): ReactElement {
  const predict = usePredict();
  const lastIndex = stages.length - 1;
  const [stageIndex, setStageIndex] = useState(lastIndex);
  // The product is drawn first; the figures below it follow in a background render.
  const isDetailed = useDeferredValue(true, false);
  const stage = stages[stageIndex];
  useAnnouncement(`Major product: ${stages[lastIndex].products[0].picture.description}`);
  const tryReagent = (reagentId: string): void =>
    predict(prediction.reactant, [...prediction.reagentIds.slice(0, stageIndex), reagentId]);

  return (
    <>
      {stages.length > 1 && <SequenceSteps stages={stages} selectedIndex={stageIndex} onSelect={setStageIndex} />}
      <ProductCard stage={stage} isIntermediate={stageIndex < lastIndex} />
      {isDetailed && (
        <Fragment key={stageIndex}>
          <WhyThisWins stage={stage} />
          <TrapAnswers traps={stage.traps} onTryReagent={tryReagent} />
        </Fragment>
      )}
    </>
  );
}
