import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { Field } from '../../../components/Field';
import { JobTypeChips } from '../../../components/JobTypeChips';
import { MoneyField } from '../../../components/MoneyField';
import { SkillPicker } from '../../../components/SkillPicker';
import { Stepper } from '../../../components/Stepper';
import { toggleItem } from '../../../utils/toggleItem';
import type { ProfileFormValues } from './profileForm';

const EXPERIENCE_PRESETS = [2, 5, 10];
const SALARY_PRESETS = [12_000, 18_000, 25_000];

export function SkillsField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, 'skills'>({
    name: 'skills',
    rules: { required: t('profile:skills.required') },
  });
  return (
    <SkillPicker
      ref={field.ref}
      label={t('profile:skills.label')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function ExperienceField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<
    ProfileFormValues,
    'experience_years'
  >({ name: 'experience_years' });
  return (
    <Stepper
      label={t('profile:experience.label')}
      range={limits.ExperienceYears}
      presets={EXPERIENCE_PRESETS}
      formatValue={count => t('common:years', { count })}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function SalaryField() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  return (
    <MoneyField
      control={control}
      name="expected_salary"
      label={t('profile:salary.label')}
      presets={SALARY_PRESETS}
    />
  );
}

export function JobTypesField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, 'job_types'>({
    name: 'job_types',
  });

  return (
    <Field
      label={t('profile:jobTypes.label')}
      hint={t('profile:jobTypes.hint')}
      error={fieldState.error?.message}
    >
      <JobTypeChips
        role="checkbox"
        selectedTypes={field.value}
        onPress={jobType => field.onChange(toggleItem(field.value, jobType))}
      />
    </Field>
  );
}
