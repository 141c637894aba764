import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { TEXT_STYLES, type TextVariant } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

/** Headings are already large, so they grow less than body text with the system text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.4, heading: 1.6 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
