import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type ToolName, TOOLS_BY_NAME } from '../../services/editor/tools';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ToolIcon } from './ToolIcon';

const MORE_RINGS = 'More rings';
const TOOL_ROWS: readonly (readonly (ToolName | typeof MORE_RINGS)[])[] = [
  ['Single bond', 'Double bond', 'Triple bond', 'Wedge bond', 'Dash bond', '6-membered ring', 'Erase'],
  ['Carbon', 'Hydrogen', 'Nitrogen', 'Oxygen', 'Sulfur', 'Phosphorus', 'Positive charge'],
  ['Fluorine', 'Chlorine', 'Bromine', 'Iodine', MORE_RINGS, 'Benzene ring', 'Negative charge'],
];
const MORE_RING_NAMES: readonly ToolName[] = [
  '3-membered ring',
  '4-membered ring',
  '5-membered ring',
  '7-membered ring',
];

interface ToolPaletteProps {
  selectedName: ToolName;
  onSelect: (name: ToolName) => void;
}

function ToolButton({ name, selectedName, onSelect }: ToolPaletteProps & { name: ToolName }): ReactElement {
  const styles = useStyles();
  const isSelected = name === selectedName;
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={() => onSelect(name)}
      style={[styles.tool, isSelected && styles.selectedTool]}
    >
      <ToolIcon tool={TOOLS_BY_NAME[name]} isSelected={isSelected} />
    </Touchable>
  );
}

/** Shows every tool but the rarer ring sizes, which take the first row's position while they are being chosen. */
export const ToolPalette = memo(function ToolPalette({ selectedName, onSelect }: ToolPaletteProps): ReactElement {
  const styles = useStyles();
  const [isChoosingRing, setIsChoosingRing] = useState(false);
  const hasRareRing = MORE_RING_NAMES.includes(selectedName);
  const selectTool = (name: ToolName): void => {
    setIsChoosingRing(false);
    onSelect(name);
  };
  const rows = isChoosingRing ? [MORE_RING_NAMES, ...TOOL_ROWS.slice(1)] : TOOL_ROWS;
  const moreRingsButton = (
    <Touchable
      key={MORE_RINGS}
      aria-label={hasRareRing ? `${MORE_RINGS}, ${selectedName} selected` : MORE_RINGS}
      aria-expanded={isChoosingRing}
      onPress={() => setIsChoosingRing(!isChoosingRing)}
      style={[styles.tool, isChoosingRing && styles.ringChoices, hasRareRing && styles.selectedTool]}
    >
      <ToolIcon tool={TOOLS_BY_NAME[hasRareRing ? selectedName : '5-membered ring']} isSelected={hasRareRing} />
      <View style={styles.disclosure}>
        <Icon source={ChevronUp} size={12} color={hasRareRing ? 'onPrimary' : 'textSecondary'} />
      </View>
    </Touchable>
  );
  return (
    <View role="toolbar" aria-label="Drawing tools" style={styles.palette}>
      {rows.map((names, index) => (
        <View key={index} style={[styles.row, names === MORE_RING_NAMES && styles.ringChoices]}>
          {names.map((name) =>
            name === MORE_RINGS ? (
              moreRingsButton
            ) : (
              <ToolButton key={name} name={name} selectedName={selectedName} onSelect={selectTool} />
            ),
          )}
        </View>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // On a narrow phone the palette reaches into the screen's margins, so that each tool keeps its touch size.
  palette: {
    width: '100%',
    minWidth: TOOL_ROWS[0].length * MIN_TOUCH_SIZE + SPACE.sm,
    alignSelf: 'center',
    marginBottom: SPACE.md,
    padding: 3,
    borderRadius: RADIUS.card - 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  tool: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.figure,
  },
  selectedTool: { backgroundColor: colors.primary },
  ringChoices: { borderRadius: RADIUS.figure, backgroundColor: colors.accentTint },
  disclosure: { position: 'absolute', top: 3, right: 3 },
}));
