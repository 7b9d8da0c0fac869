import { useTranslation } from 'react-i18next';

import { toApiError } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';

import { Banner } from './banner';

type ErrorBannerProps = {
  title: string;
  /** The error of a request. Nothing renders while it is null or undefined. */
  error: unknown;
  /** Offered only for a transient error. */
  onRetry?: () => void;
};

export function ErrorBanner({ title, error, onRetry }: ErrorBannerProps) {
  const { t } = useTranslation();
  if (!error) return null;
  const canRetry = onRetry && toApiError(error).isTransient;

  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={title}
      message={getErrorMessage(error)}
      action={canRetry ? { label: t('common.retry'), onPress: onRetry } : undefined}
    />
  );
}
