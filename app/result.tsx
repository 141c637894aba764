import { router, useLocalSearchParams } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';

import { useStored } from '../components/app/useStored';
import { MatchedResult } from '../components/result/MatchedResult';
import { ResultActions } from '../components/result/ResultActions';
import { UnsupportedResult } from '../components/result/UnsupportedResult';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { MissingContentScreen } from '../components/ui/MissingContentScreen';
import { goHome } from '../components/ui/navigation';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { readDrawing } from '../services/depiction/readDrawing';
import { presentPrediction } from '../services/result/presentPrediction';

export default function ResultScreen(): ReactElement {
  const { predictionId } = useLocalSearchParams<{ predictionId?: string }>();
  const prediction = useStored('predictions').find(({ id }) => id === predictionId);
  if (!prediction) return <MissingContentScreen message="This prediction is no longer available." />;

  const view = presentPrediction(readDrawing(prediction.reactant), prediction.reagentIds);
  const header = <ScreenHeader title="Result" trailing={<IconButton icon={House} label="Home" onPress={goHome} />} />;
  if (view.status === 'unsupported') {
    return (
      <Screen header={header} footer={<Button label="Browse the library" onPress={() => router.push('/library')} />}>
        <UnsupportedResult view={view} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<ResultActions prediction={prediction} stages={view.stages} />}>
      <MatchedResult prediction={prediction} stages={view.stages} />
    </Screen>
  );
}
