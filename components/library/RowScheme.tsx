import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ReactionExample } from '../../data/schemas';
import { buildExampleScheme } from '../../services/library/exampleScheme';
import { getPicturesWidth, MoleculeSum } from '../molecule/MoleculeSum';
import { ReactionScheme } from '../molecule/ReactionScheme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from '../ui/Text';

// Lengths are in points.
const BOND_LENGTH = 23;
const MIN_BOND_LENGTH = 15;
const MAX_HEIGHT = 110;
/** The margins of the screen and the card, and a typical arrow with its gaps. */
const RESERVED_WIDTH = 186;
/** What a plus sign, or the longer text of a further reagent, adds to the line. */
const ADDITIONAL_PART_WIDTH = 28;

/** Reactant, arrow and product on one line. The product moves below when that would make them too small. */
export function RowScheme({ example }: { example: ReactionExample }): ReactElement {
  const styles = useStyles();
  const screenWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const { reactant, products, stereoNote } = buildExampleScheme(example);
  const additionalPartCount = products.length - 1 + (example.reagentIds.length - 1);
  const availableWidth = screenWidth - RESERVED_WIDTH - additionalPartCount * ADDITIONAL_PART_WIDTH;
  const lineBondLength = Math.min(BOND_LENGTH, availableWidth / getPicturesWidth([reactant, ...products]));
  const isOneLine = lineBondLength >= MIN_BOND_LENGTH;
  const size = { maxBondLength: isOneLine ? lineBondLength : BOND_LENGTH, maxHeight: MAX_HEIGHT };
  const product = (
    <View style={[styles.product, !isOneLine && styles.productBelow]}>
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

const useStyles = createThemedStyles((colors) => ({
  scheme: { gap: SPACE.sm },
  product: { flexShrink: 1, alignItems: 'center' },
  productBelow: { padding: SPACE.sm, borderRadius: RADIUS.figure, backgroundColor: colors.background },
}));
