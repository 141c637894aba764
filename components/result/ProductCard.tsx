import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getFormula } from '../../services/chemistry/formula';
import type { SpeciesView, StageView } from '../../services/result/presentPrediction';
import { uniqueBy } from '../../utils/collections';
import { MoleculeSum } from '../molecule/MoleculeSum';
import { ZoomableFigure } from '../molecule/ZoomableFigure';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { LabelChips } from './LabelChips';
import { SchemeBand } from './SchemeBand';

function formatFormulas(species: readonly SpeciesView[]): string {
  return uniqueBy(
    species.map(({ molecule }) => getFormula(molecule)),
    String,
  ).join(' + ');
}

/** The scheme of one step, its major product and its labels. `isIntermediate` marks a step before the last. */
export function ProductCard({
  stage,
  isIntermediate = false,
}: {
  stage: StageView;
  isIntermediate?: boolean;
}): ReactElement {
  const styles = useStyles();
  const byproducts = uniqueBy(stage.byproductViews, ({ picture }) => picture.description);
  const pictures = stage.products.map(({ picture }) => picture);
  return (
    <Card isFlush>
      <SchemeBand reactant={stage.reactant.picture} reagentIds={[stage.reagentId]} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Badge label={isIntermediate ? 'Product of this step' : 'Major product'} tone="success" icon={Check} />
          <Text variant="caption" color="textSecondary">
            {formatFormulas(stage.products)}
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
        {byproducts.length > 0 && (
          <ZoomableFigure panels={byproducts} style={styles.byproducts}>
            <Text variant="caption" color="textSecondary" style={styles.byproductLabel}>
              {`Also released: ${formatFormulas(byproducts)}`}
            </Text>
            <MoleculeSum pictures={byproducts.map(({ picture }) => picture)} maxBondLength={24} maxHeight={80} />
          </ZoomableFigure>
        )}
        <LabelChips labelIds={stage.labelIds} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { gap: SPACE.xs, padding: SPACE.lg, paddingBottom: SPACE.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  product: { minHeight: 120, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACE.md },
  byproducts: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    marginBottom: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.background,
  },
  byproductLabel: { flexShrink: 1 },
}));
