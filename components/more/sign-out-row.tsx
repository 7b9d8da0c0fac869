import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/ui/settings-row';
import { confirmAction } from '@/lib/feedback/dialogs';
import { signOut } from '@/lib/session/session-actions';

export function SignOutRow() {
  const { t } = useTranslation();

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      icon: 'logout',
      title: t('more.signOut.title'),
      message: t('more.signOut.message'),
      confirmLabel: t('auth.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <SettingsRow icon="logout" title={t('auth.signOut')} isDestructive onPress={confirmSignOut} />
  );
}
