import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInlineLabel, getReagent } from '../../data/reagents';
import type { StageView } from '../../services/result/presentPrediction';
import { MoleculeView } from '../molecule/MoleculeView';
import { RADIUS, SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SequenceStepsProps {
  stages: readonly StageView[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** The product of every step of a sequence, as tabs that choose which step is explained. */
export function SequenceSteps({ stages, selectedIndex, onSelect }: SequenceStepsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {stages.map((stage, index) => {
        const reagentLabel = formatInlineLabel(getReagent(stage.reagentId));
        return (
          <Touchable
            key={index}
            role="tab"
            aria-label={`Step ${index + 1}, ${reagentLabel}`}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[styles.tab, index === selectedIndex && styles.selectedTab]}
          >
            <Text
              variant="eyebrow"
              color={index === selectedIndex ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={1.3}
            >
              {`Step ${index + 1}`}
            </Text>
            <Text variant="badge" isCentered numberOfLines={3} maxFontSizeMultiplier={stages.length > 2 ? 1 : 1.3}>
              {reagentLabel}
            </Text>
            <View style={styles.product}>
              <MoleculeView
                picture={stage.products[0].picture}
                highlightColor="successHighlight"
                maxBondLength={20}
                maxHeight={76}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: { flexDirection: 'row', gap: SPACE.sm },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.figure,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTab: {
    borderWidth: 2,
    paddingVertical: SPACE.sm - 1,
    paddingHorizontal: SPACE.xs - 1,
    borderColor: colors.primary,
  },
  product: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', paddingTop: SPACE.xs },
}));
