// Each weight is its own family: Android ignores fontWeight on a bundled font.
export const fonts = {
  medium: 'Manrope-Medium',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
};

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  heading: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fonts.extraBold, fontSize: 14, lineHeight: 20 },
  input: { fontFamily: fonts.medium, fontSize: 16 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = {
  input: 12,
  button: 14,
  card: 18,
  hero: 22,
  sheet: 28,
  pill: 999,
};

export const sizes = { button: 52, touchTarget: 44, iconTile: 40 };

export const shadows = {
  card: '0 1px 6px rgba(17, 24, 39, 0.05)',
  raised: '0 6px 16px rgba(17, 24, 39, 0.14)',
};

export const MOTION_DURATION_MS = 220;
export const MAX_FONT_SCALE = 2;
// Titles grow less than body text, as in both platforms' type scales, so long words fit a line.
export const MAX_TITLE_FONT_SCALE = 1.5;
export const MAX_PINNED_FONT_SCALE = 1.4;
