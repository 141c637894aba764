import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SpeciesView } from '../../services/result/presentPrediction';
import { MoleculeSum } from '../molecule/MoleculeSum';
import { Badge } from '../ui/Badge';

export function ProductFigure({ products }: { products: readonly SpeciesView[] }): ReactElement {
  const isSingle = products.length === 1;
  return (
    <>
      <Badge label="Major product" tone="success" icon={Check} />
      <View style={styles.products}>
        <MoleculeSum
          pictures={products.map(({ picture }) => picture)}
          highlightColor="successHighlight"
          maxBondLength={isSingle ? 68 : 46}
          maxHeight={isSingle ? 240 : 150}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ products: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } });
