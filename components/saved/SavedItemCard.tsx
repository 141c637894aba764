import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { getFormula } from '../../services/chemistry/formula';
import { buildPicture } from '../../services/depiction/picture';
import { readDrawing } from '../../services/depiction/readDrawing';
import { formatReagents, type SavedItem } from '../../services/saved/savedItems';
import { MoleculeView } from '../molecule/MoleculeView';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useHasLargeText } from '../ui/useHasLargeText';

const THUMBNAIL_SIZE = 88;
const BADGES_BY_KIND = {
  structure: { label: 'Structure', tone: 'neutral' },
  prediction: { label: 'Prediction', tone: 'accent' },
} as const;

interface SavedItemCardProps {
  item: SavedItem;
  onOpen: () => void;
  onRename: () => void;
  onDelete: () => void;
}

export function SavedItemCard({ item, onOpen, onRename, onDelete }: SavedItemCardProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const positioned = readDrawing(item.drawing);
  const picture = useMemo(() => buildPicture(positioned), [positioned]);
  const detail = item.kind === 'prediction' ? formatReagents(item.reagentIds) : getFormula(positioned.molecule);
  return (
    <Card isFlush style={styles.card}>
      <Touchable
        aria-label={`${item.name}, ${item.kind}, ${detail}`}
        onPress={onOpen}
        style={[styles.content, hasLargeText && styles.stackedContent]}
      >
        <View style={[styles.thumbnail, !hasLargeText && { width: THUMBNAIL_SIZE }]}>
          <MoleculeView picture={picture} maxBondLength={24} maxHeight={THUMBNAIL_SIZE - 2 * SPACE.sm} />
        </View>
        <View style={styles.text}>
          <Badge {...BADGES_BY_KIND[item.kind]} />
          <Text variant="strong" numberOfLines={3}>
            {item.name}
          </Text>
          {detail !== item.name && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.actions}>
        <IconButton icon={Pencil} label={`Rename ${item.name}`} isPlain onPress={onRename} />
        <IconButton icon={Trash2} label={`Delete ${item.name}`} isPlain onPress={onDelete} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', marginBottom: SPACE.md },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, padding: SPACE.sm, paddingRight: 0 },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch', gap: SPACE.xs },
  thumbnail: {
    minHeight: THUMBNAIL_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.figure,
    backgroundColor: colors.background,
  },
  text: { flexShrink: 1, gap: 2, paddingVertical: SPACE.xs },
  actions: { justifyContent: 'center', paddingRight: SPACE.xs },
}));
