import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Wordmark } from './Wordmark';

export function HomeHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <Wordmark />
      <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
