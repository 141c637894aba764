import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '../theme/useTheme';

const HEXAGON = 'M52 22 L78 37 L78 67 L52 82 L26 67 L26 37 Z';

/** Paths in a 140 × 104 box: `ink` is the molecule, `accent` the detail that names the state, `dashed` what is absent. */
const DRAWINGS = {
  empty: {
    ink: 'M52 22 L26 37 L26 67 L52 82 L78 67',
    dashed: 'M78 67 L78 37 L52 22',
    accent: 'M108 28 V48 M98 38 H118',
  },
  search: { ink: `${HEXAGON} M70 42 V62`, dashed: '', accent: 'M108 41 a13 13 0 1 0 0.1 0 M117 64 L128 76' },
  unsupported: {
    ink: 'M10 66 L32 53 L54 66 M32 53 V28',
    dashed: 'M70 53 H124',
    accent: 'M116 45 L126 53 L116 61 M88 41 L104 65 M104 41 L88 65',
  },
  error: {
    ink: 'M16 68 L42 53 L58 62 M82 62 L98 53 L124 68 M42 53 V24 M98 53 V24',
    dashed: '',
    accent: 'M70 40 V52 M60 78 L56 86 M80 78 L84 86 M70 78 V90',
  },
  done: { ink: `${HEXAGON} M70 42 V62 M50 31 L34 40 M34 64 L50 73`, dashed: '', accent: 'M96 54 L106 64 L126 40' },
};

export type IllustrationName = keyof typeof DRAWINGS;

export function StateIllustration({ name }: { name: IllustrationName }): ReactElement {
  const colors = useColors();
  const { ink, dashed, accent } = DRAWINGS[name];
  return (
    <Svg aria-hidden width={154} height={114} viewBox="0 0 140 104">
      <Circle cx={70} cy={52} r={50} fill={colors.surfaceMuted} />
      <G fill="none" strokeWidth={2.6} strokeLinecap="round" strokeLinejoin="round">
        <Path d={ink} stroke={colors.text} />
        {dashed !== '' && <Path d={dashed} stroke={colors.textSecondary} strokeDasharray="1 7" />}
        <Path d={accent} stroke={colors.accent} />
      </G>
    </Svg>
  );
}
