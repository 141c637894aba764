import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { examSchema } from '../../database/schemas';
import { EXAM_TYPE_LABELS, formatExamDate } from '../../services/exam/countdown';
import { useServices } from '../app/AppServices';
import { useStored } from '../app/useStored';
import { useToday } from '../app/useToday';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ExamDatePicker } from './ExamDatePicker';
import { SettingsRow } from './SettingsRow';

function ExamTypeControl(): ReactElement {
  const styles = useStyles();
  const { database } = useServices();
  const selectedType = useStored('exam').type;
  return (
    <View role="radiogroup" aria-label="Exam type" style={styles.segments}>
      {examSchema.shape.type.options.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === selectedType}
          onPress={() => database.exam.update({ type })}
          style={[styles.segment, type === selectedType && styles.selectedSegment]}
        >
          <Text variant="label" color={type === selectedType ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
            {EXAM_TYPE_LABELS[type]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function ExamSettings(): ReactElement {
  const { database } = useServices();
  const { date } = useStored('exam');
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card isFlush>
      <ExamTypeControl />
      <Divider inset={SPACE.lg} />
      <SettingsRow
        icon={CalendarDays}
        title="Exam date"
        value={date === undefined ? 'Not set' : formatExamDate(date, today)}
        onPress={() => setIsPickerOpen(true)}
      />
      {date !== undefined && (
        <>
          <Divider inset={SPACE.lg} />
          <ListRow
            title="Remove date"
            leading={<Icon source={CalendarX} color="textSecondary" />}
            onPress={() => database.exam.update({ date: undefined })}
          />
        </>
      )}
      {isPickerOpen && <ExamDatePicker onClose={() => setIsPickerOpen(false)} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segments: {
    flexDirection: 'row',
    margin: SPACE.md,
    padding: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
