import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useStored } from '../components/app/useStored';
import { PredictFooter } from '../components/reagents/PredictFooter';
import { ReagentPicker } from '../components/reagents/ReagentPicker';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { StateMessage } from '../components/ui/StateMessage';
import { validateDrawing } from '../services/editor/validateDrawing';

export default function ReagentsScreen(): ReactElement {
  const draft = useStored('draft');
  const header = <ScreenHeader title="Add reagents" />;

  if (draft.drawing.atoms.length === 0 || validateDrawing(draft.drawing).length > 0) {
    return (
      <Screen header={header}>
        <StateMessage
          illustration="empty"
          message="Draw a reactant first."
          action={{ label: 'Open the editor', onPress: () => router.dismissTo('/editor') }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<PredictFooter draft={draft} />} isScrollable={false}>
      <ReagentPicker draft={draft} />
    </Screen>
  );
}
