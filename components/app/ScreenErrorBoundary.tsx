import { type ErrorBoundaryProps, router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';

import { EMPTY_DRAWING } from '../../services/editor/drawingGraph';
import { Button } from '../ui/Button';
import { goHome } from '../ui/navigation';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useServices } from './AppServices';
import { RecoveryScreen } from './RecoveryScreen';

/** Returns the way out of a screen that keeps failing. Where stored state leads back to it, that state is changed. */
function useExitAction(): { label: string; onPress: () => void } {
  const { settings, draft } = useServices().database;
  const discardDraft = (): void => {
    draft.set({ drawing: EMPTY_DRAWING, reagentIds: [] });
    goHome();
  };
  switch (usePathname()) {
    case '/':
      return { label: 'Open Settings', onPress: () => router.navigate('/settings') };
    case '/onboarding':
      return { label: 'Skip to Home', onPress: () => settings.update({ onboarded: true }) };
    case '/editor':
    case '/reagents':
      return { label: 'Discard the drawing', onPress: discardDraft };
    default:
      return { label: 'Go to Home', onPress: goHome };
  }
}

/** Replaces only the failing screen, so the stack and the system's back gesture keep working. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const exitAction = useExitAction();
  return (
    <RecoveryScreen
      onRetry={retry}
      header={router.canGoBack() && <ScreenHeader />}
      footer={<Button {...exitAction} variant="secondary" />}
    />
  );
}
