import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/Field';
import { DiscoverableSwitch } from '../profile/DiscoverableSwitch';
import { HomeField } from '../profile/form/HomeField';
import type { ProfileFormValues } from '../profile/form/profileForm';

export function HomeStep() {
  const { t } = useTranslation();
  const { field } = useController<ProfileFormValues, 'discoverable'>({
    name: 'discoverable',
  });
  return (
    <>
      <HomeField />
      <Field label={t('onboarding:home.discoverableQuestion')}>
        <DiscoverableSwitch value={field.value} onChange={field.onChange} />
      </Field>
    </>
  );
}
