import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Reaction } from '../../data/schemas';
import type { ProductChoice } from '../../services/drill/productQuestion';
import type { StageView } from '../../services/result/presentPrediction';
import { TestedPoint } from '../library/TestedPoint';
import { MoleculeSum } from '../molecule/MoleculeSum';
import { ZoomableFigure } from '../molecule/ZoomableFigure';
import { ProductCard } from '../result/ProductCard';
import { SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface ProductFeedbackProps {
  header: ReactNode;
  reaction: Reaction;
  stage: StageView;
  pickedChoice: ProductChoice;
  onContinue: () => void;
}

export function ProductFeedback({
  header,
  reaction,
  stage,
  pickedChoice: { pictures, mistake },
  onContinue,
}: ProductFeedbackProps): ReactElement {
  const styles = useStyles();
  const verdict = mistake ? 'Not that one' : 'That’s the product';
  useAnnouncement(`${verdict}. ${mistake?.reason ?? stage.summary}`);
  return (
    <Screen header={header} footer={<Button label="Next: the mechanism" onPress={onContinue} />}>
      <View>
        <Text role="heading" variant="title" color={mistake ? 'error' : 'success'}>
          {verdict}
        </Text>
        <Text variant="strong" color="textSecondary">
          {reaction.name}
        </Text>
      </View>
      {mistake && (
        <Card style={styles.mistake}>
          <View style={styles.pick}>
            <Badge label="Your pick" tone="error" icon={X} />
            <ZoomableFigure panels={pictures.map((picture) => ({ picture }))} style={styles.figure}>
              <MoleculeSum pictures={pictures} maxBondLength={24} maxHeight={100} />
            </ZoomableFigure>
          </View>
          <Text variant="strong">{mistake.title}</Text>
          <Text color="textSecondary">{mistake.reason}</Text>
        </Card>
      )}
      <ProductCard stage={stage} />
      <Card style={styles.summary}>
        <Text role="heading" variant="eyebrow" color="textSecondary">
          Why this wins
        </Text>
        <Text variant="lead">{stage.summary}</Text>
      </Card>
      <TestedPoint text={reaction.testedPoint} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mistake: { gap: SPACE.xs, borderColor: colors.error },
  pick: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: { flexGrow: 1, maxWidth: '100%', alignItems: 'center', paddingBottom: SPACE.xs },
  summary: { gap: SPACE.xs },
}));
