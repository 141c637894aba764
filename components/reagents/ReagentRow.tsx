import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Reagent } from '../../data/schemas';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface ReagentRowProps {
  reagent: Reagent;
  /** The steps that use this reagent, such as "1" or "1, 3". Empty when it is not chosen. */
  stepNumbers: string;
  isFirst: boolean;
  isLast: boolean;
  isDisabled: boolean;
  onPress: (reagentId: string) => void;
}

/** A row of a virtualized list that draws its own part of the surrounding card. */
export const ReagentRow = memo(function ReagentRow({
  reagent,
  stepNumbers,
  isFirst,
  isLast,
  isDisabled,
  onPress,
}: ReagentRowProps): ReactElement {
  const styles = useStyles();
  const marker = (
    <View style={[styles.marker, stepNumbers !== '' && styles.chosenMarker]}>
      {stepNumbers === '' ? (
        <Icon source={Plus} size={18} />
      ) : (
        <Text variant="label" color="onPrimary" maxFontSizeMultiplier={1.2}>
          {stepNumbers}
        </Text>
      )}
    </View>
  );
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <ListRow
        title={reagent.label}
        subtitle={reagent.description}
        label={reagent.label}
        trailing={marker}
        isDisabled={isDisabled}
        onPress={() => onPress(reagent.id)}
      />
      {!isLast && <Divider inset={SPACE.lg} />}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.surface, borderColor: colors.border, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  marker: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosenMarker: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
