/** The design tokens. LOOK.md says what they are for. */

export const colors = {
  page: '#0C0A09',
  recessed: '#141211',
  card: '#1C1917',
  titleBar: '#2A221E',
  border: '#292524',
  edge: '#3F3A36',
  text: '#FAFAF9',
  secondary: '#A8A29E',
  /** For icons and outlines. Neither this nor `faint` has the contrast for text. */
  muted: '#78716C',
  faint: '#57534E',
  orange: '#FB923C',
  green: '#22C55E',
  red: '#EF4444',
  /** Red that can be read on a red tint. */
  redText: '#F87171',
  /** Text on orange or green. */
  ink: '#0C0A09',
  /** Orange at 15% on a recessed control, opaque so that the backdrop does not show through. */
  selected: '#372517',
  night: '#12142B',
  dusk: '#3B1D0E',
  daylight: '#FDE8C4',
  black: '#000000',
} as const;

export type ColorName = keyof typeof colors;

/** Orange is "act or selected", green "on or confirmed", red "wrong or destructive". */
export type Accent = 'orange' | 'green' | 'red';

export const textOn = (accent: Accent): ColorName => (accent === 'red' ? 'redText' : accent);

export const tint = (color: ColorName, opacity: number) =>
  colors[color] +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const glow = (accent: Accent, opacity = 0.3) => ({
  boxShadow: `0 4px 24px ${tint(accent, opacity)}`,
});

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  chip: 8,
  tile: 12,
  control: 14,
  card: 16,
  lead: 20,
  sheet: 24,
  pill: 100,
} as const;

export const TOUCH_TARGET = 44;

/** Keeps a tablet's lines to a readable length. */
export const MAX_PAGE_WIDTH = 560;

export type Weight = 'regular' | 'semibold' | 'heavy';

/** A build embeds these. Android names a font after its file, and iOS by its PostScript name. */
export const nunito = {
  regular: { fontFamily: 'Nunito_400Regular' },
  semibold: { fontFamily: 'Nunito_600SemiBold' },
  heavy: { fontFamily: 'Nunito_800ExtraBold' },
} as const;

export const iconFont = { fontFamily: 'Feather' } as const;

export const nunitoOnIos = {
  regular: { fontFamily: 'Nunito-Regular' },
  semibold: { fontFamily: 'Nunito-SemiBold' },
  heavy: { fontFamily: 'Nunito-ExtraBold' },
} as const;

/** For Korean and Chinese, which Nunito does not cover. */
export const systemFace = {
  regular: { fontWeight: '400' },
  semibold: { fontWeight: '600' },
  heavy: { fontWeight: '800' },
} as const;

/**
 * `maxScale` limits the phone's text size setting, since type that is already large gains nothing.
 */
export const typeScale = {
  giant: { size: 76, line: 86, weight: 'heavy', maxScale: 1 },
  display: { size: 58, line: 66, weight: 'heavy', maxScale: 1.1 },
  numeral: { size: 42, line: 48, weight: 'heavy', maxScale: 1.15 },
  hero: { size: 30, line: 37, weight: 'heavy', maxScale: 1.3 },
  title: { size: 24, line: 32, weight: 'heavy', maxScale: 1.4 },
  heading: { size: 18, line: 24, weight: 'heavy', maxScale: 1.6 },
  body: { size: 16, line: 22, weight: 'regular', maxScale: 2 },
  small: { size: 14, line: 20, weight: 'regular', maxScale: 2 },
  caption: { size: 12, line: 16, weight: 'regular', maxScale: 2 },
  tiny: { size: 11, line: 14, weight: 'regular', maxScale: 1.1 },
} as const;

export type TextSize = keyof typeof typeScale;
