import type { Profile } from '../../api/schema';
import type { Position } from '../../utils/geo';

export function getHome(profile?: Profile): Position | undefined {
  return profile?.home_lat === undefined || profile.home_lng === undefined
    ? undefined
    : { lat: profile.home_lat, lng: profile.home_lng };
}
