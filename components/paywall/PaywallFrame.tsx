import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Text } from '../ui/Text';
import { PaywallHero } from './PaywallHero';

/** Below this height, divided by the text scale, a fixed footer would cover the plans. */
const MIN_HEIGHT_FOR_FIXED_FOOTER = 720;

interface PaywallFrameProps {
  caption?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** On a short screen or with large text, the picture is left out and the footer scrolls with the content. */
export function PaywallFrame({ caption, footer, children }: PaywallFrameProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  const captionText = caption !== undefined && (
    <Text variant="label" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
      {caption}
    </Text>
  );
  return (
    <Screen header={<ScreenHeader dismissal="close" center={captionText} />} footer={isTall && footer}>
      {isTall && <PaywallHero />}
      {children}
      {!isTall && footer}
    </Screen>
  );
}
