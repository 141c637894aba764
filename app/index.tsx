import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useStored } from '../components/app/useStored';
import { CountdownCard } from '../components/home/CountdownCard';
import { DrillCard } from '../components/home/DrillCard';
import { HomeHeader } from '../components/home/HomeHeader';
import { PredictCard } from '../components/home/PredictCard';
import { ShortcutTiles } from '../components/home/ShortcutTiles';
import { Screen } from '../components/ui/Screen';

export default function HomeScreen(): ReactElement {
  const { onboarded } = useStored('settings');
  if (!onboarded) return <Redirect href="/onboarding" />;
  return (
    <Screen header={<HomeHeader />}>
      <CountdownCard />
      <DrillCard />
      <PredictCard />
      <ShortcutTiles />
    </Screen>
  );
}
