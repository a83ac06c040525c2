import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '../api/errors';

/**
 * Shows a refusal beside the form field that has the same name as the API field.
 * Any other failure becomes `formState.errors.root`.
 */
export function setServerError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.field : undefined;
  const name =
    field && field in form.getValues() ? (field as Path<Values>) : 'root';
  form.setError(
    name,
    { message: getErrorMessage(error) },
    { shouldFocus: true },
  );
}
