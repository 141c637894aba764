import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface SettingsRowProps {
  icon: IconSource;
  title: string;
  value?: string;
  onPress?: () => void;
}

export function SettingsRow({ icon, title, value, onPress }: SettingsRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      label={value === undefined ? title : `${title}, ${value}`}
      onPress={onPress}
      leading={<Icon source={icon} color="textSecondary" />}
      trailing={
        <>
          {value !== undefined && (
            <Text color="textSecondary" style={styles.value}>
              {value}
            </Text>
          )}
          {onPress && <Icon source={ChevronRight} size={18} color="textSecondary" />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '40%', textAlign: 'right' } });
