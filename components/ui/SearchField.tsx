import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { FONTS, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles, useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon source={Search} color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={useColors().textSecondary}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" isPlain onPress={() => onChangeText('')} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.surfaceMuted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
