import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import appConfig from '../../app.json';
import { SPACE } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { SettingsRow } from './SettingsRow';

export function AboutSettings(): ReactElement {
  return (
    <>
      <Card isFlush>
        <SettingsRow icon={ShieldCheck} title="Privacy" onPress={() => router.navigate('/privacy')} />
        <Divider inset={SPACE.lg} />
        <SettingsRow icon={FileText} title="Terms" onPress={() => router.navigate('/terms')} />
        <Divider inset={SPACE.lg} />
        <SettingsRow icon={Scale} title="Licences" onPress={() => router.navigate('/licences')} />
        <Divider inset={SPACE.lg} />
        <SettingsRow icon={Info} title="Version" value={appConfig.expo.version} />
      </Card>
      <Text variant="caption" color="textSecondary" style={{ marginHorizontal: SPACE.xs }}>
        Arrowise collects no data and shares none. Your drawings and progress stay on this device.
      </Text>
    </>
  );
}
