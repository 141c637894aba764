import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Picture } from '../../services/depiction/picture';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/Text';
import { MoleculeView, type MoleculeViewProps } from './MoleculeView';

interface MoleculeSumProps extends Omit<MoleculeViewProps, 'picture'> {
  pictures: readonly Picture[];
  /** Lets the molecules flow onto further lines instead of shrinking to share one. */
  canWrap?: boolean;
}

/** The stereoisomers or fragments of one answer, joined by plus signs. */
export function MoleculeSum({ pictures, canWrap, ...viewProps }: MoleculeSumProps): ReactElement {
  return (
    <View style={[styles.row, canWrap && styles.wrapping]}>
      {pictures.map((picture, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text color="textSecondary" maxFontSizeMultiplier={1}>
              +
            </Text>
          )}
          <MoleculeView picture={picture} {...viewProps} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  wrapping: { flexWrap: 'wrap' },
});
