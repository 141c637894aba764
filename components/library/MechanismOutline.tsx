import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getStepKindName } from '../../services/mechanism/describeStep';
import type { MechanismParams } from '../../services/mechanism/mechanismSource';
import type { StageView } from '../../services/result/presentPrediction';
import { SPACE } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The steps in words. They open the player, and the row below them opens practice. */
export function MechanismOutline({ stage, params }: { stage: StageView; params: MechanismParams }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SectionHeading title="Mechanism" />
      <Card isFlush>
        <Touchable
          accessibilityHint="Opens the mechanism player"
          onPress={() => router.navigate({ pathname: '/mechanism', params })}
          style={styles.steps}
        >
          {stage.steps.map(({ kind, title }, index) => (
            <View key={index}>
              <Text variant="eyebrow" color="accent">
                {`${index + 1} · ${getStepKindName(kind)}`}
              </Text>
              <Text variant="strong">{title}</Text>
            </View>
          ))}
        </Touchable>
        <ListRow
          title="Practice this"
          leading={<Icon source={ListOrdered} />}
          trailing={<Icon source={ChevronRight} />}
          onPress={() => router.navigate({ pathname: '/practice', params })}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  steps: { gap: SPACE.md, padding: SPACE.lg, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
