import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FactorView, StageView } from '../../services/result/presentPrediction';
import { useIsNarrow } from '../app/useIsNarrow';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { FactorFigure } from './FactorFigure';

const NUMBER_SIZE = 24;

function FactorItem({
  factor,
  position,
  isLast,
}: {
  factor: FactorView;
  position: number;
  isLast: boolean;
}): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.factor}>
      <View style={styles.rail}>
        <View style={styles.number}>
          <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {position}
          </Text>
        </View>
        {!isLast && <View style={styles.railLine} />}
      </View>
      <View style={[styles.factorBody, !isLast && styles.factorSpacing]}>
        <Text variant="caption" color="textSecondary">
          {factor.question}
        </Text>
        <Text variant="strong">{factor.conclusion}</Text>
        <Text color="textSecondary" style={styles.reason}>
          {factor.reason}
        </Text>
        <View style={isNarrow && styles.fullWidthFigure}>
          <FactorFigure figure={factor.figure} />
        </View>
      </View>
    </View>
  );
}

export function WhyThisWins({ stage: { summary, factors } }: { stage: StageView }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SectionHeading title="Why this wins" />
      <Card style={styles.card}>
        <Text variant="lead">{summary}</Text>
        <View>
          {factors.map((factor, index) => (
            <FactorItem key={index} factor={factor} position={index + 1} isLast={index === factors.length - 1} />
          ))}
        </View>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACE.lg },
  factor: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center', gap: SPACE.xs },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  railLine: { flex: 1, width: 2, marginBottom: SPACE.xs, backgroundColor: colors.border },
  factorBody: { flex: 1, gap: 2, paddingTop: 2 },
  factorSpacing: { paddingBottom: SPACE.lg },
  fullWidthFigure: { marginLeft: -(NUMBER_SIZE + SPACE.md) },
  reason: { marginBottom: SPACE.sm },
}));
