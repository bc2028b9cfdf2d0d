/** Each weight is its own family. Android ignores a loaded font that has a `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  figure: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  bodyMedium: { fontFamily: medium, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 18, letterSpacing: 0 },
  labelStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Large variants scale less than body text, as the system's own titles do. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  figure: 1.6,
};
