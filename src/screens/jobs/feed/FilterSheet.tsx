import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getJobCount, useJobHistogram } from '../../../api/histogram';
import type { JobFilters, SearchArea } from '../../../api/jobs';
import { useUpdateProfile } from '../../../api/profile';
import type { TravelMode } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { RequestError } from '../../../components/ErrorMessage';
import { Field } from '../../../components/Field';
import { JobTypeChips } from '../../../components/JobTypeChips';
import { PresetChips } from '../../../components/PresetChips';
import { RadiusControl } from '../../../components/RadiusControl';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { WriteButton } from '../../../components/WriteButton';
import { formatNumber, formatRupees } from '../../../utils/format';
import { toggleJobType } from './filters';

const MIN_SALARY_PRESETS = [0, 10_000, 15_000, 20_000, 30_000, 50_000];

interface FilterSheetProps {
  isVisible: boolean;
  onClose(): void;
  area: SearchArea;
  travelMode: TravelMode;
  filters: JobFilters;
  onApply(filters: JobFilters): void;
}

/** Edits a draft of the filters and the radius. Applying it saves the radius to the profile. */
export function FilterSheet({
  isVisible,
  onClose,
  area,
  travelMode,
  filters,
  onApply,
}: FilterSheetProps) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const [changes, setChanges] = useState<JobFilters & { radiusKm?: number }>();
  const { radiusKm = area.radius_km, ...draft } = { ...filters, ...changes };
  const histogram = useJobHistogram(
    { lat: area.lat, lng: area.lng, ...draft },
    { isEnabled: isVisible },
  );
  const jobCount =
    histogram.data && !histogram.isPlaceholderData
      ? getJobCount(histogram.data, radiusKm)
      : undefined;
  const isRadiusChanged = radiusKm !== area.radius_km;
  const ApplyButton = isRadiusChanged ? WriteButton : Button;

  function updateDraft(newChanges: typeof changes) {
    setChanges({ ...changes, ...newChanges });
  }

  function discardDraft() {
    setChanges(undefined);
    updateProfile.reset();
  }

  function applyDraft() {
    const showJobs = () => {
      onApply(draft);
      onClose();
    };
    if (isRadiusChanged) {
      updateProfile.mutate({ radius_km: radiusKm }, { onSuccess: showJobs });
    } else {
      showJobs();
    }
  }

  const footer = (
    <>
      <RequestError error={updateProfile.error} />
      <Row style={styles.actions}>
        <Button
          variant="secondary"
          label={t('jobs:filters.reset')}
          onPress={() => setChanges({ type: undefined, min_salary: undefined })}
          style={styles.reset}
        />
        <ApplyButton
          label={
            jobCount === undefined
              ? t('jobs:filters.show')
              : t('jobs:filters.showCount', {
                  count: jobCount,
                  number: formatNumber(jobCount),
                })
          }
          isBusy={updateProfile.isPending}
          onPress={applyDraft}
          style={styles.apply}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      title={t('jobs:filters.title')}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={discardDraft}
      footer={footer}
    >
      <Field label={t('jobs:filters.distance')}>
        <RadiusControl
          value={radiusKm}
          onChange={value => updateDraft({ radiusKm: value })}
          histogram={histogram.data}
          travelMode={travelMode}
        />
      </Field>
      <Field label={t('jobs:filters.jobType')}>
        <JobTypeChips
          role="checkbox"
          selectedTypes={draft.type ?? []}
          onPress={type =>
            updateDraft({ type: toggleJobType(draft.type, type) })
          }
        />
      </Field>
      <Field label={t('jobs:filters.minSalary')}>
        <PresetChips
          presets={MIN_SALARY_PRESETS}
          value={draft.min_salary ?? 0}
          formatValue={amount =>
            amount ? formatRupees(amount) : t('jobs:filters.any')
          }
          onSelect={amount => updateDraft({ min_salary: amount || undefined })}
        />
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start' },
  reset: { flex: 1 },
  apply: { flex: 2 },
});
