import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { showToast } from '@/lib/toast';

import { getErrorCode, getFieldFailures, translateError, translateFieldFailure } from './errors';
import type { ErrorCode } from './generated';

/**
 * Shows each rule that the server reported beside its field, and any other failure as a toast.
 * Input rules are declared on the server only, so form fields are named as in the request body, below `fieldPrefix`.
 */
export function showFormError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  fieldPrefix = '',
): void {
  const failures = getFieldFailures(error)
    .map((failure) => ({ ...failure, field: failure.field.replace(fieldPrefix, '') }))
    .filter(({ field }) => get(form.getValues(), field) !== undefined);
  failures.forEach((failure, index) => {
    form.setError(failure.field as Path<Values>, { message: translateFieldFailure(failure) }, { shouldFocus: !index });
  });
  if (failures.length === 0) showToast(translateError(error), 'danger');
}

/** `showFormError`, except that the error `code`, which reports a duplicate value, is shown at `field`. */
export function showConflictAtField<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  code: ErrorCode,
  field: Path<Values>,
): void {
  if (getErrorCode(error) === code) form.setError(field, { message: translateError(error) }, { shouldFocus: true });
  else showFormError(form, error);
}
