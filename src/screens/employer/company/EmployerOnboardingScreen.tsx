import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateCompany, useSetCompanyLogo } from '../../../api/company';
import { getErrorMessage } from '../../../api/errors';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScrollContent } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { WriteButton } from '../../../components/WriteButton';
import { useToast } from '../../../context/ToastContext';
import { setServerError } from '../../../utils/setServerError';
import { useFormDraft } from '../../../utils/useFormDraft';
import { CompanyErrorSummary, CompanyFields } from './CompanyFields';
import {
  type CompanyValues,
  toCompanyInput,
  toCompanyValues,
} from './companyValues';
import { LogoField } from './LogoField';

export function EmployerOnboardingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const form = useForm({ defaultValues: toCompanyValues() });
  const { finishDraft } = useFormDraft('companyForm', form);
  const createCompany = useCreateCompany();
  const uploadLogo = useSetCompanyLogo();

  // This screen unmounts once the company exists, which would drop the callbacks of mutate.
  async function submitCompany(values: CompanyValues) {
    try {
      await createCompany.mutateAsync(toCompanyInput(values));
    } catch (error) {
      setServerError(form, error);
      return;
    }
    finishDraft();
    if (values.logo) {
      uploadLogo
        .mutateAsync(values.logo)
        .catch(error =>
          toast.showError(
            t('employer:logo.failed', { reason: getErrorMessage(error) }),
          ),
        );
    }
  }

  return (
    <Screen
      header={
        <TabHeader
          title={t('employer:onboarding.title')}
          action={
            <IconButton
              icon="cog-outline"
              label={t('settings:title')}
              onPress={() => navigation.navigate('Settings')}
            />
          }
        />
      }
      footer={
        <>
          <CompanyErrorSummary control={form.control} />
          <WriteButton
            label={t('employer:onboarding.submit')}
            isBusy={createCompany.isPending}
            onPress={form.handleSubmit(submitCompany)}
          />
        </>
      }
    >
      <ScrollContent>
        <Text color="textSecondary">{t('employer:onboarding.body')}</Text>
        <CompanyFields
          control={form.control}
          logoField={<LogoField control={form.control} />}
        />
      </ScrollContent>
    </Screen>
  );
}
