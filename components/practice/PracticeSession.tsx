import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { getReaction } from '../../data/reactions';
import { formatInlineLabel, getReagent } from '../../data/reagents';
import type { MechanismParams, MechanismSource } from '../../services/mechanism/mechanismSource';
import { recordPractice } from '../../services/practice/recordPractice';
import type { StageView } from '../../services/result/presentPrediction';
import { useServices } from '../app/AppServices';
import { DoubleTapGuard } from '../app/DoubleTapGuard';
import { FilterChips } from '../ui/FilterChips';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { MechanismExercise } from './MechanismExercise';
import { type NextAction, PracticeFooter } from './PracticeFooter';
import { useMechanismExercise } from './useMechanismExercise';

interface StagePracticeProps {
  stage: StageView;
  reactionId: string;
  reagentPicker: ReactNode;
  nextAction?: NextAction;
  onShowMechanism: () => void;
}

function StagePractice({ stage, reactionId, reagentPicker, ...footerProps }: StagePracticeProps): ReactElement {
  const { database, createId, getNow } = useServices();
  const exercise = useMechanismExercise(stage);
  const checkAnswer = (): void =>
    recordPractice(database, { attemptId: createId(), reactionId, grade: exercise.check(), now: getNow() });
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={getReaction(reactionId).name} dismissal="close" />}
      footer={
        <DoubleTapGuard key={String(exercise.isChecked)}>
          <PracticeFooter exercise={exercise} onCheck={checkAnswer} {...footerProps} />
        </DoubleTapGuard>
      }
    >
      {reagentPicker}
      <MechanismExercise exercise={exercise} />
    </Screen>
  );
}

/** Practices a mechanism one reagent at a time. */
export function PracticeSession({
  source: { stages: allStages, reaction },
  params,
}: {
  source: MechanismSource;
  params: MechanismParams;
}): ReactElement {
  const stages = allStages.filter(({ steps }) => steps.length > 0);
  const isLibraryExample = params.predictionId === undefined;
  // The earlier reagents of a library example only prepare the reactant of its reaction.
  const [stageIndex, setStageIndex] = useState(isLibraryExample ? stages.length - 1 : 0);
  const stage = stages[stageIndex];
  const reagentOptions = stages.map(({ reagentId }, index) => ({
    value: String(index),
    label: `${index + 1}. ${formatInlineLabel(getReagent(reagentId))}`,
  }));

  const getNextAction = (): NextAction | undefined => {
    if (stageIndex < stages.length - 1) return { label: 'Next reagent', onPress: () => setStageIndex(stageIndex + 1) };
    if (!isLibraryExample) return undefined;
    const exampleIndex = String((Number(params.exampleIndex) + 1) % reaction.examples.length);
    return { label: 'Next example', onPress: () => router.setParams({ exampleIndex }) };
  };
  return (
    <StagePractice
      key={stageIndex}
      stage={stage}
      reactionId={stage.reactionIds.includes(reaction.id) ? reaction.id : stage.reactionIds[0]}
      reagentPicker={
        stages.length > 1 && (
          <FilterChips
            options={reagentOptions}
            selectedValue={String(stageIndex)}
            onSelect={(value) => setStageIndex(Number(value))}
          />
        )
      }
      nextAction={getNextAction()}
      onShowMechanism={() => router.navigate({ pathname: '/mechanism', params })}
    />
  );
}
