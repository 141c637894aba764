import { FONTS } from './tokens';

export const FONT_ASSETS = {
  [FONTS.heading]: require('../../assets/fonts/BricolageGrotesque_700Bold.ttf'),
  [FONTS.regular]: require('../../assets/fonts/Inter_400Regular.ttf'),
  [FONTS.medium]: require('../../assets/fonts/Inter_500Medium.ttf'),
  [FONTS.semiBold]: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  [FONTS.bold]: require('../../assets/fonts/Inter_700Bold.ttf'),
};
