import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { FONTS, RADIUS } from '../theme/tokens';
import { createThemedStyles, useColors } from '../theme/useTheme';

const ATOM_LABELS = [
  { text: 'HO', x: 79, y: 103 },
  { text: 'H', x: 179, y: 51 },
  { text: 'H', x: 155, y: 138 },
  { text: 'H', x: 193, y: 158 },
  { text: 'Br', x: 271, y: 103 },
];
const BONDS_PATH = 'M184 57L198 93H253';
const DASHED_BOND_PATH = 'M191 96.5l2 2.5M184.5 100l3.5 4.5M178 103.5l5 6.5M171.5 107l6.5 8.5M165 110.5l8 10.5';
const WEDGE_PATH = 'M198 93L200.5 132L187.5 130.5Z';
const ARROW_CURVES_PATH = 'M113 90Q146 54 178 82M227 87Q247 44 264 69';
const ARROWHEADS_PATH = 'M186 90L172.5 85.5L178 82L180.5 76Z M269 79L258 70L264 69L268.5 64.5Z';

/** The SN2 reaction of hydroxide with bromomethane. It grows into the height that the rest of the Paywall leaves. */
export function PaywallHero(): ReactElement {
  const styles = useStyles();
  const { onHero, heroAccent } = useColors();
  return (
    <View aria-hidden style={styles.hero}>
      <View style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="40 14 270 162">
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={BONDS_PATH} stroke={onHero} strokeWidth={3} />
            <Path d={DASHED_BOND_PATH} stroke={onHero} strokeWidth={2.5} />
            <Circle cx={91} cy={69} r={8} stroke={onHero} strokeWidth={1.6} />
            <Path d="M87 69h8" stroke={onHero} strokeWidth={1.6} />
            <Path d={ARROW_CURVES_PATH} stroke={heroAccent} strokeWidth={3} />
          </G>
          <Path d={WEDGE_PATH} fill={onHero} />
          <Path d={ARROWHEADS_PATH} fill={heroAccent} />
          <Circle cx={105} cy={89} r={2.4} fill={heroAccent} />
          <Circle cx={105} cy={98} r={2.4} fill={heroAccent} />
          {ATOM_LABELS.map(({ text, x, y }) => (
            <SvgText key={x} x={x} y={y} fill={onHero} fontFamily={FONTS.semiBold} fontSize={26} textAnchor="middle">
              {text}
            </SvgText>
          ))}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1, minHeight: 96, maxHeight: 600, borderRadius: RADIUS.card, backgroundColor: colors.hero },
  drawing: { position: 'absolute', top: '6%', bottom: '6%', left: '10%', right: '10%' },
}));
