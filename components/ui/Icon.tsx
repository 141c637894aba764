import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorRole } from '../theme/colors';
import { useColors } from '../theme/useTheme';

export type IconSource = LucideIcon;

export function Icon({
  source: Source,
  size = 20,
  color = 'text',
}: {
  source: IconSource;
  size?: number;
  color?: ColorRole;
}): ReactElement {
  return <Source aria-hidden size={size} color={useColors()[color]} strokeWidth={2} style={{ flexShrink: 0 }} />;
}
