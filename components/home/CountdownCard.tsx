import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { describeExam, getCountdown } from '../../services/exam/countdown';
import { useIsNarrow } from '../app/useIsNarrow';
import { useStored } from '../app/useStored';
import { useToday } from '../app/useToday';
import { ExamDatePicker } from '../settings/ExamDatePicker';
import { RADIUS, SPACE, TEXT_STYLES } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ProtonationIllustration } from './illustrations';

export function CountdownCard(): ReactElement {
  const styles = useStyles();
  const hasIllustration = !useIsNarrow();
  const exam = useStored('exam');
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { dayCount, text } = getCountdown(exam.date, today);
  return (
    <>
      <Touchable
        accessibilityHint="Opens the exam date picker"
        onPress={() => setIsPickerOpen(true)}
        style={[styles.card, !hasIllustration && styles.compactCard]}
      >
        <View style={styles.header}>
          <Text variant="eyebrow" color="onHeroSecondary" style={styles.exam}>
            {describeExam(exam, today)}
          </Text>
          <Icon source={CalendarDays} size={16} color="onHeroSecondary" />
        </View>
        <View style={styles.content}>
          {dayCount === undefined ? (
            <Text
              variant="title"
              color="onHero"
              style={[styles.text, hasIllustration && styles.messageBesideIllustration]}
            >
              {text}
            </Text>
          ) : (
            <Text variant="display" color="onHero" style={styles.text}>
              {dayCount}
              <Text variant="heading" color="onHero" maxFontSizeMultiplier={1.2} style={styles.unit}>{` ${text}`}</Text>
            </Text>
          )}
          {hasIllustration && (
            <View style={styles.illustrationColumn}>
              <View style={styles.illustration}>
                <ProtonationIllustration />
              </View>
            </View>
          )}
        </View>
      </Touchable>
      {isPickerOpen && <ExamDatePicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { minHeight: 164, padding: 20, borderRadius: RADIUS.card + SPACE.xs, backgroundColor: colors.hero },
  compactCard: { minHeight: 128 },
  header: { flexDirection: 'row', gap: SPACE.sm },
  exam: { flex: 1 },
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm, paddingTop: SPACE.xs },
  text: { flexShrink: 1 },
  messageBesideIllustration: { maxWidth: 212 },
  // A nested text's smaller line height would clip the digits on Android.
  unit: { lineHeight: TEXT_STYLES.display.lineHeight },
  illustrationColumn: { flex: 1, alignSelf: 'center', alignItems: 'flex-end' },
  illustration: { width: '100%', maxWidth: 114 },
}));
