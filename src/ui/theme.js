export const colors = {
  header: '#14305A',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B9C7DE',
  headerControl: '#30496E',
  brand: '#F4B63F',
  accent: '#0B66CC',
  accentStrong: '#0A4FA0',
  accentSoft: '#E3EEFB',
  accentTrack: '#CDDFF5',
  onAccent: '#FFFFFF',
  background: '#F3F5F8',
  canvas: '#DDE2E9',
  surface: '#FFFFFF',
  surfaceMuted: '#EBEEF3',
  border: '#D9DFE7',
  text: '#14202E',
  textMuted: '#566476',
  textDisabled: '#A9B1BC',
  // Android reads 'transparent' (colour 0) as unset and would draw the text in black.
  transparentText: '#FFFFFF00',
  icon: '#2C3E57',
  success: '#11704F',
  successSoft: '#DFF3EA',
  successOnDark: '#7FE0B5',
  warning: '#8A5200',
  warningSoft: '#FFF1D6',
  danger: '#C2301F',
  dangerSoft: '#FDECEA',
  snap: '#D6007A',
  snapOnDark: '#FF9AD1',
  scrim: 'rgba(20, 32, 46, 0.45)',
};

/** Pairs of `colors` keys, each with a contrast ratio of at least 4.5. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  solid: { foreground: 'onAccent', background: 'accent' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { badge: 6, control: 10, card: 12, sheet: 20, pill: 999 };

export const typography = {
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  bodyMedium: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  toolLabel: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
};

/** Values for the `boxShadow` style. */
export const shadows = {
  raised: '0 1px 3px rgba(20, 32, 46, 0.2)',
  floating: '0 4px 16px rgba(20, 32, 46, 0.18)',
};

export const TOUCH_TARGET_PX = 44;
export const HEADER_HEIGHT_PX = 56;
