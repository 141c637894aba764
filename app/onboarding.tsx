import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExamPage } from '../components/onboarding/ExamPage';
import { ReminderPage } from '../components/onboarding/ReminderPage';
import { WelcomePage } from '../components/onboarding/WelcomePage';

export default function OnboardingScreen(): ReactElement {
  const { page } = useLocalSearchParams<{ page?: string }>();
  if (page === 'exam') return <ExamPage />;
  if (page === 'reminder') return <ReminderPage />;
  return <WelcomePage />;
}
