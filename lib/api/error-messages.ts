import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';

import { toApiError } from './api-error';

/** Return the user's text for `error`. A code from a newer server gets the generic text. */
export function getErrorMessage(error: unknown): string {
  return i18n.t([`errors.${toApiError(error).code}`, 'errors.unexpected_error']);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { type: 'error' });
}
