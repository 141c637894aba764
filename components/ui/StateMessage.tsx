import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/tokens';
import { Button } from './Button';
import { type IllustrationName, StateIllustration } from './StateIllustration';
import { Text } from './Text';

interface StateMessageProps {
  illustration: IllustrationName;
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, error or finished state: a drawing, one sentence and one action. */
export function StateMessage({ illustration, message, detail, action }: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <StateIllustration name={illustration} />
      <Text variant="headline" isCentered aria-live="polite">
        {message}
      </Text>
      {detail !== undefined && (
        <Text color="textSecondary" isCentered>
          {detail}
        </Text>
      )}
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.lg },
  action: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xxl },
});
