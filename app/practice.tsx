import type { ReactElement } from 'react';

import { AccessGate } from '../components/access/AccessGate';
import { useMechanismSource } from '../components/mechanism/useMechanismSource';
import { MechanismList } from '../components/practice/MechanismList';
import { PracticeSession } from '../components/practice/PracticeSession';
import { MissingContentScreen } from '../components/ui/MissingContentScreen';

export default function PracticeScreen(): ReactElement {
  const { params, source } = useMechanismSource();
  if (params.reactionId === undefined && params.predictionId === undefined) return <MechanismList />;
  if (!source) return <MissingContentScreen message="This mechanism is no longer here." />;
  return (
    <AccessGate request={source.accessRequest}>
      <PracticeSession key={JSON.stringify(params)} source={source} params={params} />
    </AccessGate>
  );
}
