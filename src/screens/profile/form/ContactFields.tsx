import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits';
import { FormTextField } from '../../../components/FormTextField';
import type { ProfileFormValues } from './profileForm';

export function NameField() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  return (
    <FormTextField
      control={control}
      name="name"
      rules={{
        validate: name => name.trim() !== '' || t('profile:name.required'),
      }}
      label={t('profile:name.label')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={limits.Name.maxLength}
    />
  );
}

export function EmailField() {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  return (
    <FormTextField
      control={control}
      name="email"
      label={t('profile:email.label')}
      hint={t('profile:email.hint')}
      isOptional
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={limits.Email.maxLength}
    />
  );
}
