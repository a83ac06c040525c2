import { useCallback, useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';

/** Stores the values of form on the phone while they differ from its defaults, and restores them on mount. */
export function useFormDraft<Values extends FieldValues>(
  storageKey: string,
  form: UseFormReturn<Values>,
) {
  const { accountStorage } = useSession();
  const toast = useToast();
  const { getValues, reset, subscribe } = form;
  const [defaultValues] = useState(() => getValues());
  const [isLoading, setIsLoading] = useState(true);
  const [isRestored, setIsRestored] = useState(false);
  const isFinished = useRef(false);
  const hasWriteFailed = useRef(false);

  // Every keystroke writes, so only the first failure is shown.
  const reportWriteFailure = useCallback(() => {
    if (!hasWriteFailed.current) {
      hasWriteFailed.current = true;
      toast.showStorageError();
    }
  }, [toast]);

  useEffect(() => {
    accountStorage
      .getItem(storageKey)
      .then(json => {
        if (json) {
          reset(
            { ...defaultValues, ...JSON.parse(json) },
            { keepDefaultValues: true },
          );
          setIsRestored(true);
        }
      })
      // An unreadable draft leaves the form at its defaults.
      .catch(() => setIsRestored(false))
      .finally(() => setIsLoading(false));
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values);
        if (isFinished.current || json === JSON.stringify(defaultValues)) {
          accountStorage.removeItem(storageKey).catch(reportWriteFailure);
        } else {
          accountStorage.setItem(storageKey, json).catch(reportWriteFailure);
        }
      },
    });
  }, [
    accountStorage,
    storageKey,
    defaultValues,
    reset,
    subscribe,
    reportWriteFailure,
  ]);

  return {
    isLoading,
    isRestored,
    /** Returns the form to its defaults. */
    discardDraft() {
      reset(defaultValues);
      setIsRestored(false);
    },
    /** Call once the server has the values. */
    finishDraft() {
      isFinished.current = true;
      accountStorage.removeItem(storageKey).catch(reportWriteFailure);
    },
  };
}
