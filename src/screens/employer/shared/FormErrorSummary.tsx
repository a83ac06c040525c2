import { type Control, type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorMessage } from '../../../components/ErrorMessage';

interface FormErrorSummaryProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The label of each field that can be invalid. */
  labels: Partial<Record<keyof Values, string>>;
}

/** Goes beside the submit button of a long form, whose invalid fields may be scrolled out of view. */
export function FormErrorSummary<Values extends FieldValues>({
  control,
  labels,
}: FormErrorSummaryProps<Values>) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const names = Object.keys(labels).filter(name => errors[name]);
  const fields = names.map(name => labels[name]).join(', ');
  if (names.length === 0) {
    return <ErrorMessage message={errors.root?.message} />;
  }
  return (
    <ErrorMessage
      message={
        names.length === 1
          ? `${fields}: ${errors[names[0]]?.message}`
          : t('employer:checkFields', { fields })
      }
    />
  );
}
