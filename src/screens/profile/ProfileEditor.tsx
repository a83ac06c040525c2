import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfile, useUpdateProfile } from '../../api/profile';
import type { Profile, ProfilePatch } from '../../api/schema';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorMessage } from '../../components/ErrorMessage';
import { LoadingScreen } from '../../components/LoadingScreen';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { WriteButton } from '../../components/WriteButton';
import { useToast } from '../../context/ToastContext';
import { setServerError } from '../../utils/setServerError';
import { toFormError, toFormValues, toProfileInput } from './form/profileForm';

interface ProfileEditorProps {
  title: string;
  /** The API fields that children edit. Only these are sent. */
  fieldNames: (keyof ProfilePatch)[];
  children: ReactNode;
}

/** A screen that edits and saves one part of the profile. */
export function ProfileEditor(props: ProfileEditorProps) {
  const profile = useProfile();
  return profile.data ? (
    <ProfileForm {...props} profile={profile.data} />
  ) : (
    <LoadingScreen title={props.title} query={profile} />
  );
}

function ProfileForm({
  title,
  fieldNames,
  profile,
  children,
}: ProfileEditorProps & { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const form = useForm({ defaultValues: toFormValues(profile) });
  const { errors, isDirty } = form.formState;
  const update = useUpdateProfile();

  const save = form.handleSubmit(values => {
    const input = toProfileInput(values);
    update.mutate(
      Object.fromEntries(fieldNames.map(name => [name, input[name]])),
      {
        onSuccess: () => toast.showSuccess(t('profile:saved')),
        onError: error => setServerError(form, toFormError(error)),
      },
    );
  });

  // Leaving waits for the render that turns DiscardGuard off.
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [update.isSuccess, navigation]);

  return (
    <FormProvider {...form}>
      <Screen
        header={<ScreenHeader title={title} />}
        footer={
          <>
            <ErrorMessage message={errors.root?.message} />
            <WriteButton
              label={t('common:action.save')}
              isBusy={update.isPending}
              onPress={save}
            />
          </>
        }
      >
        <ScrollContent isForm>{children}</ScrollContent>
        <DiscardGuard hasUnsavedChanges={isDirty && !update.isSuccess} />
      </Screen>
    </FormProvider>
  );
}
