import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';

/** An employer sees distances from the centre of a privacy cell, never from the home. */
export function DistanceBadge({ distanceKm }: { distanceKm: number }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone="info"
      icon="map-marker"
      label={t('hiring:candidate.distance', { distance: distanceKm })}
    />
  );
}
