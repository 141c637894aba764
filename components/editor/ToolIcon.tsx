import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { BondTool, RingTool, Tool } from '../../services/editor/tools';
import { FULL_TURN, movePoint } from '../../utils/geometry';
import { getElementColorRole } from '../theme/colors';
import { useColors } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ICON_SIZE = 24;
const RING_RADIUS = 10.5;
const PLAIN_BOND_PATHS = { 1: 'M5 19L19 5', 2: 'M3 17L17 3M7 21L21 7', 3: 'M2 15L15 2M5.5 18.5L18.5 5.5M9 22L22 9' };
const STEREO_BOND_PATHS = {
  wedge: 'M5 19L16 4L20 8Z',
  dash: 'M4.6 18.6L5.4 19.4M8 14L10 16M11.4 9.4L14.6 12.6M14.8 4.8L19.2 9.2',
};
const BENZENE_INNER_PATH = 'M12.6 5.9L17 8.4M17 15.6L12.6 18.1M6.4 14.5V9.5';

function getBondPath({ order, stereo }: BondTool): string {
  return stereo === 'none' ? PLAIN_BOND_PATHS[order] : STEREO_BOND_PATHS[stereo];
}

function getRingPath({ size, isAromatic }: RingTool): string {
  const center = { x: ICON_SIZE / 2, y: ICON_SIZE / 2 + (size === 3 ? 2 : 0) };
  const firstAngle = size === 4 ? -Math.PI / 4 : -Math.PI / 2;
  const corners = Array.from({ length: size }, (_, index) =>
    movePoint(center, firstAngle + (index * FULL_TURN) / size, RING_RADIUS),
  );
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z${isAromatic ? BENZENE_INNER_PATH : ''}`;
}

export function ToolIcon({ tool, isSelected }: { tool: Tool; isSelected: boolean }): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'onPrimary' : 'text';
  if (tool.kind === 'erase') return <Icon source={Eraser} size={ICON_SIZE} color={color} />;
  if (tool.kind === 'charge') {
    return <Icon source={tool.charge > 0 ? CirclePlus : CircleMinus} size={ICON_SIZE} color={color} />;
  }
  if (tool.kind === 'element') {
    return (
      <Text
        variant="headline"
        color={isSelected ? color : getElementColorRole(tool.element)}
        maxFontSizeMultiplier={1.4}
      >
        {tool.element}
      </Text>
    );
  }
  return (
    <Svg aria-hidden width={ICON_SIZE} height={ICON_SIZE}>
      <Path
        d={tool.kind === 'bond' ? getBondPath(tool) : getRingPath(tool)}
        fill={tool.kind === 'bond' && tool.stereo === 'wedge' ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
