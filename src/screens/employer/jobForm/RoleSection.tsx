import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '../../../api/limits';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/FormTextField';
import { Row } from '../../../components/Stack';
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
        <Row isWrapping role="radiogroup">
          {limits.JobType.enum.map(type => (
            <Row key={type} style={styles.jobType}>
              <Chip
                isStretched
                role="radio"
                label={t(`common:jobType.${type}`)}
                isSelected={type === jobType.value}
                onPress={() => jobType.onChange(type)}
              />
            </Row>
          ))}
        </Row>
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

const styles = StyleSheet.create({
  // Two to a row.
  jobType: { flexGrow: 1, flexBasis: '40%' },
});
