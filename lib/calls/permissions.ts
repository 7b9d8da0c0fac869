import { queryClient } from '@/lib/api/query-client';
import { getServices } from '@/lib/device/services';
import { offerSystemSettings, openSystemSettings } from '@/lib/feedback/system-settings';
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

  const content = {
    icon: PERMISSION_ICONS[permission],
    title: i18n.t(`calls.permission.${permission}.title`),
    message: i18n.t(`calls.permission.${permission}.message`),
  };
  await offerSystemSettings(content, () =>
    permission === 'phoneAccountDisabled'
      ? systemCallScreen.openPhoneAccountSettings()
      : openSystemSettings(),
  );
  return true;
}

/** Show the system prompts, and return whether calls are possible. A refusal is explained. */
export async function requestCallPermission(): Promise<boolean> {
  const permission = await getServices().systemCallScreen.requestPermission();
  queryClient.setQueryData(callPermissionQuery.queryKey, permission);
  return permission === 'granted' || !(await explainMissingPermission());
}
