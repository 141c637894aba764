export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { badge: 8, figure: 14, card: 20, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.35;

/** One family per weight, because native SVG text ignores `fontWeight`. */
export const FONTS = {
  heading: 'BricolageGrotesque_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** The heading font lacks ⁺, ⁻ and most Greek letters, so `display`, `title` and `heading` are for fixed text only. */
export const TEXT_STYLES = {
  display: { fontFamily: FONTS.heading, fontSize: 64, lineHeight: 68 },
  title: { fontFamily: FONTS.heading, fontSize: 28, lineHeight: 33 },
  heading: { fontFamily: FONTS.heading, fontSize: 22, lineHeight: 27 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  lead: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 25 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  eyebrow: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
