import { useState } from 'react';

import {
  type Answer,
  createInitialAnswer,
  explainAnswer,
  type Feedback,
  gradeAnswer,
} from '../../services/practice/answer';
import { createExercise } from '../../services/practice/createExercise';
import type { Exercise, Grade, StepCard } from '../../services/practice/exercise';
import type { StageView } from '../../services/result/presentPrediction';
import { useServices } from '../app/AppServices';
import { playGradeHaptic } from '../ui/haptics';

export interface MechanismExerciseState {
  stage: StageView;
  question: Exercise;
  answer: Answer;
  isChecked: boolean;
  canCheck: boolean;
  grade?: Grade;
  feedback?: Feedback;
  orderCards: (cards: readonly StepCard[]) => void;
  selectOption: (optionIndex: number) => void;
  /** Grades the answer and plays the haptic of the result. It stores nothing. */
  check: () => Grade;
  /** Clears the marks and the chosen option. The cards stay in the student's order. */
  retry: () => void;
}

/** Holds one exercise on the mechanism of `stage`. To change `stage`, remount the calling component with a `key`. */
export function useMechanismExercise(stage: StageView): MechanismExerciseState {
  const { random } = useServices();
  const [question] = useState(() => createExercise(stage, random));
  const [answer, setAnswer] = useState(() => createInitialAnswer(question));
  const [grade, setGrade] = useState<Grade>();
  return {
    stage,
    question,
    answer,
    grade,
    isChecked: grade !== undefined,
    canCheck: grade === undefined && (question.kind === 'ordering' || answer.optionIndex !== undefined),
    feedback: grade && explainAnswer(question, answer),
    orderCards: (cards) => setAnswer({ cards }),
    selectOption: (optionIndex) => setAnswer({ ...answer, optionIndex }),
    check() {
      const newGrade = gradeAnswer(question, answer);
      setGrade(newGrade);
      playGradeHaptic(newGrade.orderCorrect);
      return newGrade;
    },
    retry() {
      setGrade(undefined);
      setAnswer({ cards: answer.cards });
    },
  };
}
