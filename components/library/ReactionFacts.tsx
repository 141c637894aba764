import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInlineLabel, getReagent } from '../../data/reagents';
import type { Reaction } from '../../data/schemas';
import { SPACE } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ReactionFacts({ reaction: { reagentIds, conditions } }: { reaction: Reaction }): ReactElement {
  return (
    <Card>
      <View style={styles.fact}>
        <Text role="heading" variant="eyebrow" color="textSecondary">
          Conditions
        </Text>
        <Text>{conditions}</Text>
      </View>
      <View style={styles.fact}>
        <Text role="heading" variant="eyebrow" color="textSecondary">
          {reagentIds.length === 1 ? 'Reagent' : 'Reagents (any one)'}
        </Text>
        <View style={styles.reagents}>
          {reagentIds.map((reagentId) => (
            <View key={reagentId} style={styles.reagent}>
              <Badge label={formatInlineLabel(getReagent(reagentId))} />
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { gap: SPACE.xs },
  reagents: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 2 },
  reagent: { maxWidth: '100%' },
});
