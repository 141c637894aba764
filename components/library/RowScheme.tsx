import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatInlineLabel, getReagent } from '../../data/reagents';
import type { ReactionExample } from '../../data/schemas';
import { buildExampleScheme, type ExampleScheme } from '../../services/library/exampleScheme';
import { getPicturesWidth, MoleculeSum } from '../molecule/MoleculeSum';
import { MoleculeView } from '../molecule/MoleculeView';
import { ReactionArrow } from '../molecule/ReactionArrow';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

// Lengths are in points.
const MAX_BOND_LENGTH = 27;
const MIN_BOND_LENGTH = 14;
const MAX_PICTURE_HEIGHT = 96;
/** The margins of the screen and the card, and the gaps beside the arrow. */
const HORIZONTAL_INSET = 4 * SPACE.lg + 2 + 2 * SPACE.sm;
const MIN_ARROW_WIDTH = 76;
const ARROW_CHARACTER_WIDTH = 7;
const PLUS_SIGN_WIDTH = 26;

function Products({ scheme, bondLength }: { scheme: ExampleScheme; bondLength: number }): ReactElement {
  return (
    <>
      <MoleculeSum pictures={scheme.products} maxBondLength={bondLength} />
      {scheme.stereoNote !== undefined && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {scheme.stereoNote}
        </Text>
      )}
    </>
  );
}

function VerticalScheme({ scheme, bondLength }: { scheme: ExampleScheme; bondLength: number }): ReactElement {
  return (
    <View style={styles.verticalScheme}>
      <MoleculeView picture={scheme.reactant} maxBondLength={bondLength} />
      <View style={styles.verticalArrow}>
        <View style={styles.fill} />
        <Icon source={ArrowDown} size={24} />
        <Text variant="badge" maxFontSizeMultiplier={1.2} style={styles.fill}>
          {formatInlineLabel(getReagent(scheme.reagentId))}
        </Text>
      </View>
      <Products scheme={scheme} bondLength={bondLength} />
    </View>
  );
}

/** Reactant, arrow and product at one scale. The scheme runs downward where one line would be too small to read. */
export function RowScheme({ example }: { example: ReactionExample }): ReactElement {
  const screenWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const scheme = buildExampleScheme(example);
  const { reactant, products } = scheme;
  const arrowLines = getReagent(scheme.reagentId).scheme;
  const arrowWidth = Math.max(MIN_ARROW_WIDTH, ...arrowLines.map((line) => line.length * ARROW_CHARACTER_WIDTH));
  const plusSignsWidth = (products.length - 1) * PLUS_SIGN_WIDTH;
  const heightBondLength = Math.min(
    MAX_BOND_LENGTH,
    ...[reactant, ...products].map(({ scene: { bounds } }) => MAX_PICTURE_HEIGHT / (bounds.maxY - bounds.minY)),
  );
  const widthBondLength =
    (screenWidth - HORIZONTAL_INSET - arrowWidth - plusSignsWidth) / getPicturesWidth([reactant, ...products]);
  if (widthBondLength < MIN_BOND_LENGTH) return <VerticalScheme scheme={scheme} bondLength={heightBondLength} />;

  const bondLength = Math.min(heightBondLength, widthBondLength);
  // Equal columns align the arrows of all rows. A molecule that is wider than its column moves the arrow aside.
  const columnWidth = (screenWidth - HORIZONTAL_INSET - arrowWidth) / 2;
  const reactantWidth = getPicturesWidth([reactant]) * bondLength;
  const productsWidth = getPicturesWidth(products) * bondLength + plusSignsWidth;
  const reactantColumnWidth = Math.min(Math.max(columnWidth, reactantWidth), 2 * columnWidth - productsWidth);
  return (
    <View style={styles.scheme}>
      <View style={[styles.column, { width: reactantColumnWidth }]}>
        <MoleculeView picture={reactant} maxBondLength={bondLength} />
      </View>
      <ReactionArrow lines={arrowLines} />
      <View style={[styles.column, { width: 2 * columnWidth - reactantColumnWidth }]}>
        <Products scheme={scheme} bondLength={bondLength} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scheme: { minHeight: 56, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  column: { flexShrink: 1, alignItems: 'center' },
  verticalScheme: { alignItems: 'center', gap: SPACE.xs },
  verticalArrow: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  fill: { flex: 1 },
});
