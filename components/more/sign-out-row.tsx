import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { confirmAction } from '@/lib/feedback/dialogs';
import { i18n } from '@/lib/i18n';
import { signOut } from '@/lib/session/session-actions';

export async function confirmSignOut(): Promise<void> {
  const isConfirmed = await confirmAction({
    icon: 'logout',
    title: i18n.t('more.signOut.title'),
    message: i18n.t('more.signOut.message'),
    confirmLabel: i18n.t('auth.signOut'),
    isDestructive: true,
  });
  if (isConfirmed) await signOut();
}

export function SignOutRow() {
  const { t } = useTranslation();

  return (
    <SettingsRow icon="logout" title={t('auth.signOut')} isDestructive onPress={confirmSignOut} />
  );
}
