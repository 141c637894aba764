import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Switch, View } from 'react-native';

import { formatReminderTime, parseReminderTime, toReminderTime } from '../../services/reminders/reminderTime';
import { useServices } from '../app/AppServices';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles, useColors } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { SettingsRow } from './SettingsRow';
import { useReminder } from './useReminder';

const BLOCKED_MESSAGE = 'Notifications are off for Arrowise. Allow them in system settings to get a daily reminder.';
const FAILURE_MESSAGE = 'Couldn’t update the reminder. Try again.';

function ReminderNotice({ message, onOpenSettings }: { message: string; onOpenSettings?: () => void }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" style={styles.notice}>
      <View style={styles.noticeRow}>
        <Icon source={BellOff} color="trap" />
        <Text variant="caption" style={styles.noticeText}>
          {message}
        </Text>
      </View>
      {onOpenSettings && <Button label="Open system settings" variant="secondary" isCompact onPress={onOpenSettings} />}
    </View>
  );
}

export function ReminderSettings(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { reminders, DateTimePicker } = useServices();
  const reminder = useReminder();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const switchColors = {
    trackColor: { false: colors.textSecondary, true: colors.accent },
    thumbColor: colors.onHero,
    activeThumbColor: colors.onHero,
  };
  const confirmTime = (value: Date): void => {
    setIsPickerOpen(false);
    reminder.setTime(toReminderTime(value));
  };
  return (
    <Card isFlush>
      <ListRow
        title="Daily reminder"
        leading={<Icon source={Bell} color="textSecondary" />}
        trailing={
          <Switch
            accessibilityLabel="Daily reminder"
            style={styles.switch}
            value={reminder.isOn}
            onValueChange={reminder.setOn}
            {...switchColors}
          />
        }
      />
      {reminder.isOn && (
        <>
          <Divider inset={SPACE.lg} />
          <SettingsRow
            icon={Clock}
            title="Reminder time"
            value={formatReminderTime(reminder.time)}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
      {reminder.isBlocked && (
        <ReminderNotice message={BLOCKED_MESSAGE} onOpenSettings={() => void reminders.openSystemSettings()} />
      )}
      {reminder.hasFailed && <ReminderNotice message={FAILURE_MESSAGE} />}
      {isPickerOpen && (
        <DateTimePicker
          title="Reminder time"
          mode="time"
          initialValue={parseReminderTime(reminder.time)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  switch: { alignSelf: 'center' },
  notice: {
    gap: SPACE.md,
    margin: SPACE.sm,
    marginTop: 0,
    padding: SPACE.md,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.trapTint,
  },
  noticeRow: { flexDirection: 'row', gap: SPACE.md },
  noticeText: { flex: 1 },
}));
