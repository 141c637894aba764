import { getElementColorRole } from '../theme/colors';
import { useColors } from '../theme/useTheme';

export interface FigureColors {
  ink: string;
  arrow: string;
  restingElectron: string;
  getLabelColor: (element: string) => string;
}

export function useFigureColors(): FigureColors {
  const colors = useColors();
  return {
    ink: colors.text,
    arrow: colors.accent,
    restingElectron: colors.textSecondary,
    getLabelColor: (element) => colors[getElementColorRole(element)],
  };
}
