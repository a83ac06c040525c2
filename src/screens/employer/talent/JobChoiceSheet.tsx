import { useTranslation } from 'react-i18next';

import type { Job } from '../../../api/schema';
import { RadioRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import type { DialogProps } from '../../../components/useDialog';
import { getLocalityAndCity } from '../../../utils/placeLabel';

interface JobChoiceSheetProps extends DialogProps {
  jobs: Job[];
  /** Null searches by skills alone. */
  value: string | null;
  onChange(jobId: string | null): void;
}

export function JobChoiceSheet({
  jobs,
  value,
  onChange,
  ...modalProps
}: JobChoiceSheetProps) {
  const { t } = useTranslation();

  function selectJob(jobId: string | null) {
    onChange(jobId);
    modalProps.onClose();
  }

  return (
    <Sheet {...modalProps} title={t('hiring:talent.chooseJob')}>
      <Column role="radiogroup">
        {jobs.map(job => (
          <RadioRow
            key={job.id}
            icon="briefcase-outline"
            title={job.title}
            hint={getLocalityAndCity(job.location_label)}
            isSelected={job.id === value}
            onPress={() => selectJob(job.id)}
          />
        ))}
        <RadioRow
          icon="magnify"
          title={t('hiring:talent.noJob')}
          hint={t('hiring:talent.noJobHint')}
          isSelected={value === null}
          onPress={() => selectJob(null)}
        />
      </Column>
    </Sheet>
  );
}
