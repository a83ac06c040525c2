import { useWindowDimensions } from 'react-native';

const SMALL_SCREEN_MAX_HEIGHT = 700;

/** True on phones such as 360 × 640, where decoration must give way to content. */
export function useIsSmallScreen(): boolean {
  return useWindowDimensions().height <= SMALL_SCREEN_MAX_HEIGHT;
}
