/** PostScript names, which equal the file names that Android resolves. */
export const fontFamilies = {
  regular: 'ZometeenLatin-Regular',
  medium: 'ZometeenLatin-Medium',
  semiBold: 'ZometeenLatin-SemiBold',
  bold: 'ZometeenLatin-Bold',
};

export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontSize: 44, lineHeight: 56, fontFamily: fontFamilies.bold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold },
  headline: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold },
  section: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.bold },
  rowTitle: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semiBold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.medium },
  tag: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.bold },
  tabLabel: { fontSize: 11, lineHeight: 15, fontFamily: fontFamilies.semiBold },
};

export type TextVariant = keyof typeof typography;

/** The font scale limit in navigation bars, whose height the platform fixes. */
export const MAX_BAR_FONT_SCALE = 1.2;

/** The font scale limit of titles and controls that stay on screen while content scrolls. */
export const MAX_FIXED_FONT_SCALE = 1.5;
