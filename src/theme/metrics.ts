export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const radius = {
  control: 8,
  card: 12,
  tabBar: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  field: 54,
  tabBar: 64,
} as const;

export const shadows = {
  card: '0 1px 4px rgba(17, 24, 39, 0.06)',
  floating: '0 4px 14px rgba(17, 24, 39, 0.16)',
  marker: '0 2px 5px rgba(17, 24, 39, 0.28)',
  primary: '0 4px 10px rgba(37, 99, 235, 0.28)',
} as const;

export const durationsMs = { short: 150, medium: 250 } as const;
