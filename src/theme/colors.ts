/** A text colour and the fill that it is readable on. */
export interface ColorPair {
  text: string;
  fill: string;
}

export type Tone =
  'neutral' | 'info' | 'success' | 'warning' | 'error' | 'violet';

const lightTones: Record<Tone, ColorPair> = {
  neutral: { text: '#5F6673', fill: '#F3F4F6' },
  info: { text: '#1E40AF', fill: '#EFF6FF' },
  success: { text: '#117A39', fill: '#DCFCE7' },
  warning: { text: '#8A5805', fill: '#FEF3C7' },
  error: { text: '#B91C1C', fill: '#FEE2E2' },
  violet: { text: '#4338CA', fill: '#E0E7FF' },
};

const darkTones: Record<Tone, ColorPair> = {
  neutral: { text: '#B4BAC5', fill: '#374151' },
  info: { text: '#BFDBFE', fill: '#1E3A5F' },
  success: { text: '#4ADE80', fill: '#14532D' },
  warning: { text: '#FDE68A', fill: '#78350F' },
  error: { text: '#FECACA', fill: '#7F1D1D' },
  violet: { text: '#C7D2FE', fill: '#3730A3' },
};

export const lightColors = {
  primary: '#2563EB',
  primaryPressed: '#1E40AF',
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  header: '#2563EB',
  headerOverlay: 'rgba(255, 255, 255, 0.14)',
  headerRing: 'rgba(255, 255, 255, 0.22)',
  link: '#2563EB',
  page: '#F9FAFB',
  card: '#FFFFFF',
  mutedFill: lightTones.neutral.fill,
  tint: lightTones.info.fill,
  onTint: lightTones.info.text,
  segmentTrack: lightTones.info.fill,
  selectedSegment: '#FFFFFF',
  text: '#111827',
  textSecondary: '#5F6673',
  divider: '#E5E7EB',
  fieldBorder: '#868E9C',
  success: lightTones.success.text,
  warning: lightTones.warning.text,
  error: lightTones.error.text,
  star: '#F59E0B',
  workplace: '#15803D',
  mapLand: '#EEF2EA',
  mapCircle: 'rgba(37, 99, 235, 0.08)',
  mapClusterHalo: 'rgba(37, 99, 235, 0.25)',
  scrim: '#000000',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  header: '#1E293B',
  headerOverlay: 'rgba(255, 255, 255, 0.07)',
  link: '#7FB0FA',
  page: '#111827',
  card: '#1F2937',
  mutedFill: darkTones.neutral.fill,
  tint: darkTones.info.fill,
  onTint: darkTones.info.text,
  segmentTrack: '#080D18',
  selectedSegment: darkTones.info.fill,
  text: '#F9FAFB',
  textSecondary: '#B4BAC5',
  divider: '#374151',
  success: darkTones.success.text,
  warning: darkTones.warning.text,
  error: darkTones.error.text,
  mapLand: '#1A2230',
  mapCircle: 'rgba(127, 176, 250, 0.08)',
};

export const tones = { light: lightTones, dark: darkTones };

export const avatarColors: Record<'light' | 'dark', ColorPair[]> = {
  light: [
    { text: '#0F6B4F', fill: '#D7F8EC' },
    { text: '#7C4113', fill: '#FAE8D9' },
    { text: '#4C1D95', fill: '#E7DAFB' },
    { text: '#831843', fill: '#FBDAEA' },
    { text: '#0C4A6E', fill: '#D9EEFB' },
    { text: '#5B5510', fill: '#F7F3CD' },
  ],
  dark: [
    { text: '#A7F3D0', fill: '#24503F' },
    { text: '#FED7AA', fill: '#573D27' },
    { text: '#DDD6FE', fill: '#3F2A5E' },
    { text: '#FBCFE8', fill: '#5A2840' },
    { text: '#BAE6FD', fill: '#24475C' },
    { text: '#FEF08A', fill: '#4F4A20' },
  ],
};
