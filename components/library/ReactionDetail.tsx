import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { Fragment, type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reaction } from '../../data/schemas';
import { drawMolecule } from '../../services/depiction/depictMolecule';
import { presentExample, type StageView } from '../../services/result/presentPrediction';
import { useServices } from '../app/AppServices';
import { ReactionScheme } from '../molecule/ReactionScheme';
import { ProductCard } from '../result/ProductCard';
import { TrapAnswers } from '../result/TrapAnswers';
import { usePredict } from '../result/usePredict';
import { WhyThisWins } from '../result/WhyThisWins';
import { FONTS, SPACE } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FilterChips } from '../ui/FilterChips';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { MechanismOutline } from './MechanismOutline';
import { ReactionFacts } from './ReactionFacts';
import { ReactionTags } from './ReactionTags';
import { TestedPoint } from './TestedPoint';

function PreparationCard({ stage }: { stage: StageView }): ReactElement {
  return (
    <Card>
      <Text variant="eyebrow" color="textSecondary">
        First, make the reactant below
      </Text>
      <ReactionScheme reactant={stage.reactant.picture} reagentIds={[stage.reagentId]} />
    </Card>
  );
}

export function ReactionDetail({ reaction }: { reaction: Reaction }): ReactElement {
  const { database } = useServices();
  const predict = usePredict();
  const [exampleIndex, setExampleIndex] = useState(0);
  // The product is drawn first; the figures below it follow in a background render.
  const isDetailed = useDeferredValue(true, false);
  const { reagentIds } = reaction.examples[exampleIndex];
  const stages = presentExample(reaction.examples[exampleIndex]);
  const stage = stages[stages.length - 1];
  const params = { reactionId: reaction.id, exampleIndex: String(exampleIndex) };

  const tryReagent = (reagentId: string): void =>
    predict(drawMolecule(stages[0].reactant), [...reagentIds.slice(0, -1), reagentId]);
  const openEditor = (): void => {
    database.draft.update({ reagentIds });
    router.navigate('/editor');
  };

  return (
    <Screen
      header={<ScreenHeader title="Reaction" />}
      footer={
        <Button
          label="Show mechanism"
          icon={Play}
          onPress={() => router.navigate({ pathname: '/mechanism', params })}
        />
      }
    >
      <View style={styles.heading}>
        <ReactionTags reaction={reaction} />
        <Text role="heading" variant="headline" maxFontSizeMultiplier={1.4} style={styles.name}>
          {reaction.name}
        </Text>
      </View>
      <FilterChips
        options={reaction.examples.map((_example, index) => ({ value: String(index), label: `Example ${index + 1}` }))}
        selectedValue={params.exampleIndex}
        onSelect={(value) => setExampleIndex(Number(value))}
      />
      {stages.slice(0, -1).map((preparation, index) => (
        <PreparationCard key={index} stage={preparation} />
      ))}
      <ProductCard stage={stage} />
      <TestedPoint text={reaction.testedPoint} />
      <ReactionFacts reaction={reaction} />
      <Button label="Try it on your own molecule" variant="secondary" icon={Pencil} onPress={openEditor} />
      {isDetailed && (
        <Fragment key={exampleIndex}>
          <WhyThisWins stage={stage} />
          <MechanismOutline stage={stage} params={params} />
          <TrapAnswers traps={stage.traps} onTryReagent={tryReagent} />
        </Fragment>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs, marginHorizontal: SPACE.xs, marginBottom: -SPACE.xs },
  /** Reaction names hold Greek letters, which the heading font lacks. */
  name: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
});
