import type { ReactElement } from 'react';
import { View } from 'react-native';

import { REMINDER_CONTENT } from '../../services/reminders/ReminderService';
import { formatReminderTime } from '../../services/reminders/reminderTime';
import { useStored } from '../app/useStored';
import { AppMark } from '../home/Wordmark';
import { ReminderSettings } from '../settings/ReminderSettings';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from '../ui/Text';
import { OnboardingPage } from './OnboardingPage';

function NotificationPreview(): ReactElement {
  const styles = useStyles();
  const { reminderTime } = useStored('settings');
  return (
    <View aria-hidden style={styles.preview}>
      <Text variant="title" color="onHero" isCentered>
        {formatReminderTime(reminderTime)}
      </Text>
      <View style={styles.notification}>
        <AppMark />
        <View style={styles.notificationText}>
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {REMINDER_CONTENT.title}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {REMINDER_CONTENT.body}
          </Text>
        </View>
      </View>
    </View>
  );
}

export function ReminderPage(): ReactElement {
  return (
    <OnboardingPage
      name="reminder"
      figure={<NotificationPreview />}
      title="Want a daily reminder?"
      message="One notification a day, at the time you choose. You can change it in Settings."
      actionLabel="Start studying"
    >
      <ReminderSettings />
    </OnboardingPage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    minHeight: 164,
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card + SPACE.xs,
    backgroundColor: colors.hero,
  },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.surface,
  },
  notificationText: { flex: 1 },
}));
