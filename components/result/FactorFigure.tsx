import Check from 'lucide-react-native/icons/check';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { FigureView, PanelView } from '../../services/result/presentFigure';
import { getPicturesWidth } from '../molecule/MoleculeSum';
import { MoleculeView } from '../molecule/MoleculeView';
import { ZoomableFigure } from '../molecule/ZoomableFigure';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useHasLargeText } from '../ui/useHasLargeText';

const BOND_LENGTHS = { single: 32, comparison: 26, resonance: 23 };
/** Two species wider than this, in bond lengths, would be too small side by side. */
const MAX_PAIRED_WIDTH = 6.5;

interface PanelProps {
  panel: PanelView;
  bondLength: number;
  isFavored?: boolean;
  style?: StyleProp<ViewStyle>;
}

function Panel({ panel: { picture, caption }, bondLength, isFavored, style }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]}>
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
            style={styles.shrink}
          >
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Each arrow wraps together with the form that it leads to, so that no line ends in an arrow. */
function ResonanceForms({ panels, isStacked }: { panels: readonly PanelView[]; isStacked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panels, !isStacked && styles.wrappingRow]}>
      {panels.map((panel, index) => (
        <View key={index} style={isStacked ? styles.panels : styles.resonanceForm}>
          {index > 0 && (
            <View style={styles.connector}>
              <Icon source={isStacked ? MoveVertical : MoveHorizontal} size={18} color="textSecondary" />
            </View>
          )}
          <Panel panel={panel} bondLength={BOND_LENGTHS.resonance} style={styles.shrink} />
        </View>
      ))}
    </View>
  );
}

function Comparison({ panels, isStacked }: { panels: readonly PanelView[]; isStacked: boolean }): ReactElement {
  const styles = useStyles();
  const panelProps = { bondLength: BOND_LENGTHS.comparison, style: !isStacked && styles.fill };
  return (
    <View style={[styles.panels, !isStacked && styles.row]}>
      <Panel panel={panels[0]} isFavored {...panelProps} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.connector}>
        vs
      </Text>
      <Panel panel={panels[1]} {...panelProps} />
    </View>
  );
}

export function FactorFigure({ figure: { arrangement, panels } }: { figure: FigureView }): ReactElement {
  const styles = useStyles();
  const isStacked = useHasLargeText() || panels.some(({ picture }) => getPicturesWidth([picture]) > MAX_PAIRED_WIDTH);
  return (
    <ZoomableFigure panels={panels} style={styles.figure}>
      {arrangement === 'single' && <Panel panel={panels[0]} bondLength={BOND_LENGTHS.single} />}
      {arrangement === 'comparison' && <Comparison panels={panels} isStacked={isStacked} />}
      {arrangement === 'resonance' && <ResonanceForms panels={panels} isStacked={isStacked} />}
    </ZoomableFigure>
  );
}

const useStyles = createThemedStyles((colors) => ({
  figure: {
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.background,
  },
  panels: { rowGap: SPACE.sm },
  row: { flexDirection: 'row', columnGap: SPACE.xs },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  resonanceForm: { maxWidth: '50%', flexDirection: 'row', gap: SPACE.xs, paddingLeft: SPACE.xs },
  connector: { alignSelf: 'center' },
  panel: { gap: SPACE.xs },
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
}));
