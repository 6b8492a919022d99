/** The design tokens. LOOK.md explains how they are used. */

export const colors = {
  background: '#070E19',
  inset: '#050A13',
  tabBar: '#0A1422',
  surface: '#101C2D',
  raisedSurface: '#17273C',
  border: '#213650',
  track: '#2A405B',

  textPrimary: '#F0F4F9',
  textSecondary: '#B6C4D4',
  textMuted: '#8B9DB2',

  accent: '#4ADBC6',
  accentTint: 'rgba(74, 219, 198, 0.14)',
  accentBorder: 'rgba(74, 219, 198, 0.4)',
  accentDim: '#2C7F7A',
  onAccent: '#03211D',
  warning: '#FFC970',
  warningTint: 'rgba(255, 201, 112, 0.14)',
  warningBorder: 'rgba(255, 201, 112, 0.4)',
  error: '#FF8A8A',
  errorTint: 'rgba(255, 138, 138, 0.14)',
  errorBorder: 'rgba(255, 138, 138, 0.4)',

  bulbCord: 'rgba(255, 255, 255, 0.24)',
  bulbSocket: 'rgba(214, 224, 238, 0.72)',

  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
  scrim: 'rgba(2, 5, 10, 0.72)',
};

/** The color sets that a component's `tone` prop selects. `foreground` is a key of `colors`. */
export const tones = {
  accent: { foreground: 'accent', tint: colors.accentTint, border: colors.border },
  warning: { foreground: 'warning', tint: colors.warningTint, border: colors.warningBorder },
  error: { foreground: 'error', tint: colors.errorTint, border: colors.errorBorder },
  neutral: { foreground: 'textSecondary', tint: colors.raisedSurface, border: colors.border },
};

// Android ignores fontWeight on a custom family, so each weight is a family of its own.
export const fontFamilies = {
  title: 'Sora_600SemiBold',
  display: 'Sora_700Bold',
  body: 'Manrope_500Medium',
  strong: 'Manrope_700Bold',
  label: 'Manrope_800ExtraBold',
};

export const textStyles = {
  display: { fontFamily: fontFamilies.display, fontSize: 40, lineHeight: 44 },
  title: { fontFamily: fontFamilies.title, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fontFamilies.title, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: fontFamilies.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.strong, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.strong, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.strong, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fontFamilies.label,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
};

/** Limits of the system text scale. `compact` is for titles and for text in a row of fixed width. */
export const maxFontScales = { regular: 2, compact: 1.3 };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { small: 12, control: 16, card: 24, sheet: 32, full: 999 };

export const sizes = { touchTarget: 44, button: 56, maxContentWidth: 600 };

/** Centers the content on screens wider than a phone. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
};
