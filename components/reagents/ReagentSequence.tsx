import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInlineLabel, getReagent } from '../../data/reagents';
import type { Picture } from '../../services/depiction/picture';
import { MAX_REAGENT_COUNT } from '../../services/prediction/limits';
import { MoleculeView } from '../molecule/MoleculeView';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ReagentSequenceProps {
  reactant: Picture;
  reagentIds: readonly string[];
  onRemove: (index: number) => void;
}

/** The reactant beside its numbered reagents. */
export function ReagentSequence({ reactant, reagentIds, onRemove }: ReagentSequenceProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.reactant}>
        <MoleculeView picture={reactant} maxBondLength={26} maxHeight={96} />
      </View>
      <View style={styles.slots}>
        {reagentIds.map((reagentId, index) => {
          const label = formatInlineLabel(getReagent(reagentId));
          return (
            <Touchable
              key={index}
              aria-label={`Remove step ${index + 1}, ${label}`}
              onPress={() => onRemove(index)}
              style={[styles.slot, styles.filledSlot]}
            >
              <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.3} style={styles.slotLabel}>
                {`${index + 1} · ${label}`}
              </Text>
              <Icon source={X} size={16} color="onPrimary" />
            </Touchable>
          );
        })}
        {reagentIds.length < MAX_REAGENT_COUNT && (
          <View style={[styles.slot, styles.emptySlot]}>
            <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.slotLabel}>
              {`${reagentIds.length + 1} · ${reagentIds.length === 0 ? 'Pick a reagent' : 'Optional next step'}`}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
  reactant: { flex: 3, alignItems: 'center' },
  slots: { flex: 8, gap: SPACE.xs },
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card + 2,
  },
  filledSlot: { backgroundColor: colors.primary },
  emptySlot: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
  slotLabel: { flex: 1 },
}));
