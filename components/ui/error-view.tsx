import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';

import { Button } from './button';
import { StateView } from './state-view';

type ErrorViewProps = {
  title: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  icon?: IconName;
};

export function ErrorView({
  onRetry,
  isRetrying,
  icon = 'cloud-alert-outline',
  ...text
}: ErrorViewProps) {
  const { t } = useTranslation();

  return (
    <StateView icon={icon} tone="error" {...text}>
      <Button
        label={t('common.tryAgain')}
        icon="refresh"
        isCompact
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </StateView>
  );
}
