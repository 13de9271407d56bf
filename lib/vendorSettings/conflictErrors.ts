import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorCode, translateError } from '@/lib/api/errors';
import { showFormError } from '@/lib/api/formErrors';
import type { ErrorCode } from '@/lib/api/generated';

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
