export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = {
  small: 8,
  field: 12,
  card: 16,
  button: 20,
  sheet: 24,
  round: 999,
} as const;

export const size = {
  /** The least that anything tappable measures, both ways. */
  target: 48,
  field: 53,
  button: 56,
  swipe: 65,
} as const;
