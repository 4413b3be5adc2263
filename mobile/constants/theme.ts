/** Colors that are the same in both themes: illustrations, charts and printed documents. */
export const palette = {
  ink: '#12211A',
  forestDeep: '#1F3328',
  forest: '#2A4638',
  green: '#3F7A58',
  sage: '#88B89A',
  mist: '#B9D3C2',
  mint: '#DCEBDD',
  teal: '#225D65',
  sky: '#7CC3CC',
  blush: '#F6E3D7',
  peach: '#E7B79E',
  clay: '#C96F4A',
  rust: '#9A4A2C',
  ochre: '#D39932',
  gold: '#F6C531',
  sand: '#E9E0CF',
  cream: '#FAF8F3',
  white: '#FFFFFF',
} as const;

export const skinTones = {
  fair: { base: '#F3D5BE', shade: '#DDB79C', lips: '#C0695A' },
  light: { base: '#E2B48F', shade: '#C99973', lips: '#A85444' },
  medium: { base: '#C68E63', shade: '#AB764F', lips: '#96473A' },
  tan: { base: '#9A6440', shade: '#815133', lips: '#6F3229' },
  deep: { base: '#74482D', shade: '#5C3721', lips: '#4A211B' },
} as const;

export const hairColors = {
  black: '#1E1511',
  brown: '#33231B',
  auburn: '#7A3B22',
} as const;

export const lightColors = {
  background: '#FAF8F3',
  surface: '#FFFFFF',
  surfaceElevated: '#F0EDE6',
  surfaceSelected: '#FFFFFF',
  text: '#12211A',
  textMuted: '#3D6050',
  textSubtle: '#4F705F',
  border: 'rgba(18, 33, 26, 0.1)',
  switchTrack: '#C4C2BC',
  scrim: 'rgba(18, 33, 26, 0.4)',
  primary: '#3F7A58',
  onPrimary: '#FFFFFF',
  primaryText: '#346849',
  primaryTint: 'rgba(63, 122, 88, 0.12)',
  accent: '#F6C531',
  onAccent: '#12211A',
  danger: '#B3352A',
  dangerTint: 'rgba(179, 53, 42, 0.09)',
  warning: '#85560A',
  warningTint: 'rgba(211, 153, 50, 0.18)',
  info: '#225D65',
  infoTint: 'rgba(34, 93, 101, 0.13)',
  tertiary: '#9A4A2C',
  tertiaryTint: 'rgba(201, 111, 74, 0.16)',
};

export type ThemeColors = typeof lightColors;
export type ColorToken = keyof ThemeColors;

export const darkColors: ThemeColors = {
  background: '#121413',
  surface: '#191B1A',
  surfaceElevated: '#212423',
  surfaceSelected: '#3C4A42',
  text: '#ECEEED',
  textMuted: '#A9AEAB',
  textSubtle: '#8E9390',
  border: 'rgba(255, 255, 255, 0.08)',
  switchTrack: '#4A4D4B',
  scrim: 'rgba(0, 0, 0, 0.64)',
  primary: '#4CAF6E',
  onPrimary: '#0C0D0D',
  primaryText: '#8CC4A0',
  primaryTint: 'rgba(140, 196, 160, 0.14)',
  accent: '#F6C531',
  onAccent: '#12211A',
  danger: '#F08080',
  dangerTint: 'rgba(240, 128, 128, 0.14)',
  warning: '#E9BE6A',
  warningTint: 'rgba(211, 153, 50, 0.18)',
  info: '#7CC3CC',
  infoTint: 'rgba(124, 195, 204, 0.14)',
  tertiary: '#EBA487',
  tertiaryTint: 'rgba(201, 111, 74, 0.16)',
};

/** Tokens inside an `InverseSurface`, in both themes. */
export const inverseColors: ThemeColors = {
  ...darkColors,
  background: palette.forestDeep,
  surface: palette.forest,
  surfaceElevated: 'rgba(255, 255, 255, 0.08)',
  text: palette.cream,
  textMuted: palette.mist,
  textSubtle: palette.mist,
  border: 'rgba(255, 255, 255, 0.14)',
  primary: palette.gold,
  onPrimary: palette.ink,
  primaryText: palette.cream,
  primaryTint: 'rgba(255, 255, 255, 0.14)',
};

/** Returns the name that `token` has in classes and CSS variables: `textMuted` is `text-muted`. */
export function toCssName(token: string): string {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}
