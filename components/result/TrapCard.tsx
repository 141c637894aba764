import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatInlineLabel, getReagent } from '../../data/reagents';
import { recordMiss } from '../../services/drill/recordMiss';
import type { TrapView } from '../../services/result/presentPrediction';
import { toLocalDate } from '../../utils/localDate';
import { useServices } from '../app/AppServices';
import { useIsNarrow } from '../app/useIsNarrow';
import { getPicturesWidth, MoleculeSum } from '../molecule/MoleculeSum';
import { ZoomableFigure } from '../molecule/ZoomableFigure';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { playSelectionHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useAnnouncement } from '../ui/useAnnouncement';

const OCCURRENCE_LABELS = { minor: 'Minor product', not_formed: 'Not formed' };
const ADDED_MESSAGE = 'Added to your drill for tomorrow';
/** In bond lengths. A wider answer goes above its text instead of beside it. */
const MAX_THUMBNAIL_WIDTH = 4.6;

function ActionRow({ onPress, children }: { onPress?: () => void; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={styles.action}>
      {children}
    </Touchable>
  ) : (
    <View style={styles.action}>{children}</View>
  );
}

function PickedAction({ reactionId }: { reactionId: string }): ReactElement {
  const styles = useStyles();
  const { database, getNow } = useServices();
  const [isAdded, setIsAdded] = useState(false);
  useAnnouncement(isAdded ? ADDED_MESSAGE : undefined);
  const addToDrill = (): void => {
    recordMiss(database, { reactionId, result: 'product_wrong', today: toLocalDate(getNow()) });
    playSelectionHaptic();
    setIsAdded(true);
  };
  return (
    <ActionRow onPress={isAdded ? undefined : addToDrill}>
      <Text color={isAdded ? 'success' : 'textSecondary'} style={styles.fill}>
        {isAdded ? ADDED_MESSAGE : 'I picked this. Add it to my drill'}
      </Text>
      <Icon source={isAdded ? Check : Plus} color={isAdded ? 'success' : 'textSecondary'} />
    </ActionRow>
  );
}

export function TrapCard({
  trap,
  onTryReagent,
}: {
  trap: TrapView;
  onTryReagent: (reagentId: string) => void;
}): ReactElement {
  const styles = useStyles();
  const { alternativeReagentId } = trap;
  const pictures = trap.products.map(({ picture }) => picture);
  const isStacked = useIsNarrow() || pictures.length > 1 || getPicturesWidth(pictures) > MAX_THUMBNAIL_WIDTH;
  return (
    <Card isFlush>
      <View style={[styles.body, !isStacked && styles.row]}>
        <ZoomableFigure
          panels={trap.products}
          highlightColor="trapHighlight"
          style={[styles.figure, !isStacked && styles.thumbnail]}
        >
          <MoleculeSum
            pictures={pictures}
            highlightColor="trapHighlight"
            maxBondLength={28}
            maxHeight={isStacked ? 170 : 110}
          />
        </ZoomableFigure>
        <View style={[styles.text, !isStacked && styles.fill]}>
          <View style={styles.status}>
            <Badge label="Trap" tone="trap" icon={TriangleAlert} />
            <Text variant="caption" color="textSecondary">
              {trap.isIncompleteAnswer ? 'Only part of the answer' : OCCURRENCE_LABELS[trap.occurrence]}
            </Text>
          </View>
          <Text variant="strong">{trap.title}</Text>
          <Text color="textSecondary">{trap.reason}</Text>
        </View>
      </View>
      {alternativeReagentId !== undefined && (
        <ActionRow onPress={() => onTryReagent(alternativeReagentId)}>
          <Text style={styles.fill}>
            Wins with <Text variant="strong">{formatInlineLabel(getReagent(alternativeReagentId))}</Text>
          </Text>
          <Icon source={ChevronRight} />
        </ActionRow>
      )}
      <PickedAction reactionId={trap.reactionId} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { gap: SPACE.md, padding: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  figure: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.background,
  },
  thumbnail: { width: '34%', maxWidth: 130, minHeight: 108 },
  text: { gap: SPACE.xs },
  fill: { flex: 1 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
