import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useListedJobs } from '../../../api/companyJobs';
import { useFormDraft } from '../../../utils/useFormDraft';
import type { JobValues } from './jobValues';

/**
 * useFormDraft that discards restored values whose job is on the dashboard, which happens after a lost response.
 * The recruiter has seen that job and is starting another, so a retry would overwrite it.
 */
export function useJobDraft(
  storageKey: string,
  form: UseFormReturn<JobValues>,
) {
  const draft = useFormDraft(storageKey, form);
  const listedJobs = useListedJobs();

  const discardIfListed = useEffectEvent(() => {
    const key = form.getValues('idempotencyKey');
    if (key && listedJobs.some(job => job.idempotency_key === key)) {
      draft.discardDraft();
    }
  });
  useEffect(() => {
    if (draft.isRestored) {
      discardIfListed();
    }
  }, [draft.isRestored]);

  return draft;
}
