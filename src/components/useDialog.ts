import { useState } from 'react';

/** The state of a sheet or dialog about one subject. The subject outlasts close, for the closing animation. */
export function useDialog<Subject>() {
  const [subject, setSubject] = useState<Subject>();
  const [isVisible, setIsVisible] = useState(false);
  return {
    subject,
    open(newSubject: Subject) {
      setSubject(newSubject);
      setIsVisible(true);
    },
    modalProps: { isVisible, onClose: () => setIsVisible(false) },
  };
}

export type DialogProps = ReturnType<typeof useDialog>['modalProps'];
