import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { getJobCount, useJobHistogram } from '../../../api/histogram';
import type { JobFilters, SearchArea } from '../../../api/jobs';
import { limits } from '../../../api/limits';
import { useUpdateProfile } from '../../../api/profile';
import type { JobHistogram } from '../../../api/schema';
import { Button, type ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { WriteButton } from '../../../components/WriteButton';
import { useToast } from '../../../context/ToastContext';
import { formatNumber } from '../../../utils/format';
import { widenRadius } from '../../../utils/widenRadius';
import { countFilters } from './filters';

const MAX_RADIUS_KM = limits.RadiusKm.maximum;

interface EmptyFeedProps {
  area: SearchArea;
  filters: JobFilters;
  onClearFilters(): void;
}

/** Says why the feed has no jobs, and offers the change that would find some. */
export function EmptyFeed(props: EmptyFeedProps) {
  const { area, filters } = props;
  const isFiltered = Boolean(filters.q) || countFilters(filters) > 0;
  return isFiltered ? <NoMatches {...props} /> : <EmptyRadius area={area} />;
}

function EmptyRadius({ area }: Pick<EmptyFeedProps, 'area'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const histogram = useJobHistogram({ lat: area.lat, lng: area.lng }).data;
  const canWiden = area.radius_km < MAX_RADIUS_KM;
  const widerKm = widenRadius(area.radius_km);
  const nearestKm = histogram?.nearest_km ?? 0;
  return (
    <EmptyState
      icon="home"
      satelliteIcon={nearestKm ? 'briefcase' : undefined}
      title={t('jobs:empty.title', { radius: area.radius_km })}
      message={
        canWiden
          ? histogram && describeWiderRadius(t, histogram, widerKm)
          : t('jobs:empty.atMaximum')
      }
    >
      {canWiden && <WidenButton radiusKm={widerKm} />}
      {nearestKm > widerKm && (
        <WidenButton
          variant="text"
          label={t('jobs:empty.widenToNearest')}
          radiusKm={Math.ceil(nearestKm)}
        />
      )}
      <Button
        variant={canWiden ? 'text' : 'primary'}
        label={t('jobs:empty.changeHome')}
        onPress={() => navigation.navigate('EditHome')}
      />
    </EmptyState>
  );
}

function describeWiderRadius(
  t: TFunction,
  histogram: JobHistogram,
  widerKm: number,
): string {
  if (histogram.nearest_km === undefined) {
    return t('jobs:empty.noneInReach', { radius: MAX_RADIUS_KM });
  }
  const count = getJobCount(histogram, widerKm);
  const values = { count, number: formatNumber(count), radius: widerKm };
  const distance = histogram.nearest_km.toFixed(1);
  return [
    t(count > 0 ? 'jobs:empty.widerCount' : 'jobs:empty.widerNone', values),
    t('jobs:empty.nearest', { distance }),
  ].join(' ');
}

function NoMatches({ area, filters, onClearFilters }: EmptyFeedProps) {
  const { t } = useTranslation();
  const { radius_km: radiusKm, ...home } = area;
  const unfilteredHistogram = useJobHistogram(home).data;
  const nearestKm = useJobHistogram({ ...home, ...filters }).data?.nearest_km;
  const count =
    unfilteredHistogram && getJobCount(unfilteredHistogram, radiusKm);
  const hasMatchBeyondRadius = nearestKm !== undefined && nearestKm > radiusKm;
  const sentences = [
    count === 0 && t('jobs:empty.noneUnfiltered', { radius: radiusKm }),
    count &&
      t('jobs:empty.unfilteredCount', {
        count,
        number: formatNumber(count),
        radius: radiusKm,
      }),
    hasMatchBeyondRadius &&
      t('jobs:empty.nearestMatch', { distance: nearestKm.toFixed(1) }),
  ];
  return (
    <EmptyState
      icon={filters.q ? 'magnify' : 'tune-variant'}
      title={
        filters.q
          ? t('jobs:empty.keywordTitle', { keyword: filters.q })
          : t('jobs:empty.filterTitle')
      }
      message={sentences.filter(Boolean).join(' ')}
    >
      <Button
        label={t(
          countFilters(filters) > 0
            ? 'jobs:empty.clearFilters'
            : 'jobs:empty.showAll',
        )}
        onPress={onClearFilters}
      />
      {hasMatchBeyondRadius && (
        <WidenButton variant="text" radiusKm={Math.ceil(nearestKm)} />
      )}
    </EmptyState>
  );
}

function WidenButton({
  radiusKm,
  variant,
  label,
}: Partial<Pick<ButtonProps, 'variant' | 'label'>> & { radiusKm: number }) {
  const { t } = useTranslation();
  const toast = useToast();
  const updateProfile = useUpdateProfile();
  return (
    <WriteButton
      variant={variant}
      label={label ?? t('jobs:empty.widen', { radius: radiusKm })}
      isBusy={updateProfile.isPending}
      onPress={() =>
        updateProfile.mutate(
          { radius_km: radiusKm },
          { onError: toast.showError },
        )
      }
    />
  );
}
