import type { TFunction } from 'i18next';

import type { TravelMode } from '../api/schema';
import type { IconName } from './Icon';

export const travelModeIcons: Record<TravelMode, IconName> = {
  walk: 'walk',
  cycle: 'bike',
  two_wheeler: 'moped',
  auto: 'rickshaw',
  bus: 'bus',
};

/** Returns the name of mode: "Bike". */
export function getTravelModeLabel(t: TFunction, mode: TravelMode): string {
  return t(`pickers:travelMode.${mode}.label`);
}

/** Returns mode as it reads inside a sentence: "by bike", "on foot". */
export function getTravelModePhrase(t: TFunction, mode: TravelMode): string {
  return t(`pickers:travelMode.${mode}.phrase`);
}

/** The estimate for a job at 0.0 km is 0, which would read "about 0 min". */
export function getDisplayMinutes({ minutes }: { minutes: number }): number {
  return Math.max(1, minutes);
}
