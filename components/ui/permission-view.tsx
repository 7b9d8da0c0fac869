import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';

import { Button } from './button';
import { StateView } from './state-view';

type PermissionViewProps = {
  icon: IconName;
  title: string;
  /** Explains why the permission is needed. */
  message: string;
  /** Adds a "Not now" button. */
  onDismiss?: () => void;
};

export function PermissionView({ onDismiss, ...content }: PermissionViewProps) {
  const { t } = useTranslation();

  return (
    <StateView tone="warning" {...content}>
      <Button
        label={t('common.openSettings')}
        icon="cog-outline"
        isCompact
        onPress={openSettings}
      />
      {onDismiss && <Button variant="text" label={t('common.notNow')} onPress={onDismiss} />}
    </StateView>
  );
}
