import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type JobTarget, useSaveCompanyJob } from '../../../api/companyJobs';
import type { Company, Job } from '../../../api/schema';
import { generateIdempotencyKey } from '../../../api/useIdempotencyKeys';
import { useDialog } from '../../../components/useDialog';
import { useToast } from '../../../context/ToastContext';
import { setServerError } from '../../../utils/setServerError';
import { useFormDraft } from '../../../utils/useFormDraft';
import { hasSameDetails, toJobInput, toJobValues } from './jobValues';

export interface JobFormProps {
  company: Company;
  mode: 'post' | 'edit' | 'duplicate';
  /** The job that is edited or duplicated. */
  source?: Job;
}

type SaveStatus = 'draft' | 'open';

export function useJobForm({ company, mode, source }: JobFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const form = useForm({ defaultValues: toJobValues(company, source) });
  const draft = useFormDraft(`jobForm:${mode}:${source?.id ?? 'new'}`, form);
  const editedJob = mode === 'edit' ? source : undefined;
  const saveJob = useSaveCompanyJob();
  const earlierJobDialog = useDialog<{ job: Job; status: SaveStatus }>();
  const isPublished = editedJob?.status === 'open';

  const { watch, clearErrors } = form;
  useEffect(() => {
    const subscription = watch((_values, { name }) => {
      // The refusal of a reversed salary range is shown at salary_min, and either amount can correct it.
      if (name) {
        clearErrors(name === 'salary_max' ? [name, 'salary_min'] : name);
      }
    });
    return subscription.unsubscribe;
  }, [watch, clearErrors]);

  function getSuccessMessage(job: Job) {
    if (job.status === 'draft') {
      return t('employer:form.draftSaved');
    }
    if (isPublished) {
      return t('employer:form.changesSaved');
    }
    return company.status === 'verified'
      ? t('employer:form.published')
      : t('employer:form.publishedHidden');
  }

  function assignIdempotencyKey(idempotencyKey = generateIdempotencyKey()) {
    form.setValue('idempotencyKey', idempotencyKey);
    return { idempotencyKey };
  }

  function getTarget(): JobTarget {
    return editedJob
      ? { id: editedJob.id }
      : assignIdempotencyKey(form.getValues('idempotencyKey'));
  }

  // The user may leave during the request. Unlike the callbacks of mutate, this still removes the stored values.
  async function sendJob(status: SaveStatus, target = getTarget()) {
    try {
      const values = form.getValues();
      const body = { ...toJobInput(values), status };
      const { job, isRepeat } = await saveJob.mutateAsync({ target, body });
      if (
        isRepeat &&
        (job.status !== status ||
          !hasSameDetails(values, toJobValues(company, job)))
      ) {
        earlierJobDialog.open({ job, status });
        return;
      }
      draft.finishDraft();
      toast.showSuccess(getSuccessMessage(job));
    } catch (error) {
      setServerError(form, error);
      return;
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  /** A draft needs only a title, but a typed number must be readable. */
  async function saveDraft() {
    const typedSalaries = (['salary_min', 'salary_max'] as const).filter(name =>
      form.getValues(name).trim(),
    );
    clearErrors();
    const isValid = await form.trigger(
      ['title', 'openings', ...typedSalaries],
      {
        shouldFocus: true,
      },
    );
    if (isValid) {
      await sendJob('draft');
    }
  }

  return {
    control: form.control,
    draft,
    isPublished,
    savingStatus: saveJob.isPending ? saveJob.variables.body.status : undefined,
    saveDraft,
    earlierJobDialog,
    // An open job cannot return to draft.
    updateEarlierJob: (job: Job, status: SaveStatus) =>
      sendJob(job.status === 'open' ? 'open' : status, { id: job.id }),
    saveSeparateJob: (status: SaveStatus) =>
      sendJob(status, assignIdempotencyKey()),
    publishJob: form.handleSubmit(() => sendJob('open')),
  };
}
