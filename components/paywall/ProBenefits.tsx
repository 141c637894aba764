import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BENEFITS = [
  'Unlimited predictions, with the traps',
  'Every mechanism, arrow by arrow',
  'A daily drill of the reactions you miss',
];

export function ProBenefits({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.benefits}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon source={Check} size={18} color="accent" />
          <Text style={styles.text}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: 6 },
  title: { marginBottom: SPACE.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
