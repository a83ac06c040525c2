/** Android selects a weight by font family, so no Poppins style sets fontWeight. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 30 },
  section: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 26 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 23 },
  input: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  metaStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
  metaMedium: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;

export function isBoldVariant(variant: TextVariant): boolean {
  const { fontFamily } = typography[variant];
  return fontFamily === fonts.semiBold || fontFamily === fonts.bold;
}
