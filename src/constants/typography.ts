import type {TextStyle} from 'react-native';
import {colors} from './colors';

/** Each value is both the font's PostScript name (iOS) and its file name (Android). */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const display: TextStyle = {fontFamily: 'Playfair-ExtraBold', fontVariant: ['lining-nums']};

export const typography = {
  caption: {fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular},
  body: {fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular},
  bodyLarge: {fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular},
  title: {fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold, letterSpacing: -0.36},
  headingSmall: {fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold, letterSpacing: -0.4},
  headingMedium: {
    fontSize: 24,
    lineHeight: 32,
    fontFamily: fontFamilies.bold,
    letterSpacing: -0.48,
  },
  headingLarge: {fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.bold, letterSpacing: -0.56},
  amountLarge: {fontSize: 44, lineHeight: 52, fontFamily: fontFamilies.bold},
  displaySmall: {fontSize: 24, lineHeight: 30, ...display},
  displayMedium: {fontSize: 28, lineHeight: 36, ...display},
  displayLarge: {fontSize: 34, lineHeight: 42, ...display},
  displayExtraLarge: {fontSize: 44, lineHeight: 52, ...display},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The text of an input. It has no lineHeight, which shifts the text of a TextInput on iOS. */
export const inputTextStyle = {
  fontFamily: fontFamilies.regular,
  fontSize: typography.bodyLarge.fontSize,
  color: colors.textPrimary,
  outlineStyle: 'solid',
  outlineWidth: 0,
} satisfies TextStyle;
