import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceOption } from '../../services/practice/exercise';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StepTile } from './StepTile';
import { useCardContentWidth } from './useCardContentWidth';
import { useAnswerCardStyles, type Verdict, VerdictBadge } from './verdict';

const OPTION_LETTERS = 'ABC';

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
  const contentWidth = useCardContentWidth();
  const description = 'frame' in content ? content.frame.description : content.lines.join('. ');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${letter}${verdict ? `, ${verdict}` : ''}: ${description}`}
      onPress={onSelect}
      style={[cardStyles.card, isSelected && cardStyles.selected, verdict && cardStyles[verdict]]}
    >
      <View style={styles.header}>
        <VerdictBadge label={letter} verdict={verdict} />
        <Icon source={isSelected ? CircleDot : Circle} size={22} color={isSelected ? 'text' : 'textSecondary'} />
      </View>
      {'frame' in content ? (
        <StepTile frame={content.frame} width={contentWidth} />
      ) : (
        <View style={styles.lines}>
          {content.lines.map((line) => (
            <Text key={line} variant="lead">
              {line}
            </Text>
          ))}
        </View>
      )}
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

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.xs,
  },
  lines: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
