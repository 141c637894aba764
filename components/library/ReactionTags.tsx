import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reaction, ReactionType } from '../../data/schemas';
import { REACTION_TYPE_LABELS } from '../../services/library/findReactions';
import type { ColorRole } from '../theme/colors';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/Text';

const TYPE_COLORS: Record<ReactionType, ColorRole> = {
  substitution: 'nitrogen',
  elimination: 'iodine',
  addition: 'chlorine',
  carbonyl: 'oxygen',
  aromatic: 'phosphorus',
  redox: 'sulfur',
};

/** The reaction's type in its color, and a tag if it is on the MCAT outline. */
export function ReactionTags({ reaction: { type, isOnMcatOutline } }: { reaction: Reaction }): ReactElement {
  return (
    <View style={styles.tags}>
      <Text variant="eyebrow" maxFontSizeMultiplier={1.4} color={TYPE_COLORS[type]}>
        {REACTION_TYPE_LABELS[type]}
      </Text>
      {isOnMcatOutline && (
        <Text variant="eyebrow" maxFontSizeMultiplier={1.4} color="textSecondary">
          · MCAT
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
});
