import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getReaction } from '../../data/reactions';
import { layOutMechanism } from '../../services/mechanism/layOutMechanism';
import { presentExample } from '../../services/result/presentPrediction';
import { AnimatedMechanismStep } from '../mechanism/AnimatedMechanismStep';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { OnboardingPage } from './OnboardingPage';

export function WelcomePage(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const frame = useMemo(() => layOutMechanism(presentExample(getReaction('sn2').examples[0])[0]).getFrame(0), []);
  return (
    <OnboardingPage
      name="welcome"
      figure={
        <Card style={styles.figure}>
          <Text variant="eyebrow" maxFontSizeMultiplier={1.2} color="accent">
            SN2 · Backside attack
          </Text>
          <AnimatedMechanismStep frame={frame} playback={isMotionReduced ? 'reactants' : 'loop'} />
        </Card>
      }
      title="Follow the electrons"
      message="Draw any molecule and add reagents. Arrowise predicts the major product, shows the traps and plays the mechanism arrow by arrow."
      actionLabel="Get started"
    />
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minHeight: 200 } });
