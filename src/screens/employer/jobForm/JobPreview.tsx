import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Company } from '../../../api/schema';
import { Icon } from '../../../components/Icon';
import { JobCard } from '../../../components/JobCard';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { type JobFieldsProps, toJobInput } from './jobValues';

/** The card that a seeker will see, without their match and distance. */
export function JobPreview({
  control,
  company,
}: JobFieldsProps & { company: Company }) {
  const { t } = useTranslation();
  const job = useWatch({ control, compute: toJobInput });
  return (
    <Column gap="sm">
      <Row>
        <Icon name="eye-outline" size={20} color="textSecondary" />
        <Text role="heading" variant="label" color="textSecondary">
          {t('employer:form.preview')}
        </Text>
      </Row>
      <JobCard
        job={{
          ...job,
          location_label: job.location_label || t('pickers:location.unnamed'),
          title: job.title.trim() || t('employer:form.title'),
          company: { ...company, is_verified: company.status === 'verified' },
        }}
      />
    </Column>
  );
}
