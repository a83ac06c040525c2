import { useRef } from 'react';

/** Defers an action until a modal has left the screen, since iOS can present nothing else before then. */
export function useAfterHidden(onClose: () => void) {
  const pendingAction = useRef<() => void>(undefined);
  return {
    closeThen(action: () => void) {
      pendingAction.current = action;
      onClose();
    },
    /** Pass to the modal. */
    onHidden() {
      pendingAction.current?.();
      pendingAction.current = undefined;
    },
  };
}
