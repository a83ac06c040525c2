import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { JobTypeChips } from '../../../components/JobTypeChips';
import { FormSection } from '../shared/FormSection';
import type { JobFieldsProps } from './jobValues';

export function RoleSection({ control }: JobFieldsProps) {
  const { t } = useTranslation();
  const jobType = useController({ control, name: 'job_type' }).field;
  return (
    <FormSection icon="briefcase-outline" title={t('employer:form.role')}>
      <FormTextField
        control={control}
        name="title"
        rules={{ required: t('employer:form.titleMissing') }}
        label={t('employer:form.title')}
        placeholder={t('employer:form.titlePlaceholder')}
        autoCapitalize="words"
        maxLength={limits.JobTitle.maxLength}
      />
      <Field label={t('employer:form.jobType')}>
        <JobTypeChips
          role="radio"
          selectedTypes={[jobType.value]}
          onPress={jobType.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="description"
        rules={{ required: t('employer:form.descriptionMissing') }}
        label={t('employer:form.description')}
        placeholder={t('employer:form.descriptionPlaceholder')}
        multiline
        maxLength={limits.JobDescription.maxLength}
      />
    </FormSection>
  );
}
