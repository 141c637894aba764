import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Feedback } from '../../services/practice/answer';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

export function FeedbackNote({ feedback: { isCorrect, heading, message } }: { feedback: Feedback }): ReactElement {
  const styles = useStyles();
  const color = isCorrect ? 'success' : 'text';
  useAnnouncement(`${heading}. ${message}`);
  return (
    <View style={[styles.note, isCorrect && styles.correct]}>
      <Icon source={isCorrect ? CircleCheck : Lightbulb} color={color} />
      <View style={styles.text}>
        <Text variant="strong" color={color}>
          {heading}
        </Text>
        <Text>{message}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  correct: { backgroundColor: colors.successTint },
  text: { flex: 1 },
}));
