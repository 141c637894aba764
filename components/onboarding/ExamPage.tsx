import type { ReactElement } from 'react';

import { CountdownCard } from '../home/CountdownCard';
import { ExamSettings } from '../settings/ExamSettings';
import { OnboardingPage } from './OnboardingPage';

export function ExamPage(): ReactElement {
  return (
    <OnboardingPage
      name="exam"
      figure={<CountdownCard />}
      title="Which exam is next?"
      message="The date is optional. Add one and Home counts down the days."
      actionLabel="Continue"
    >
      <ExamSettings />
    </OnboardingPage>
  );
}
