import { type Href, router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countSavedItems } from '../../services/saved/countSavedItems';
import { useIsNarrow } from '../app/useIsNarrow';
import { useStored } from '../app/useStored';
import { SPACE } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Icon, type IconSource } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Shortcut {
  icon: IconSource;
  title: string;
  caption: string;
  href: Href;
}

export function ShortcutTiles(): ReactElement {
  const hasColumns = !useIsNarrow();
  const savedCount = countSavedItems(useStored('structures'), useStored('predictions'));
  const shortcuts: Shortcut[] = [
    { icon: BookOpen, title: 'Library', caption: 'By type', href: '/library' },
    { icon: ListOrdered, title: 'Practice', caption: 'Mechanisms', href: '/practice' },
    { icon: Bookmark, title: 'Saved', caption: savedCount === 1 ? '1 item' : `${savedCount} items`, href: '/saved' },
  ];
  return (
    <View style={[styles.tiles, hasColumns && styles.columns]}>
      {shortcuts.map(({ icon, title, caption, href }) => (
        <Card
          key={title}
          label={`${title}, ${caption}`}
          onPress={() => router.navigate(href)}
          style={hasColumns ? styles.columnTile : styles.rowTile}
        >
          <Icon source={icon} size={24} />
          <View>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="textSecondary" style={styles.caption}>
              {caption}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 10 },
  columns: { flexDirection: 'row' },
  columnTile: { flex: 1, minHeight: 120, justifyContent: 'space-between', padding: 14, paddingRight: SPACE.xs },
  rowTile: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.md },
  caption: { fontSize: 13 },
});
