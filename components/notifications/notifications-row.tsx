import { useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { Tag } from '@/components/ui/tag';
import { showErrorToast } from '@/lib/api/error-messages';
import { pushPermissionQuery, requestPushPermission } from '@/lib/push/registration';

export function NotificationsRow() {
  const { t } = useTranslation();
  const { data: permission } = useQuery(pushPermissionQuery);
  const isOff = permission === 'denied' || permission === 'undetermined';
  const changePermission = permission === 'undetermined' ? requestPushPermission : openSettings;

  return (
    <SettingsRow
      icon={isOff ? 'bell-off-outline' : 'bell-outline'}
      tone={isOff ? 'warning' : 'neutral'}
      title={t('notifications.title')}
      subtitle={isOff ? t('notifications.offHint') : undefined}
      value={permission === 'granted' ? t('common.on') : undefined}
      trailing={isOff && <Tag label={t('common.off')} tone="warning" />}
      onPress={() => changePermission().catch(showErrorToast)}
    />
  );
}
