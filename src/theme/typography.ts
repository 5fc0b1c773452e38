import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Manrope_500Medium, Manrope_600SemiBold, Manrope_700Bold, Manrope_800ExtraBold };

// Each weight is its own family, because Android ignores fontWeight for a font that is loaded at run time.
export const FONTS = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

/** Limits the text of a header, which would otherwise leave no room for the content below it. */
export const HEADER_MAX_FONT_SCALE = 1.3;

/** Limits a title that a member wrote, so that a long German word still fits on one line. */
export const TITLE_MAX_FONT_SCALE = 1.6;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title1: { fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  title2: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  headline: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  sectionTitle: { fontFamily: FONTS.extraBold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
