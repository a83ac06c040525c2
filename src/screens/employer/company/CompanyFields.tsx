import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { FormTextField } from '../../../components/FormTextField';
import { LocationPicker } from '../../../components/LocationPicker';
import { FormErrorSummary } from '../shared/FormErrorSummary';
import { FormSection } from '../shared/FormSection';
import type { CompanyValues } from './companyValues';

interface CompanyFieldsProps {
  control: Control<CompanyValues>;
  logoField?: ReactNode;
}

export function CompanyFields({ control, logoField }: CompanyFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormSection icon="domain" title={t('employer:company.section')}>
        <FormTextField
          control={control}
          name="name"
          rules={{ required: t('employer:company.nameMissing') }}
          label={t('employer:company.name')}
          placeholder={t('employer:company.namePlaceholder')}
          autoCapitalize="words"
          maxLength={limits.Name.maxLength}
        />
        <FormTextField
          control={control}
          name="gstin"
          label={t('employer:company.gstin')}
          hint={t('employer:company.gstinHint')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={limits.ShortInput.maxLength}
        />
        <FormTextField
          control={control}
          name="recruiter_name"
          rules={{ required: t('employer:company.recruiterMissing') }}
          label={t('employer:company.recruiter')}
          hint={t('employer:company.recruiterHint')}
          autoCapitalize="words"
          autoComplete="name"
          maxLength={limits.Name.maxLength}
        />
        {logoField}
      </FormSection>
      <FormSection
        icon="map-marker-outline"
        title={t('employer:company.officeSection')}
      >
        <OfficeField control={control} />
      </FormSection>
    </>
  );
}

function OfficeField({ control }: Pick<CompanyFieldsProps, 'control'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'office',
    rules: { required: t('employer:company.officeMissing') },
  });
  return (
    <LocationPicker
      kind="workplace"
      label={t('employer:company.office')}
      value={field.value ?? undefined}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function CompanyErrorSummary({
  control,
}: Pick<CompanyFieldsProps, 'control'>) {
  const { t } = useTranslation();
  return (
    <FormErrorSummary
      control={control}
      labels={{
        name: t('employer:company.name'),
        gstin: t('employer:company.gstin'),
        recruiter_name: t('employer:company.recruiter'),
        office: t('employer:company.office'),
      }}
    />
  );
}
