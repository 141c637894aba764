import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../app/AppServices';
import { ReactionArrow } from '../molecule/ReactionArrow';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { AlkylBromideIllustration } from './illustrations';

export function PredictCard(): ReactElement {
  const styles = useStyles();
  const { database } = useServices();
  const openEditor = (): void => {
    database.draft.update({ reagentIds: [] });
    router.navigate('/editor');
  };
  return (
    <Card label="Predict" onPress={openEditor} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text variant="heading">Predict</Text>
          <Text variant="caption" color="textSecondary">
            Draw a molecule, add reagents, see why the product wins.
          </Text>
        </View>
        <View style={styles.arrow}>
          <Icon source={ArrowRight} color="onPrimary" />
        </View>
      </View>
      <View aria-hidden style={styles.row}>
        <AlkylBromideIllustration />
        <ReactionArrow lines={['NaOEt', 'heat']} />
        <Text variant="title" color="accent" style={styles.questionMark}>
          ?
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.accentTint, borderColor: colors.accentTint },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.lg },
  text: { flex: 1, gap: 2 },
  arrow: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  questionMark: { fontSize: 40, lineHeight: 46 },
}));
