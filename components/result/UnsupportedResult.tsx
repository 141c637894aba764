import type { ReactElement } from 'react';

import { formatInlineLabel, getReagent } from '../../data/reagents';
import { MAX_STEREOISOMER_COUNT } from '../../services/prediction/runReagent';
import type { PredictionView } from '../../services/result/presentPrediction';
import { Card } from '../ui/Card';
import { StateMessage } from '../ui/StateMessage';
import { useAnnouncement } from '../ui/useAnnouncement';
import { SchemeBand } from './SchemeBand';

const MESSAGE = 'No supported reaction for this structure and reagent set';

type UnsupportedView = Extract<PredictionView, { status: 'unsupported' }>;

function describeCause({ cause }: UnsupportedView): string {
  switch (cause.kind) {
    case 'no_reaction':
      return cause.reason;
    case 'too_many_stereoisomers':
      return `It would give more than ${MAX_STEREOISOMER_COUNT} stereoisomers.`;
    case 'outside_rules':
      return 'Something may react here, but Arrowise shows a product only when the rules of the course settle it.';
  }
}

export function UnsupportedResult({ view }: { view: UnsupportedView }): ReactElement {
  const { reactant, reagentIds, reagentIndex } = view;
  const stepNote =
    reagentIds.length > 1
      ? `The sequence stops at step ${reagentIndex + 1}, ${formatInlineLabel(getReagent(reagentIds[reagentIndex]))}. `
      : '';
  useAnnouncement(MESSAGE);
  return (
    <Card isFlush style={{ flexGrow: 1 }}>
      <SchemeBand reactant={reactant.picture} reagentIds={reagentIds} />
      <StateMessage illustration="unsupported" message={MESSAGE} detail={stepNote + describeCause(view)} />
    </Card>
  );
}
