import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CHOICE_GAP, CHOICE_INSET, CHOICE_LETTER_SIZE, fitChoices } from '../../services/drill/fitChoices';
import type { ProductChoice } from '../../services/drill/productQuestion';
import { MoleculeSum } from '../molecule/MoleculeSum';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CHOICE_LETTERS = 'ABCD';

interface ChoiceGridProps {
  choices: readonly ProductChoice[];
  selectedChoice: ProductChoice | undefined;
  onSelect: (choice: ProductChoice) => void;
}

export function ChoiceGrid({ choices, selectedChoice, onSelect }: ChoiceGridProps): ReactElement {
  const styles = useStyles();
  const gridWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACE.lg;
  const { columnCount, bondLength } = fitChoices(
    choices.map(({ pictures }) => pictures),
    gridWidth,
  );
  return (
    <View role="radiogroup" aria-label="Products" style={[styles.grid, columnCount === 2 && styles.twoColumns]}>
      {choices.map((choice, index) => {
        const isSelected = choice === selectedChoice;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={`${CHOICE_LETTERS[index]}: ${choice.description}`}
            aria-checked={isSelected}
            onPress={() => onSelect(choice)}
            style={[styles.choice, columnCount === 2 ? styles.half : styles.full, isSelected && styles.selected]}
          >
            <View style={[styles.letter, isSelected && styles.selectedLetter]}>
              <Text variant="badge" color={isSelected ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
                {CHOICE_LETTERS[index]}
              </Text>
            </View>
            <View style={styles.figure}>
              <MoleculeSum pictures={choice.pictures} maxBondLength={bondLength} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexGrow: 1, alignContent: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: CHOICE_GAP },
  /** Two rows of the tallest pictures. */
  twoColumns: { maxHeight: 440 },
  choice: {
    flexGrow: 1,
    padding: CHOICE_INSET - 1,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  half: { flexBasis: '40%', minHeight: 132, paddingBottom: SPACE.xl },
  full: { flexBasis: '100%', flexDirection: 'row' },
  selected: { padding: CHOICE_INSET - 2, borderWidth: 2, borderColor: colors.primary },
  letter: {
    width: CHOICE_LETTER_SIZE,
    height: CHOICE_LETTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceMuted,
  },
  selectedLetter: { backgroundColor: colors.primary },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
}));
