import type { ReactElement } from 'react';

import { SubscriptionSettings } from '../components/paywall/SubscriptionSettings';
import { AboutSettings } from '../components/settings/AboutSettings';
import { ExamSettings } from '../components/settings/ExamSettings';
import { ReminderSettings } from '../components/settings/ReminderSettings';
import { ResetProgressSettings } from '../components/settings/ResetProgressSettings';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SectionHeading } from '../components/ui/SectionHeading';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <SectionHeading title="Exam" />
      <ExamSettings />
      <SectionHeading title="Study" />
      <ReminderSettings />
      <ResetProgressSettings />
      <SectionHeading title="Subscription" />
      <SubscriptionSettings />
      <SectionHeading title="About" />
      <AboutSettings />
    </Screen>
  );
}
