import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Picture } from '../../services/depiction/picture';
import { sumBy } from '../../utils/collections';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/Text';
import { MoleculeView, type MoleculeViewProps } from './MoleculeView';

/** In bond lengths. Beyond it, molecules that share a line on a phone become too small to read. */
const MAX_LINE_WIDTH = 14;

/** Returns the total width in bond lengths. */
export function getPicturesWidth(pictures: readonly Picture[]): number {
  return sumBy(pictures, ({ scene: { bounds } }) => bounds.maxX - bounds.minX);
}

function splitLines(pictures: readonly Picture[]): Picture[][] {
  const lineLength = getPicturesWidth(pictures.slice(0, 2)) > MAX_LINE_WIDTH ? 1 : 2;
  return Array.from({ length: Math.ceil(pictures.length / lineLength) }, (_, index) =>
    pictures.slice(index * lineLength, (index + 1) * lineLength),
  );
}

function PlusSign(): ReactElement {
  return (
    <Text color="textSecondary" maxFontSizeMultiplier={1}>
      +
    </Text>
  );
}

/** The stereoisomers or fragments of one answer, joined by plus signs, at most two to a line. */
export function MoleculeSum({
  pictures,
  ...viewProps
}: Omit<MoleculeViewProps, 'picture'> & { pictures: readonly Picture[] }): ReactElement {
  return (
    <View style={styles.lines}>
      {splitLines(pictures).map((line, lineIndex) => (
        <Fragment key={lineIndex}>
          {lineIndex > 0 && <PlusSign />}
          <View style={styles.line}>
            {line.map((picture, index) => (
              <Fragment key={index}>
                {index > 0 && <PlusSign />}
                <MoleculeView picture={picture} {...viewProps} />
              </Fragment>
            ))}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { maxWidth: '100%', flexShrink: 1, alignItems: 'center' },
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
