import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACE } from '../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function TextButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

export function PaywallLinks({ onRestore }: { onRestore?: () => void }): ReactElement {
  return (
    <View style={styles.links}>
      {onRestore && <TextButton label="Restore purchases" onPress={onRestore} />}
      <TextButton label="Terms" onPress={() => router.navigate('/terms')} />
      <TextButton label="Privacy" onPress={() => router.navigate('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -SPACE.sm },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
