import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessGate } from '../components/access/AccessGate';
import { MechanismPlayer } from '../components/mechanism/MechanismPlayer';
import { useMechanismSource } from '../components/mechanism/useMechanismSource';
import { MissingContentScreen } from '../components/ui/MissingContentScreen';

export default function MechanismScreen(): ReactElement {
  const { params, source } = useMechanismSource();
  if (!source) return <MissingContentScreen message="This mechanism is no longer here." />;
  return (
    <AccessGate request={source.accessRequest}>
      <MechanismPlayer
        key={JSON.stringify(params)}
        source={source}
        onPractice={() => router.navigate({ pathname: '/practice', params })}
      />
    </AccessGate>
  );
}
