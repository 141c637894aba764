import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ProductChoice, ProductQuestion } from '../../services/drill/productQuestion';
import { DoubleTapGuard } from '../app/DoubleTapGuard';
import { useIsNarrow } from '../app/useIsNarrow';
import { ReactionScheme } from '../molecule/ReactionScheme';
import { ZoomableFigure } from '../molecule/ZoomableFigure';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { playSelectionHaptic } from '../ui/haptics';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ChoiceGrid } from './ChoiceGrid';
import { ProductFeedback } from './ProductFeedback';

interface ProductPhaseProps {
  header: ReactNode;
  question: ProductQuestion;
  reactionName: string;
  isRepeat: boolean;
  isChecked: boolean;
  onCheck: (choice: ProductChoice) => void;
  onContinue: () => void;
}

export function ProductPhase({
  header,
  question,
  reactionName,
  isRepeat,
  isChecked,
  onCheck,
  onContinue,
}: ProductPhaseProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [selectedChoice, setSelectedChoice] = useState<ProductChoice>();
  const selectChoice = (choice: ProductChoice): void => {
    playSelectionHaptic();
    setSelectedChoice(choice);
  };
  const footer = isChecked ? (
    <DoubleTapGuard>
      <Button label="Next: the mechanism" onPress={onContinue} />
    </DoubleTapGuard>
  ) : (
    <Button label="Check" isDisabled={!selectedChoice} onPress={() => selectedChoice && onCheck(selectedChoice)} />
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {isRepeat && <Badge label="Second try, on a new molecule" tone="accent" icon={Repeat} />}
      <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
        Pick the major product
      </Text>
      <ZoomableFigure panels={[{ picture: question.reactant }]} style={styles.scheme}>
        <ReactionScheme
          reactant={question.reactant}
          reagentIds={question.reagentIds}
          maxBondLength={30}
          maxHeight={140}
        >
          <Text aria-hidden variant="title" color="accent" maxFontSizeMultiplier={1}>
            ?
          </Text>
        </ReactionScheme>
      </ZoomableFigure>
      <ChoiceGrid
        choices={question.choices}
        selectedChoice={selectedChoice}
        isChecked={isChecked}
        onSelect={selectChoice}
      />
      {question.hasNewWedges && !isChecked && (
        <Text variant="caption" color="textSecondary" isCentered>
          A racemic product is drawn as one enantiomer.
        </Text>
      )}
      {isChecked && (
        <View onLayout={() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })}>
          <ProductFeedback
            reactionName={reactionName}
            summary={question.stage.summary}
            mistake={selectedChoice?.mistake}
          />
        </View>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scheme: {
    minHeight: 104,
    justifyContent: 'center',
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
