import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFormula } from '../../services/chemistry/formula';
import type { Molecule } from '../../services/chemistry/molecule';
import type { StageView } from '../../services/result/presentPrediction';
import { uniqueBy } from '../../utils/collections';
import { MoleculeSum } from '../molecule/MoleculeSum';
import { ZoomableFigure } from '../molecule/ZoomableFigure';
import { SPACE } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { LabelChips } from './LabelChips';
import { SchemeBand } from './SchemeBand';

function formatFormulas(molecules: readonly Molecule[]): string {
  return uniqueBy(molecules.map(getFormula), String).join(' + ');
}

/** The scheme of one step, its major product and its labels. `isIntermediate` marks a step before the last. */
export function ProductCard({
  stage,
  isIntermediate = false,
}: {
  stage: StageView;
  isIntermediate?: boolean;
}): ReactElement {
  const pictures = stage.products.map(({ picture }) => picture);
  return (
    <Card isFlush>
      <SchemeBand reactant={stage.reactant.picture} reagentIds={[stage.reagentId]} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Badge label={isIntermediate ? 'Product of this step' : 'Major product'} tone="success" icon={Check} />
          <Text variant="caption" color="textSecondary">
            {formatFormulas(stage.products.map(({ molecule }) => molecule))}
          </Text>
        </View>
        <ZoomableFigure panels={stage.products} highlightColor="successHighlight" style={styles.product}>
          <MoleculeSum
            pictures={pictures}
            highlightColor="successHighlight"
            maxBondLength={pictures.length > 1 ? 38 : 54}
            maxHeight={240}
          />
        </ZoomableFigure>
        {stage.byproducts.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {`Also released: ${formatFormulas(stage.byproducts)}`}
          </Text>
        )}
        <LabelChips labelIds={stage.labelIds} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.xs, padding: SPACE.lg, paddingBottom: SPACE.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  product: { minHeight: 120, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.md },
});
