import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../app/AppServices';
import { DoubleTapGuard } from '../app/DoubleTapGuard';
import { Wordmark } from '../home/Wordmark';
import { MIN_TOUCH_SIZE, SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { goBack } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { SegmentedProgress } from '../ui/SegmentedProgress';
import { Text } from '../ui/Text';

const PAGE_NAMES = ['welcome', 'exam', 'reminder'] as const;
/** The window height, at the default text size, below which a figure would push a page's controls out of view. */
const MIN_HEIGHT_FOR_FIGURE_AND_CONTROLS = 700;

interface OnboardingPageProps {
  name: (typeof PAGE_NAMES)[number];
  figure: ReactNode;
  title: string;
  message: string;
  actionLabel: string;
  children?: ReactNode;
}

/** Each page has exactly one stack entry, so the system's back gesture returns to the previous one. */
export function OnboardingPage({
  name,
  figure,
  title,
  message,
  actionLabel,
  children,
}: OnboardingPageProps): ReactElement {
  const { database } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const hasFigure = !children || height / fontScale >= MIN_HEIGHT_FOR_FIGURE_AND_CONTROLS;
  const pageIndex = PAGE_NAMES.indexOf(name);
  const nextPage = PAGE_NAMES.at(pageIndex + 1);
  // The root layout removes the onboarding route once `onboarded` is set, which leaves Home.
  const finishOnboarding = (): void => database.settings.update({ onboarded: true });
  const openNextPage = (): void =>
    router.push(
      { pathname: '/onboarding', params: { page: nextPage } },
      { dangerouslySingular: (_name, params) => String(params.page) },
    );
  return (
    <Screen
      header={
        <View style={styles.header}>
          {pageIndex === 0 ? <Wordmark /> : <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />}
          {nextPage && <Button label="Skip" variant="plain" isCompact onPress={finishOnboarding} />}
        </View>
      }
      footer={
        <DoubleTapGuard>
          <Button label={actionLabel} onPress={nextPage ? openNextPage : finishOnboarding} />
        </DoubleTapGuard>
      }
    >
      {hasFigure && figure}
      <View style={styles.text}>
        <View style={styles.progress}>
          <SegmentedProgress
            label={`Step ${pageIndex + 1} of ${PAGE_NAMES.length}`}
            completedCount={pageIndex + 1}
            totalCount={PAGE_NAMES.length}
          />
        </View>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { gap: SPACE.sm, marginVertical: SPACE.sm, marginHorizontal: SPACE.xs },
  progress: { width: 80, flexDirection: 'row', marginBottom: SPACE.sm },
});
