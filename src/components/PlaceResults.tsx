import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../api/errors';
import { usePlaceSearch } from '../api/places';
import type { Place } from '../api/schema';
import type { Position } from '../utils/geo';
import { getRegion } from '../utils/placeLabel';
import { useDebouncedValue } from '../utils/useDebouncedValue';
import { Button } from './Button';
import { Card } from './Card';
import { ListRow, ListSection } from './ListRow';
import { Notice } from './Notice';
import { SkeletonBlock } from './Skeleton';

interface PlaceResultsProps {
  searchText: string;
  bias?: Position;
  onSelect(place: Place): void;
}

/** The results of an address search, in each of its states. */
export function PlaceResults({
  searchText,
  bias,
  onSelect,
}: PlaceResultsProps) {
  const { t } = useTranslation();
  const search = usePlaceSearch(useDebouncedValue(searchText), bias);

  if (search.isPaused) {
    return (
      <Notice
        icon="cloud-off-outline"
        tone="warning"
        message={t('common:error.offlineBody')}
      />
    );
  }
  if (search.error && !search.isFetching) {
    return (
      <Notice
        icon="alert-outline"
        tone="error"
        message={getErrorMessage(search.error)}
      >
        <Button
          variant="secondary"
          label={t('common:action.retry')}
          onPress={search.refetch}
        />
      </Notice>
    );
  }
  if (!search.data) {
    return (
      <Card accessible role="progressbar" aria-label={t('common:loading')}>
        <SkeletonBlock width="55%" height={20} />
        <SkeletonBlock width="80%" height={20} />
      </Card>
    );
  }
  if (search.data.items.length === 0) {
    return (
      <Notice
        icon="map-search-outline"
        message={t('pickers:location.noResults')}
      />
    );
  }
  return (
    <ListSection>
      {search.data.items.map(place => (
        <ListRow
          key={`${place.label} ${place.lat} ${place.lng}`}
          icon={
            place.is_city_fallback
              ? 'city-variant-outline'
              : 'map-marker-outline'
          }
          title={
            place.is_city_fallback
              ? t('pickers:location.cityTitle', { city: place.name })
              : place.name
          }
          hint={
            place.is_city_fallback
              ? t('pickers:location.cityHint')
              : getRegion(place.label)
          }
          onPress={() => onSelect(place)}
        />
      ))}
    </ListSection>
  );
}
