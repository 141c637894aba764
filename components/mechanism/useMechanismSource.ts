import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import {
  findMechanismSource,
  type MechanismParams,
  type MechanismSource,
} from '../../services/mechanism/mechanismSource';
import { useStored } from '../app/useStored';

/** Resolves the current route's parameters. `source` is undefined when they are missing or stale. */
export function useMechanismSource(): { params: MechanismParams; source: MechanismSource | undefined } {
  const { reactionId, exampleIndex, predictionId } = useLocalSearchParams<MechanismParams>();
  const prediction = useStored('predictions').find(({ id }) => id === predictionId);
  return useMemo(() => {
    const params = predictionId === undefined ? { reactionId, exampleIndex: exampleIndex ?? '0' } : { predictionId };
    return { params, source: findMechanismSource(params, prediction) };
  }, [reactionId, exampleIndex, predictionId, prediction]);
}
