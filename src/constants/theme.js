// Design tokens, in points. LOOK.md gives the reasons.

export const colors = {
  background: '#F6F7F9',
  card: '#FFFFFF',
  control: '#F3F4F6',
  border: '#E5E7EB',
  strongBorder: '#D1D5DB',
  text: '#1F2328',
  secondaryText: '#5F6670',
  inverseText: '#FFFFFF',
  accent: '#E74C3C',
  destructive: '#C81E1E',
  stage: '#4B4B4B',
  darkBackground: '#111315',
  darkControl: '#2A2E33',
  secondaryTextOnDark: '#B8BEC6',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  chartNeutral: '#C2C5CC',
  warm: '#FF7A1A',
  cool: '#1F75FE',
};

/** The glow ramp from gray to full chroma: evenly spaced stops that rise in lightness. */
export const saturationRamp = ['#0B0714', '#4F1268', '#A82E6A', '#F0703C', '#FCF0A8'];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { input: 12, tile: 14, card: 18, dialog: 20, sheet: 24, round: 999 };

/** In milliseconds. */
export const durations = { fade: 140, slide: 220 };

export const MIN_TOUCH_SIZE = 44;
export const DISABLED_OPACITY = 0.45;
export const PRESSED_OPACITY = 0.6;

/** Single-column content stops growing at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

/** A window narrower than this gets tighter layouts. */
export const NARROW_WINDOW_WIDTH = 360;

/** A window at least this wide gets two-pane layouts. */
export const WIDE_WINDOW_WIDTH = 700;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  header: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};
