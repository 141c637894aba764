import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SpeciesView } from '../../services/result/presentPrediction';
import { MoleculeSum } from '../molecule/MoleculeSum';
import { Badge } from '../ui/Badge';
import { useFigureScale } from './useFigureScale';

export function ProductFigure({ products }: { products: readonly SpeciesView[] }): ReactElement {
  const isSingle = products.length === 1;
  const scale = useFigureScale();
  return (
    <>
      <Badge label="Major product" tone="success" icon={Check} />
      <View style={styles.products}>
        <MoleculeSum
          pictures={products.map(({ picture }) => picture)}
          highlightColor="successHighlight"
          maxBondLength={scale * (isSingle ? 68 : 46)}
          maxHeight={scale * (isSingle ? 240 : 150)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ products: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } });
