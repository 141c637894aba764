import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Bounds } from '../../utils/geometry';
import { formatViewBox } from '../molecule/svgPaths';

interface FigureCanvasProps {
  bounds: Bounds;
  description: string;
  /** In points. The figure shrinks below it to fit its parent. */
  maxBondLength: number;
  children: ReactNode;
}

/** Fills its parent, which must have a size, and centers a figure in it. Units are `SVG_SCALE` per bond length. */
export function FigureCanvas({ bounds, description, maxBondLength, children }: FigureCanvasProps): ReactElement {
  const maxSize = {
    maxWidth: (bounds.maxX - bounds.minX) * maxBondLength,
    maxHeight: (bounds.maxY - bounds.minY) * maxBondLength,
  };
  return (
    <View accessible role="img" aria-label={description} style={styles.canvas}>
      <View style={[styles.figure, maxSize]}>
        <Svg width="100%" height="100%" viewBox={formatViewBox(bounds)} style={StyleSheet.absoluteFill}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  figure: { flex: 1, width: '100%' },
});
