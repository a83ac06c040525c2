import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCompany, useUpdateCompany } from '../../../api/company';
import type { Company } from '../../../api/schema';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { Notice } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { WriteButton } from '../../../components/WriteButton';
import { useToast } from '../../../context/ToastContext';
import { setServerError } from '../../../utils/setServerError';
import { getReviewStatus, reviewStatusStyles } from '../shared/companyStatus';
import { FormSectionsSkeleton } from '../shared/FormSectionsSkeleton';
import { CompanyErrorSummary, CompanyFields } from './CompanyFields';
import {
  type CompanyValues,
  needsNewVerification,
  toCompanyInput,
  toCompanyValues,
} from './companyValues';

export function EditCompanyScreen() {
  const { t } = useTranslation();
  const company = useCompany();
  return company.data ? (
    <CompanyEditor company={company.data} />
  ) : (
    <LoadingScreen
      title={t('employer:company.edit')}
      query={company}
      skeleton={<FormSectionsSkeleton />}
    />
  );
}

function CompanyEditor({ company }: { company: Company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const form = useForm({ defaultValues: toCompanyValues(company) });
  const updateCompany = useUpdateCompany();
  const [warning, setWarning] = useState<'hidden' | 'visible' | 'accepted'>(
    'hidden',
  );
  const isReturned = getReviewStatus(company) === 'returned';
  const isSaved = updateCompany.isSuccess;

  // Leaves after the render that has switched DiscardGuard off.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function saveCompany(values: CompanyValues) {
    updateCompany.mutate(toCompanyInput(values), {
      onSuccess: () => toast.showSuccess(t('employer:company.saved')),
      onError: error => setServerError(form, error),
    });
  }

  function submitCompany(values: CompanyValues) {
    if (needsNewVerification(company, values)) {
      setWarning('visible');
    } else {
      saveCompany(values);
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('employer:company.edit')} />}
      footer={
        <>
          <CompanyErrorSummary control={form.control} />
          <WriteButton
            label={t(
              isReturned ? 'employer:company.resubmit' : 'common:action.save',
            )}
            isBusy={updateCompany.isPending}
            onPress={form.handleSubmit(submitCompany)}
          />
        </>
      }
    >
      <ScrollContent>
        {isReturned && (
          <Notice
            {...reviewStatusStyles.returned}
            title={t('employer:status.returned.title')}
            message={company.return_reason ?? ''}
          />
        )}
        <CompanyFields control={form.control} />
      </ScrollContent>
      <ConfirmDialog
        isVisible={warning === 'visible'}
        icon="shield-alert-outline"
        title={t('employer:reverify.title')}
        message={t('employer:reverify.body')}
        confirmLabel={t('employer:reverify.confirm')}
        onConfirm={() => setWarning('accepted')}
        onClose={() => setWarning('hidden')}
        onHidden={() => warning === 'accepted' && saveCompany(form.getValues())}
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !isSaved} />
    </Screen>
  );
}
