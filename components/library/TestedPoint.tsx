import Highlighter from 'lucide-react-native/icons/highlighter';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function TestedPoint({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.label}>
        <Icon source={Highlighter} size={14} />
        <Text role="heading" variant="badge">
          Tested point
        </Text>
      </View>
      <Text variant="lead">{text}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACE.sm },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.highlight,
  },
}));
