import type { ReactElement } from 'react';

import { ReactionScheme } from '../components/molecule/ReactionScheme';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { buildBundledPicture } from '../services/depiction/picture';

export default function HomeScreen(): ReactElement {
  return (
    <Screen>
      <Card>
        <Text variant="heading">Predict</Text>
        <ReactionScheme reactant={buildBundledPicture('CCC(C)(C)Br')} reagentIds={['naoet_etoh_heat']} />
      </Card>
    </Screen>
  );
}
