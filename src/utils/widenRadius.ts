import { limits } from '../api/limits';

const STEP_KM = 5;

/** Returns the radius to offer when a search within radiusKm finds nothing. At the maximum it equals radiusKm. */
export function widenRadius(radiusKm: number): number {
  return Math.min(radiusKm + STEP_KM, limits.RadiusKm.maximum);
}
