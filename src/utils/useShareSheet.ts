import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** Returns a function that shares text, or shows unavailableMessage on a device that cannot. */
export function useShareSheet(unavailableMessage: string) {
  const { sharing } = useServices();
  const toast = useToast();
  return async function shareText(text: string) {
    if ((await sharing.shareText(text)) === 'unavailable') {
      toast.showError(unavailableMessage);
    }
  };
}
