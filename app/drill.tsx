import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AccessGate } from '../components/access/AccessGate';
import { DrillSession } from '../components/drill/DrillSession';

export default function DrillScreen(): ReactElement {
  // A reminder passes its `date`, which replaces a session that was left open on an earlier day.
  const { mode, date } = useLocalSearchParams<{ mode?: string; date?: string }>();
  return (
    <AccessGate request={{ kind: 'drill' }}>
      <DrillSession key={`${mode} ${date}`} isExtra={mode === 'extra'} />
    </AccessGate>
  );
}
