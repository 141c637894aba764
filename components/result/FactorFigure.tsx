import Check from 'lucide-react-native/icons/check';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { FigureView, PanelView } from '../../services/result/presentFigure';
import { MoleculeView } from '../molecule/MoleculeView';
import { ZoomableFigure } from '../molecule/ZoomableFigure';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const BOND_LENGTHS = { single: 32, comparison: 26, resonance: 23 };
/** Two species wider than this, in bond lengths, would be too small side by side. */
const MAX_PAIRED_WIDTH = 6.5;

function Panel({
  panel: { picture, caption },
  bondLength,
  isFavored,
}: {
  panel: PanelView;
  bondLength: number;
  isFavored: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.picture}>
        <MoleculeView picture={picture} maxBondLength={bondLength} maxHeight={170} />
      </View>
      {caption !== undefined && (
        <View style={styles.caption}>
          {isFavored && <Icon source={Check} size={14} color="success" />}
          <Text
            variant="badge"
            color={isFavored ? 'success' : 'textSecondary'}
            isCentered
            maxFontSizeMultiplier={1.4}
            style={styles.captionText}
          >
            {caption}
          </Text>
        </View>
      )}
    </>
  );
}

export function FactorFigure({ figure: { arrangement, panels } }: { figure: FigureView }): ReactElement {
  const styles = useStyles();
  const isStacked = panels.some(({ picture: { scene } }) => scene.bounds.maxX - scene.bounds.minX > MAX_PAIRED_WIDTH);
  const isResonance = arrangement === 'resonance';
  const connector = isResonance ? (
    <Icon source={MoveHorizontal} size={18} color="textSecondary" />
  ) : (
    <Text variant="caption" color="textSecondary">
      vs
    </Text>
  );
  return (
    <ZoomableFigure panels={panels} style={[styles.figure, !isStacked && styles.row, isResonance && styles.wrapping]}>
      {panels.map((panel, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.connector}>{connector}</View>}
          <View style={[styles.panel, !isStacked && (isResonance ? styles.resonancePanel : styles.sharedPanel)]}>
            <Panel
              panel={panel}
              bondLength={BOND_LENGTHS[arrangement]}
              isFavored={arrangement === 'comparison' && index === 0}
            />
          </View>
        </Fragment>
      ))}
    </ZoomableFigure>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: {
    justifyContent: 'center',
    gap: SPACE.xs,
    rowGap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  connector: { alignSelf: 'center' },
  panel: { gap: SPACE.xs },
  sharedPanel: { flex: 1 },
  resonancePanel: { maxWidth: '42%' },
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  captionText: { flexShrink: 1 },
}));
