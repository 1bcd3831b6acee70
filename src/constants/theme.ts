export const colors = {
  /** Text on `brand` is `ink`; white on it has too little contrast. */
  brand: '#FF8A3C',
  primary: '#BF4C00',
  /** `primary`, darkened to keep a contrast of 4.5 on the tints. */
  primaryOnTint: '#A33F00',
  ink: '#2B1D16',
  secondary: '#786053',
  white: '#FFFFFF',
  tint: '#FFF3E0',
  tintStrong: '#FFE0CC',
  panel: '#FAFAFA',
  neutral: '#F5F1EE',
  hairline: '#EDEDED',
  inputBorder: '#AD8E7F',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  info: '#1565C0',
  infoTint: '#E3F2FD',
  pending: '#9C6406',
  scrim: 'rgba(43, 29, 22, 0.6)',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** A text color and its background. A tone always comes with a word. */
export const tones = {
  brand: { text: 'primaryOnTint', background: 'tint' },
  neutral: { text: 'secondary', background: 'neutral' },
  success: { text: 'success', background: 'successTint' },
  danger: { text: 'danger', background: 'dangerTint' },
  info: { text: 'info', background: 'infoTint' },
  pending: { text: 'pending', background: 'tint' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const gradients = {
  /** Stands where a photo has not been chosen. */
  cover: ['#F6C39B', '#C9694A', '#6B2F22'],
  /** Fades a photo into the scrim behind its caption. */
  scrim: ['rgba(43, 29, 22, 0)', colors.scrim],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 14, lg: 20, xl: 24, round: 999 } as const;

export const typography = {
  caption: { fontSize: 12, lineHeight: 17 },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '500' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  figure: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
} as const;

export const shadows = {
  card: '0 2px 8px rgba(43, 29, 22, 0.05)',
  floating: '0 6px 18px rgba(43, 29, 22, 0.18)',
} as const;

export const sizes = {
  touchTarget: 44,
  control: 50,
  icon: 22,
  /** Wider screens show a centered column. */
  maxContentWidth: 640,
  /** Bottom padding that lets a list scroll clear of a `FloatingButton`. */
  floatingButtonClearance: 96,
} as const;
