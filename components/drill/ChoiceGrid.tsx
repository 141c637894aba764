import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CHOICE_GAP, CHOICE_INSET, CHOICE_LETTER_SIZE, fitChoices } from '../../services/drill/fitChoices';
import type { ProductChoice } from '../../services/drill/productQuestion';
import { MoleculeSum } from '../molecule/MoleculeSum';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CHOICE_LETTERS = 'ABCD';
const BORDER_WIDTH = 1.5;
/** The window height in points, at the default text size. */
const MIN_HEIGHT_FOR_GRID_AND_FEEDBACK = 760;

type ChoiceState = 'idle' | 'selected' | 'right' | 'wrong';

const STATE_LABELS: Record<ChoiceState, string> = {
  idle: '',
  selected: '',
  right: ', the major product',
  wrong: ', your pick, wrong',
};

function ChoiceMarker({ letter, state }: { letter: string; state: ChoiceState }): ReactElement {
  const styles = useStyles();
  if (state === 'right') return <Icon source={CircleCheck} size={CHOICE_LETTER_SIZE} color="success" />;
  if (state === 'wrong') return <Icon source={CircleX} size={CHOICE_LETTER_SIZE} color="error" />;
  const isSelected = state === 'selected';
  return (
    <View style={[styles.letter, isSelected && styles.selectedLetter]}>
      <Text variant="badge" color={isSelected ? 'onPrimary' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
        {letter}
      </Text>
    </View>
  );
}

interface ChoiceGridProps {
  choices: readonly ProductChoice[];
  selectedChoice: ProductChoice | undefined;
  isChecked: boolean;
  onSelect: (choice: ProductChoice) => void;
}

export function ChoiceGrid({ choices, selectedChoice, isChecked, onSelect }: ChoiceGridProps): ReactElement {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACE.lg;
  const { columnCount, bondLength } = fitChoices(
    choices.map(({ pictures }) => pictures),
    gridWidth,
  );
  const getState = (choice: ProductChoice): ChoiceState => {
    if (isChecked && !choice.mistake) return 'right';
    if (choice !== selectedChoice) return 'idle';
    return isChecked ? 'wrong' : 'selected';
  };
  // Where four choices and the feedback do not fit the screen, only the marked choices stay.
  const isCollapsed = isChecked && (columnCount === 1 || height / fontScale < MIN_HEIGHT_FOR_GRID_AND_FEEDBACK);
  return (
    <View role="radiogroup" aria-label="Products" style={styles.grid}>
      {choices.map((choice, index) => {
        const state = getState(choice);
        if (isCollapsed && state === 'idle') return null;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={`${CHOICE_LETTERS[index]}${STATE_LABELS[state]}: ${choice.description}`}
            aria-checked={choice === selectedChoice}
            onPress={isChecked ? undefined : () => onSelect(choice)}
            style={[styles.choice, columnCount === 2 ? styles.half : styles.full, styles[state]]}
          >
            <ChoiceMarker letter={CHOICE_LETTERS[index]} state={state} />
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CHOICE_GAP },
  choice: { flexGrow: 1, padding: CHOICE_INSET - BORDER_WIDTH, borderRadius: RADIUS.card, borderWidth: BORDER_WIDTH },
  half: { flexBasis: '40%', minHeight: 132, paddingBottom: SPACE.lg },
  full: { flexBasis: '100%', minHeight: 76, flexDirection: 'row' },
  idle: { borderColor: colors.border, backgroundColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.surface },
  right: { borderColor: colors.success, backgroundColor: colors.successTint },
  wrong: { borderColor: colors.error, backgroundColor: colors.errorTint },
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
