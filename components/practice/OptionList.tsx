import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChoiceOption } from '../../services/practice/exercise';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StepTile } from './StepTile';
import { useCardContentWidth } from './useCardContentWidth';
import { useAnswerCardStyles, type Verdict, VerdictBadge } from './verdict';

const OPTION_LETTERS = 'ABC';
const LETTER_SIZE = 32;
/** Higher than a step card's, because the options differ only in their arrows. */
const MAX_TILE_HEIGHT = 164;

interface OptionCardProps {
  letter: string;
  content: ChoiceOption['content'];
  isSelected: boolean;
  verdict?: Verdict;
  /** Undefined once the answer is checked. */
  onSelect?: () => void;
}

function OptionCard({ letter, content, isSelected, verdict, onSelect }: OptionCardProps): ReactElement {
  const cardStyles = useAnswerCardStyles();
  const styles = useStyles();
  const tileWidth = useCardContentWidth() - LETTER_SIZE - SPACE.xs - SPACE.md;
  const description = 'frame' in content ? content.frame.description : content.lines.join('. ');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${letter}${verdict ? `, ${verdict}` : ''}: ${description}`}
      onPress={onSelect}
      style={[cardStyles.card, isSelected && cardStyles.selected, verdict && cardStyles[verdict]]}
    >
      {verdict && <VerdictBadge label={letter} verdict={verdict} />}
      <View style={styles.row}>
        <View style={[styles.letter, isSelected && styles.selectedLetter]}>
          <Text variant="label" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
            {letter}
          </Text>
        </View>
        {'frame' in content ? (
          <StepTile frame={content.frame} width={tileWidth} maxHeight={MAX_TILE_HEIGHT} />
        ) : (
          <View style={styles.lines}>
            {content.lines.map((line) => (
              <Text key={line}>{line}</Text>
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
}

interface OptionListProps {
  options: readonly ChoiceOption[];
  selectedIndex?: number;
  isChecked: boolean;
  onSelect: (optionIndex: number) => void;
}

/** Marks only the chosen option, so that another try is still a question. */
export function OptionList({ options, selectedIndex, isChecked, onSelect }: OptionListProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.list}>
      {options.map(({ content, isCorrect }, index) => {
        const isSelected = index === selectedIndex;
        const verdict = isCorrect ? 'Right' : 'Wrong';
        return (
          <OptionCard
            key={index}
            letter={OPTION_LETTERS[index]}
            content={content}
            isSelected={isSelected}
            verdict={isChecked && isSelected ? verdict : undefined}
            onSelect={isChecked ? undefined : () => onSelect(index)}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingLeft: SPACE.xs },
  letter: {
    width: LETTER_SIZE,
    height: LETTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  selectedLetter: { backgroundColor: colors.primary, borderColor: colors.primary },
  lines: { flex: 1, gap: SPACE.xs, paddingVertical: SPACE.sm },
}));
