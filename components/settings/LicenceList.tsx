import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import licences from '../../data/licences.json';
import { SPACE } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function LicenceRow({ names: [name, ...otherNames], licence, text }: (typeof licences)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.row}>
        <View style={styles.summary}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {otherNames.length > 0 ? `${licence} · also ${otherNames.join(', ')}` : licence}
          </Text>
        </View>
        <Icon source={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {text}
        </Text>
      )}
    </>
  );
}

export function LicenceList(): ReactElement {
  return (
    <Card isFlush>
      {licences.map((entry, index) => (
        <Fragment key={entry.names[0]}>
          {index > 0 && <Divider inset={SPACE.lg} />}
          <LicenceRow {...entry} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  summary: { flex: 1 },
  text: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
