import type {TextStyle} from 'react-native';

/** One family a weight. Adding `fontWeight` makes Android fall back to its own font. */
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  timer: {
    fontFamily: fonts.extraBold,
    fontSize: 56,
    lineHeight: 68,
    fontVariant: ['tabular-nums'],
  },
  total: {fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 40},
  headline: {fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 32},
  title: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  button: {fontFamily: fonts.bold, fontSize: 16, lineHeight: 22},
  row: {fontFamily: fonts.medium, fontSize: 15, lineHeight: 21},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  section: {
    fontFamily: fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 17},
  tab: {fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
