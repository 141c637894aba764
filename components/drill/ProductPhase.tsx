import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ProductChoice, ProductQuestion } from '../../services/drill/productQuestion';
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

/** In points. On a narrower screen the full-size title takes two lines from the choices. */
const MIN_TITLE_SCREEN_WIDTH = 360;

interface ProductPhaseProps {
  header: ReactNode;
  question: ProductQuestion;
  isRepeat: boolean;
  onCheck: (choice: ProductChoice) => void;
}

export function ProductPhase({ header, question, isRepeat, onCheck }: ProductPhaseProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_TITLE_SCREEN_WIDTH;
  const [selectedChoice, setSelectedChoice] = useState<ProductChoice>();
  const selectChoice = (choice: ProductChoice): void => {
    playSelectionHaptic();
    setSelectedChoice(choice);
  };
  return (
    <Screen
      header={header}
      footer={
        <Button label="Check" isDisabled={!selectedChoice} onPress={() => selectedChoice && onCheck(selectedChoice)} />
      }
    >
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
      <ChoiceGrid choices={question.choices} selectedChoice={selectedChoice} onSelect={selectChoice} />
      {question.hasNewWedges && (
        <Text variant="caption" color="textSecondary" isCentered>
          A racemic product is drawn as one enantiomer.
        </Text>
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
