import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { toApiError, type ApiErrorCode } from '@/lib/api/api-error';
import { getErrorMessage, showErrorToast } from '@/lib/api/error-messages';

/** Create an onError callback that shows an error beside its field, or as a toast if it has none. */
export function createFieldErrorHandler<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fieldNamesByCode: Partial<Record<ApiErrorCode, FieldPath<Values>>>,
): (error: Error) => void {
  return function handleError(error) {
    const fieldName = fieldNamesByCode[toApiError(error).code];
    if (fieldName) setError(fieldName, { message: getErrorMessage(error) }, { shouldFocus: true });
    else showErrorToast(error);
  };
}
