import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';

import type { Exercise } from '../../services/practice/exercise';
import { useIsNarrow } from '../app/useIsNarrow';
import { ReactionScheme } from '../molecule/ReactionScheme';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/Text';
import { FeedbackNote } from './FeedbackNote';
import { OptionList } from './OptionList';
import { StepCardList } from './StepCardList';
import type { MechanismExerciseState } from './useMechanismExercise';

const TITLES: Record<Exercise['kind'], string> = {
  ordering: 'Put the steps in order',
  arrows: 'Pick the right arrows',
  bonds: 'Which bonds change?',
};

const INSTRUCTIONS: Record<Exercise['kind'], string> = {
  ordering: 'Drag each card by its handle.',
  arrows: 'One set leads to the major product.',
  bonds: 'Courses teach this without arrows. What happens to the molecule on the way to the major product?',
};

/** The heading, the cards and the feedback of an exercise. It scrolls by itself, inside a `Screen` that does not. */
export function MechanismExercise({ exercise }: { exercise: MechanismExerciseState }): ReactElement {
  const { stage, question, answer, grade, feedback, isChecked } = exercise;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isNarrow = useIsNarrow();
  const isMotionReduced = useReducedMotion();
  // The feedback is above the cards, where it is found however long the list is.
  useEffect(() => {
    if (isChecked) scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }, [isChecked, isMotionReduced, scrollRef]);

  return (
    <Animated.ScrollView ref={scrollRef} style={styles.scrollView} contentContainerStyle={styles.content}>
      <View style={styles.heading}>
        <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
          {TITLES[question.kind]}
        </Text>
        {!feedback && (
          <Text color="textSecondary">{[question.scopeNote, INSTRUCTIONS[question.kind]].join(' ').trim()}</Text>
        )}
      </View>
      {feedback && <FeedbackNote feedback={feedback} />}
      {question.kind === 'ordering' ? (
        <StepCardList cards={answer.cards} grade={grade} scrollRef={scrollRef} onOrder={exercise.orderCards} />
      ) : (
        <>
          <ReactionScheme reactant={stage.reactant.picture} reagentIds={[stage.reagentId]} maxHeight={84}>
            <Text aria-hidden variant="title" color="accent">
              ?
            </Text>
          </ReactionScheme>
          <OptionList
            options={question.options}
            selectedIndex={answer.optionIndex}
            isChecked={isChecked}
            onSelect={exercise.selectOption}
          />
        </>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  // Reaches the screen edges, so that a lifted card is not clipped.
  scrollView: { flex: 1, marginHorizontal: -SPACE.lg },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  heading: { gap: SPACE.xs },
});
