const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  text: '#0F172A',
  secondary: '#475569',
  border: '#E2E8F0',
  outline: '#7C8BA1',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryTint: '#EEF2FF',
  error: '#DC2626',
  onError: '#FFFFFF',
  errorTint: '#FEE2E2',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  page: '#0F172A',
  card: '#1E293B',
  inset: '#1E293B',
  text: '#F1F5F9',
  secondary: '#94A3B8',
  border: '#334155',
  outline: '#64748B',
  primary: '#818CF8',
  onPrimary: '#0F172A',
  primaryTint: '#1F2350',
  error: '#F87171',
  onError: '#0F172A',
  errorTint: '#3F1D26',
  success: '#34D399',
  successTint: '#0B3B33',
  warning: '#FCD34D',
  warningTint: '#382C14',
};

export const PALETTES = { light, dark };

/** The same in light and dark. */
export const BRAND = {
  onGradient: '#FFFFFF',
  glass: 'rgba(255, 255, 255, 0.15)',
  haze: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  paper: '#FFFFFF',
  canvas: '#525659',
  lift: '0 6px 20px rgba(15, 23, 42, 0.25)',
};

export const GRADIENTS = {
  header: ['#4F46E5', '#7C3AED', '#DB2777'],
  accent: ['#4F46E5', '#7C3AED'],
  teal: ['#0E7490', '#0F6182'],
  violet: ['#9239E5', '#1B25A8'],
  amber: ['#B45309', '#785A3C'],
  green: ['#047857', '#0A7538'],
} as const;

export type GradientName = keyof typeof GRADIENTS;

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

/** The margin between the screen's edge and its cards. */
export const GUTTER = 10;
export const TOUCH_TARGET = 44;
/** A wide window centres a column of this width. */
export const COLUMN_WIDTH = 640;

export const TYPE_SCALE = {
  brand: { fontSize: 22, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 20, fontWeight: '700' },
  heading: { fontSize: 16, fontWeight: '700' },
  item: { fontSize: 16, fontWeight: '500' },
  action: { fontSize: 15, fontWeight: '700' },
  name: { fontSize: 14, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, fontWeight: '600' },
  help: { fontSize: 13, lineHeight: 18 },
  detail: { fontSize: 12, lineHeight: 17 },
  tab: { fontSize: 11, fontWeight: '600' },
} as const;
