export type { ColorName, ColorPair, Tone } from './colors';
export * from './metrics';
export * from './theme';
export * from './typography';
export * from './useIsSmallScreen';
