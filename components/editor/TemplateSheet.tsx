import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Template, TemplateGroup } from '../../data/templatesSchema';
import { buildBundledPicture } from '../../services/depiction/picture';
import { searchTemplates, TEMPLATE_GROUPS } from '../../services/editor/templates';
import { MoleculeView } from '../molecule/MoleculeView';
import { MAX_CONTENT_WIDTH, SPACE } from '../theme/tokens';
import { Card } from '../ui/Card';
import { FilterChips } from '../ui/FilterChips';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';

const ALL_GROUPS = 'All';
const FILTER_OPTIONS = [ALL_GROUPS, ...TEMPLATE_GROUPS.map(({ name }) => name)].map((name) => ({
  value: name,
  label: name,
}));
const PICTURE_HEIGHT = 80;
/** Fits the longest word of a name at the default text size. */
const MIN_COLUMN_WIDTH = 160;

function selectGroups(query: string, groupName: string): readonly TemplateGroup[] {
  if (query.trim() === '') return TEMPLATE_GROUPS.filter(({ name }) => groupName === ALL_GROUPS || name === groupName);
  const templates = searchTemplates(query);
  return templates.length > 0 ? [{ name: 'Results', templates }] : [];
}

function splitRows(templates: readonly Template[], columnCount: number): Template[][] {
  return Array.from({ length: Math.ceil(templates.length / columnCount) }, (_, index) =>
    templates.slice(index * columnCount, (index + 1) * columnCount),
  );
}

/** A zero-width space lets a name such as 2-Methylcyclohexanone wrap before its ring, and not at an arbitrary letter. */
function addBreakOpportunity(name: string): string {
  return name.replace('Methylcyclo', 'Methyl\u200Bcyclo');
}

function TemplateCard({ template, onPress }: { template: Template; onPress: () => void }): ReactElement {
  return (
    <Card label={template.name} onPress={onPress} style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <MoleculeView picture={buildBundledPicture(template.smiles)} maxBondLength={32} maxHeight={PICTURE_HEIGHT} />
      </View>
      <Text variant="badge" isCentered>
        {addBreakOpportunity(template.name)}
      </Text>
    </Card>
  );
}

interface TemplateSheetProps {
  onSelect: (template: Template) => void;
  onClose: () => void;
}

export function TemplateSheet({ onSelect, onClose }: TemplateSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [groupName, setGroupName] = useState(ALL_GROUPS);
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnCount = Math.max(
    1,
    Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
  );
  const sections = selectGroups(query, groupName).map(({ name, templates }) => ({
    key: name,
    data: splitRows(templates, columnCount),
  }));
  return (
    <Sheet title="Templates" isTall onClose={onClose}>
      <SearchField
        label="Search templates"
        placeholder="Search: propene, alcohol…"
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' && (
        <FilterChips options={FILTER_OPTIONS} selectedValue={groupName} onSelect={setGroupName} />
      )}
      <SectionList
        key={`${groupName}:${query}`}
        sections={sections}
        keyExtractor={([{ name }]) => name}
        initialNumToRender={8}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACE.lg }]}
        renderSectionHeader={({ section }) => (
          <Text role="heading" variant="eyebrow" color="textSecondary" style={styles.heading}>
            {section.key}
          </Text>
        )}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((template) => (
              <View key={template.name} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <TemplateCard template={template} onPress={() => onSelect(template)} />
              </View>
            ))}
          </View>
        )}
        style={styles.scroller}
        ListEmptyComponent={
          <StateMessage
            illustration="search"
            message="No template has that name."
            action={{ label: 'Draw it yourself', onPress: onClose }}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SPACE.xs },
  list: { flexGrow: 1 },
  heading: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  row: { flexDirection: 'row' },
  cell: { padding: SPACE.xs },
  card: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
  picture: { height: PICTURE_HEIGHT, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.sm },
});
