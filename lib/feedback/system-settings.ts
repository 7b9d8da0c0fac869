import { openSettings } from 'expo-linking';

import { showErrorToast } from '@/lib/api/error-messages';
import { i18n } from '@/lib/i18n';

import { confirmAction, type DialogContent } from './dialogs';

export function openSystemSettings(): void {
  openSettings().catch(showErrorToast);
}

/** Explain a missing permission with `content`, and call `openPage` if the user agrees. */
export async function offerSystemSettings(
  content: DialogContent,
  openPage = openSystemSettings,
): Promise<void> {
  const isConfirmed = await confirmAction({
    ...content,
    tone: 'warning',
    confirmLabel: i18n.t('common.openSettings'),
    cancelLabel: i18n.t('common.notNow'),
  });
  if (isConfirmed) openPage();
}
