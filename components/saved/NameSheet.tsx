import { type ReactElement, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

import { findNameError, getNameLength, MAX_NAME_LENGTH } from '../../services/saved/names';
import { FONTS, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface NameSheetProps {
  title: string;
  initialName: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function NameSheet({ title, initialName, onSubmit, onClose }: NameSheetProps): ReactElement {
  const styles = useStyles();
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameLength = getNameLength(name);
  const error = findNameError(name);
  // An empty field is no mistake while the student is replacing the suggested name.
  const visibleError = hasSubmitted || nameLength > 0 ? error : undefined;
  useAnnouncement(visibleError);

  const submitName = (): void => {
    setHasSubmitted(true);
    if (!error) onSubmit(name);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <View style={styles.labelRow}>
          <Text variant="label">Name</Text>
          <Text variant="caption" color={visibleError ? 'error' : 'textSecondary'}>
            {`${nameLength} of ${MAX_NAME_LENGTH} characters`}
          </Text>
        </View>
        <TextInput
          aria-label="Name"
          value={name}
          onChangeText={setName}
          onSubmitEditing={submitName}
          submitBehavior="submit"
          autoFocus
          selectTextOnFocus
          autoCorrect={false}
          enterKeyHint="done"
          maxFontSizeMultiplier={1.5}
          style={[styles.input, visibleError !== undefined && styles.invalidInput]}
        />
        {visibleError !== undefined && (
          <Text variant="label" color="error">
            {visibleError}
          </Text>
        )}
      </ScrollView>
      <Button label="Save" onPress={submitName} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  form: { gap: SPACE.sm },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.figure,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    fontFamily: FONTS.medium,
    fontSize: 17,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalidInput: { borderColor: colors.error },
}));
