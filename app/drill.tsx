import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessGate } from '../components/access/AccessGate';
import { DrillSession } from '../components/drill/DrillSession';

export default function DrillScreen(): ReactElement {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  return (
    <AccessGate request={{ kind: 'drill' }}>
      <DrillSession key={mode} isExtra={mode === 'extra'} />
    </AccessGate>
  );
}
