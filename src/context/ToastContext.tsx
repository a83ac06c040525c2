import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { Toast, type ToastProps } from '../components/Toast';
import { i18n } from '../i18n';
import { createRequiredContext } from '../utils/createRequiredContext';

const DURATION_MS = { success: 2500, info: 4000, error: 5000 };

interface Toasts {
  showSuccess(message: string): void;
  showInfo(message: string): void;
  /** Takes a failed request, or a message. */
  showError(error: unknown): void;
  /** Says that a write to the phone's storage failed. */
  showStorageError(): void;
}

const [ToastContext, useToast] = createRequiredContext<Toasts>('ToastContext');

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The timer can fire after a newer toast was set and before the cleanup has run.
    const hideToast = () =>
      setToast(current => (current === toast ? null : current));
    const timer = setTimeout(hideToast, DURATION_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  const toasts = useMemo<Toasts>(
    () => ({
      showSuccess: message => setToast({ kind: 'success', message }),
      showInfo: message => setToast({ kind: 'info', message }),
      showError: error =>
        setToast({
          kind: 'error',
          message: typeof error === 'string' ? error : getErrorMessage(error),
        }),
      showStorageError: () =>
        setToast({ kind: 'error', message: i18n.t('common:error.storage') }),
    }),
    [],
  );

  return (
    <ToastContext value={toasts}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
