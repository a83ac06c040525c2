import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '../../../components/LocationPicker';
import type { ProfileFormValues } from './profileForm';

export function HomeField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ProfileFormValues, 'home'>({
    name: 'home',
    rules: { required: t('profile:home.required') },
  });
  return (
    <LocationPicker
      value={field.value ?? undefined}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
