import type { ReactElement } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

// These are fixed paths, so that drawing Home loads no chemistry module.

/** 1-Methylcyclohexene, whose π bond attacks a proton. It shrinks to the width of its parent. */
export function ProtonationIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={86} viewBox="0 0 114 86">
      <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M33 4 L64 22 V58 L33 76 L2 58 V22 Z M64 22 L95 4 M58 27 V53" stroke={colors.heroLine} />
        <Path d="M70 42 C84 36 95 42 95 56" stroke={colors.heroAccent} />
      </G>
      <Path d="M95 64 L90.5 54 L95 56 L99.5 54 Z" fill={colors.heroAccent} />
      <SvgText x={88.5} y={81} fontFamily={FONTS.semiBold} fontSize={17} fill={colors.onHeroSecondary}>
        H⁺
      </SvgText>
    </Svg>
  );
}

/** 2-Bromo-2-methylbutane. */
export function AlkylBromideIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={74} height={54} viewBox="0 0 68 50">
      <Path
        d="M2 44 L23 32 L44 44 L65 32 M23 32 L11 11 M23 32 L31 18"
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <SvgText x={31} y={15} fontFamily={FONTS.semiBold} fontSize={12} fill={colors.bromine}>
        Br
      </SvgText>
    </Svg>
  );
}
