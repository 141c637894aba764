import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import legalDocuments from '../../data/legal.json';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { goBack } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';

export function LegalDocument({ name }: { name: keyof typeof legalDocuments }): ReactElement {
  const { title, summary, sections } = legalDocuments[name];
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <Card>
        <Text variant="lead">{summary}</Text>
      </Card>
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="headline">
            {heading}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </View>
      ))}
      <Button label="Done" variant="secondary" onPress={goBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.xs, paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs },
});
