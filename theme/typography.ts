import type { TextStyle } from 'react-native';

export const fontFamilies = {
  thin: 'Manrope_200ExtraLight',
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
} as const;

const { thin, medium, semiBold, bold, extraBold } = fontFamilies;

export const typography = {
  clock: { fontFamily: thin, fontSize: 84, lineHeight: 104 },
  display: { fontFamily: extraBold, fontSize: 44, lineHeight: 56, letterSpacing: -1 },
  titleLarge: { fontFamily: bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 29, letterSpacing: -0.3 },
  titleSmall: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: semiBold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text that is already large grows less with the system font scale, so that it keeps fitting. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clock: 1,
  display: 1.1,
  titleLarge: 1.2,
  title: 1.3,
  label: 1.2,
};
