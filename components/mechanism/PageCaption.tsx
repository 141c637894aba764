import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getStepKindName } from '../../services/mechanism/describeStep';
import type { PlayerPage } from '../../services/mechanism/playerPages';
import { FONTS, SPACE } from '../theme/tokens';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Holds a title and three lines, so that the figure keeps its size from step to step. */
const MIN_CAPTION_HEIGHT = 118;

function getPageText(page: PlayerPage): { eyebrow: string; title: string; caption: string } {
  if (page.kind === 'product')
    return { eyebrow: 'Product', title: 'The mechanism is complete', caption: page.stage.summary };
  return { eyebrow: getStepKindName(page.step.kind), title: page.step.title, caption: page.step.caption };
}

export function PageCaption({ page }: { page: PlayerPage }): ReactElement {
  const { eyebrow, title, caption } = getPageText(page);
  useAnnouncement(`${eyebrow}. ${title}`);
  return (
    <View style={styles.caption}>
      <Text variant="eyebrow" color={page.kind === 'product' ? 'success' : 'accent'}>
        {eyebrow}
      </Text>
      <Text role="heading" variant="headline" maxFontSizeMultiplier={1.6} style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{caption}</Text>
      {page.kind === 'step' && page.step.arrows.length === 0 && (
        <Badge label="Courses teach no arrows for this stage" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: MIN_CAPTION_HEIGHT, gap: SPACE.xs, paddingHorizontal: SPACE.xs },
  // As large as a heading, but in the text font, which has the chemistry glyphs.
  title: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 25 },
});
