/** What a colour says about state. Each tone has a text colour and a tint to put behind it. */
export type Tone = 'blue' | 'green' | 'amber' | 'red' | 'neutral';

const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  navy: '#152D5E',
  sun: '#FBBF24',
  toast: '#1C1C1E',
  danger: '#B91C1C',
  scrim: '#030712A6',
};

const lightColors = {
  ...fixedColors,
  page: '#FFFFFF',
  card: '#FFFFFF',
  border: '#E5E7EB',
  /** The edge of a control, which needs a contrast of 3:1. */
  outline: '#8B93A1',
  text: '#111827',
  muted: '#6B7280',
  accent: '#2563EB',
  primary: '#152D5E',
  activeTab: '#152D5E',
  blue: '#2563EB',
  green: '#2E7D32',
  amber: '#B45309',
  red: '#B91C1C',
  neutral: '#374151',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  dark: boolean;
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'hero' | 'floating' | 'button', string>;
}

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  tints: {
    blue: '#EFF6FF',
    green: '#DCFCE7',
    amber: '#FEF3C7',
    red: '#FEE2E2',
    neutral: '#F3F4F6',
  },
  shadows: {
    hero: '0 10px 20px rgba(17, 24, 39, 0.1)',
    floating: '0 4px 12px rgba(17, 24, 39, 0.15)',
    button: '0 6px 12px rgba(21, 45, 94, 0.28)',
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...fixedColors,
    page: '#0B1320',
    card: '#1A2438',
    border: '#2E3B52',
    outline: '#64748B',
    text: '#FFFFFF',
    muted: '#94A3B8',
    accent: '#60A5FA',
    primary: '#2563EB',
    activeTab: '#60A5FA',
    blue: '#93C5FD',
    green: '#34D399',
    amber: '#FBBF24',
    red: '#FCA5A5',
    neutral: '#CBD5E1',
  },
  tints: {
    blue: '#1E3A8A',
    green: '#064E3B',
    amber: '#78350F',
    red: '#7F1D1D',
    neutral: '#2E3B52',
  },
  shadows: {
    hero: '0 10px 20px rgba(0, 0, 0, 0.35)',
    floating: '0 4px 12px rgba(0, 0, 0, 0.45)',
    button: '0 6px 12px rgba(0, 0, 0, 0.4)',
  },
};
