import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useJobHistogram } from '../../../api/histogram';
import { limits } from '../../../api/limits';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { RequestError } from '../../../components/ErrorMessage';
import { RadiusMap } from '../../../components/map/RadiusMap';
import { RadiusControl } from '../../../components/RadiusControl';
import { Column } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import type { ProfileFormValues } from './profileForm';
import { TravelModePicker } from './TravelModePicker';

const COMMUTE_STEP_MINUTES = 5;
const COMMUTE_PRESETS = [30, 60, 90];

/** Reads the histogram around the home in the form. Without a home, it has no data. */
export function useHomeHistogram() {
  const home = useWatch<ProfileFormValues, 'home'>({ name: 'home' });
  return useJobHistogram(
    { lat: home?.lat, lng: home?.lng },
    { isEnabled: home !== null },
  );
}

export function TravelFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const home = useWatch({ control, name: 'home' });
  const radius = useController({ control, name: 'radius_km' }).field;
  const mode = useController({ control, name: 'travel_mode' }).field;
  const commute = useController({
    control,
    name: 'current_commute_minutes',
  }).field;
  const histogram = useHomeHistogram();

  function formatMinutes(minutes: number): string {
    return minutes === 0
      ? t('profile:travel.noCommute')
      : t('profile:travel.minutes', { minutes });
  }

  return (
    <Column gap="lg">
      {home && <RadiusMap center={home} radiusKm={radius.value} />}
      <Card>
        <RadiusControl
          value={radius.value}
          onChange={radius.onChange}
          histogram={histogram.data}
          travelMode={mode.value}
        />
        {histogram.error && (
          <Column>
            <RequestError error={histogram.error} />
            <Button
              variant="text"
              label={t('common:action.retry')}
              isBusy={histogram.isFetching}
              onPress={histogram.refetch}
            />
          </Column>
        )}
      </Card>
      <TravelModePicker value={mode.value} onChange={mode.onChange} />
      <Stepper
        label={t('profile:travel.commuteLabel')}
        hint={t('profile:travel.commuteHint')}
        isOptional
        range={limits.CommuteMinutes}
        step={COMMUTE_STEP_MINUTES}
        presets={COMMUTE_PRESETS}
        formatValue={formatMinutes}
        value={commute.value}
        onChange={commute.onChange}
      />
    </Column>
  );
}
