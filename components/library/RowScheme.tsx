import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ReactionExample } from '../../data/schemas';
import { buildExampleScheme } from '../../services/library/exampleScheme';
import { getPicturesWidth, MoleculeSum } from '../molecule/MoleculeSum';
import { ReactionScheme } from '../molecule/ReactionScheme';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme/tokens';
import { Text } from '../ui/Text';

// Lengths are in points.
const BOND_LENGTH = 21;
const MIN_BOND_LENGTH = 15;
const MAX_HEIGHT = 110;
/** The margins of the screen and the card, and a typical arrow with its gaps. */
const RESERVED_WIDTH = 190;

/** Reactant, arrow and product on one line. The product moves below when that would make them too small. */
export function RowScheme({ example }: { example: ReactionExample }): ReactElement {
  const availableWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - RESERVED_WIDTH;
  const { reactant, products, stereoNote } = buildExampleScheme(example);
  const lineBondLength = Math.min(BOND_LENGTH, availableWidth / getPicturesWidth([reactant, ...products]));
  const isOneLine = lineBondLength >= MIN_BOND_LENGTH && products.length === 1 && example.reagentIds.length === 1;
  const size = { maxBondLength: isOneLine ? lineBondLength : BOND_LENGTH, maxHeight: MAX_HEIGHT };
  const product = (
    <View style={styles.product}>
      <MoleculeSum pictures={products} {...size} />
      {stereoNote !== undefined && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {stereoNote}
        </Text>
      )}
    </View>
  );
  return (
    <View style={styles.scheme}>
      <ReactionScheme reactant={reactant} reagentIds={example.reagentIds} {...size}>
        {isOneLine && product}
      </ReactionScheme>
      {!isOneLine && product}
    </View>
  );
}

const styles = StyleSheet.create({
  scheme: { gap: SPACE.xs },
  product: { flexShrink: 1, alignItems: 'center' },
});
