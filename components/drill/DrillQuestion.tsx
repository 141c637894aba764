import { type ReactElement, type ReactNode, useState } from 'react';

import { getReaction } from '../../data/reactions';
import type { SessionEntry } from '../../services/drill/planSession';
import { buildProductQuestion, type ProductChoice } from '../../services/drill/productQuestion';
import { recordAnswer, recordAttempt } from '../../services/drill/recordAnswer';
import type { DrillResult } from '../../services/drill/schedule';
import { describeOutcome } from '../../services/drill/session';
import type { Grade } from '../../services/practice/exercise';
import { toLocalDate } from '../../utils/localDate';
import { useServices } from '../app/AppServices';
import { playGradeHaptic } from '../ui/haptics';
import { MechanismPhase } from './MechanismPhase';
import { ProductPhase } from './ProductPhase';

interface DrillQuestionProps {
  header: ReactNode;
  entry: SessionEntry;
  onFinish: (result: DrillResult) => void;
}

/** One reaction: the product, its feedback, then the mechanism. */
export function DrillQuestion({ header, entry, onFinish }: DrillQuestionProps): ReactElement {
  const { database, random, getNow, createId } = useServices();
  const reaction = getReaction(entry.reactionId);
  const [question] = useState(() => buildProductQuestion(reaction.examples[entry.exampleIndex], random));
  const [pickedChoice, setPickedChoice] = useState<ProductChoice>();
  const [isFeedbackRead, setIsFeedbackRead] = useState(false);
  const [outcome, setOutcome] = useState<{ result: DrillResult; text: string }>();

  const checkProduct = (choice: ProductChoice): void => {
    // Stored now, because the feedback reveals the answer and the app may close before the mechanism.
    if (choice.mistake) recordAnswer(database, { entry, result: 'product_wrong', today: toLocalDate(getNow()) });
    playGradeHaptic(!choice.mistake);
    setPickedChoice(choice);
  };
  if (!pickedChoice || !isFeedbackRead) {
    return (
      <ProductPhase
        header={header}
        question={question}
        reactionName={reaction.name}
        isRepeat={entry.kind === 'repeat'}
        isChecked={pickedChoice !== undefined}
        onCheck={checkProduct}
        onContinue={() => setIsFeedbackRead(true)}
      />
    );
  }

  const checkMechanism = (grade: Grade): void => {
    const now = getNow();
    const result = recordAttempt(database, entry, {
      ...grade,
      productCorrect: !pickedChoice.mistake,
      id: createId(),
      now,
    });
    const item = database.drillItems.find(reaction.id);
    setOutcome({ result, text: describeOutcome({ ...entry, result }, item, toLocalDate(now)) });
  };
  return (
    <MechanismPhase
      header={header}
      stage={question.stage}
      outcomeText={outcome?.text}
      onFirstCheck={checkMechanism}
      onContinue={() => outcome && onFinish(outcome.result)}
    />
  );
}
