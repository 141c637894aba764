import { type ColorRole, getElementColorRole } from '../theme/colors';
import { useColors } from '../theme/useTheme';

export interface FigureColorProps {
  /** Draws bonds and labels in one color, for a picture on a colored ground. */
  inkColor?: ColorRole;
  arrowColor?: ColorRole;
}

export interface FigureColors {
  ink: string;
  arrow: string;
  restingElectron: string;
  getLabelColor: (element: string) => string;
}

export function useFigureColors({ inkColor, arrowColor = 'accent' }: FigureColorProps): FigureColors {
  const colors = useColors();
  return {
    ink: colors[inkColor ?? 'text'],
    arrow: colors[arrowColor],
    restingElectron: colors[inkColor ?? 'textSecondary'],
    getLabelColor: (element) => colors[inkColor ?? getElementColorRole(element)],
  };
}
