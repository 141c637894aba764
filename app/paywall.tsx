import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { useAccess } from '../components/access/useAccess';
import { AlreadySubscribed } from '../components/paywall/AlreadySubscribed';
import { Paywall } from '../components/paywall/Paywall';
import { goBack } from '../components/ui/navigation';

export default function PaywallScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { isPro } = useAccess();
  const [wasProAtOpen] = useState(isPro);

  // Only while focused, so that a purchase that completes late never closes another screen.
  useFocusEffect(
    useCallback(() => {
      if (isPro && !wasProAtOpen) goBack();
    }, [isPro, wasProAtOpen]),
  );

  return isPro && wasProAtOpen ? <AlreadySubscribed /> : <Paywall reason={reason} />;
}
