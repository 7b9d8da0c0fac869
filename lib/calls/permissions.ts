import { openSettings } from 'expo-linking';

import { queryClient } from '@/lib/api/query-client';
import { getServices } from '@/lib/device/services';
import { confirmAction } from '@/lib/feedback/dialogs';
import { i18n } from '@/lib/i18n';

export const PERMISSION_ICONS = {
  microphoneDenied: 'microphone-off',
  phoneDenied: 'phone-off-outline',
  phoneAccountDisabled: 'phone-off-outline',
} as const;

export const callPermissionQuery = {
  queryKey: ['call-permission'],
  queryFn: () => getServices().systemCallScreen.getPermission(),
};

/** If calls lack a permission, explain it with a link to the settings and return true. */
export async function explainMissingPermission(): Promise<boolean> {
  const { systemCallScreen } = getServices();
  const permission = await systemCallScreen.getPermission();
  if (permission === 'granted') return false;

  const shouldOpenSettings = await confirmAction({
    icon: PERMISSION_ICONS[permission],
    tone: 'warning',
    title: i18n.t(`calls.permission.${permission}.title`),
    message: i18n.t(`calls.permission.${permission}.message`),
    confirmLabel: i18n.t('common.openSettings'),
    cancelLabel: i18n.t('common.notNow'),
  });
  if (!shouldOpenSettings) return true;
  if (permission === 'phoneAccountDisabled') systemCallScreen.openPhoneAccountSettings();
  else await openSettings();
  return true;
}

/** Show the system prompts, and return whether calls are possible. A refusal is explained. */
export async function requestCallPermission(): Promise<boolean> {
  const permission = await getServices().systemCallScreen.requestPermission();
  queryClient.setQueryData(callPermissionQuery.queryKey, permission);
  return permission === 'granted' || !(await explainMissingPermission());
}
