import type { ReactElement } from 'react';

import { LicenceList } from '../components/settings/LicenceList';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Text } from '../components/ui/Text';

export default function LicencesScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Licences" />}>
      <Text color="textSecondary">Arrowise is built with these open-source libraries and fonts.</Text>
      <LicenceList />
    </Screen>
  );
}
