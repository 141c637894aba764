import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '../app/useHasLargeText';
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
  const isValueBelow = useHasLargeText();
  return (
    <ListRow
      title={title}
      subtitle={isValueBelow ? value : undefined}
      label={value === undefined ? title : `${title}, ${value}`}
      onPress={onPress}
      leading={<Icon source={icon} color="textSecondary" />}
      trailing={
        <>
          {value !== undefined && !isValueBelow && (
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
