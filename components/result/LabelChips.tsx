import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GLOSSARY, type LabelId } from '../../data/glossary';
import { SPACE } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Each label opens its definition. */
export function LabelChips({ labelIds }: { labelIds: readonly LabelId[] }): ReactElement {
  const [openLabelId, setOpenLabelId] = useState<LabelId>();
  return (
    <View style={styles.chips}>
      {labelIds.map((labelId) => (
        <Chip key={labelId} label={GLOSSARY[labelId].term} onPress={() => setOpenLabelId(labelId)} />
      ))}
      {openLabelId && (
        <Sheet title={GLOSSARY[openLabelId].term} onClose={() => setOpenLabelId(undefined)}>
          <ScrollView>
            <Text variant="lead" color="textSecondary" style={styles.definition}>
              {GLOSSARY[openLabelId].definition}
            </Text>
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  definition: { paddingBottom: SPACE.lg },
});
