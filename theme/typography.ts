import { StyleSheet } from 'react-native';

/** One family per weight: Android does not select an asset font by fontWeight. */
export const FONTS = {
  display: 'Fraunces-Bold',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

const createFont = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
) => ({ fontFamily, fontSize, lineHeight });

export const HEADING_STYLES = StyleSheet.create({
  title: { ...createFont(FONTS.display, 30, 36), letterSpacing: -0.4 },
  headline: { ...createFont(FONTS.display, 26, 32), letterSpacing: -0.2 },
  subtitle: createFont(FONTS.display, 22, 27),
  section: createFont(FONTS.display, 19, 25),
});

const FIGURE_STYLES = StyleSheet.create({
  figureHero: createFont(FONTS.display, 52, 62),
  figureLarge: createFont(FONTS.display, 30, 36),
  figure: createFont(FONTS.display, 24, 29),
  figureSmall: createFont(FONTS.display, 22, 27),
});

export const SANS_STYLES = StyleSheet.create({
  body: createFont(FONTS.medium, 15, 21),
  bodyStrong: createFont(FONTS.semibold, 15, 20),
  button: createFont(FONTS.bold, 15, 20),
  control: createFont(FONTS.semibold, 14, 18),
  caption: createFont(FONTS.medium, 13, 18),
  label: createFont(FONTS.semibold, 13, 18),
  labelStrong: createFont(FONTS.bold, 13, 18),
  small: createFont(FONTS.medium, 12, 16),
  smallStrong: createFont(FONTS.semibold, 12, 16),
  badge: createFont(FONTS.bold, 12, 16),
  overline: {
    ...createFont(FONTS.bold, 12, 16),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tab: createFont(FONTS.semibold, 11, 14),
});

export const TEXT_STYLES = {
  ...HEADING_STYLES,
  ...FIGURE_STYLES,
  ...SANS_STYLES,
};
