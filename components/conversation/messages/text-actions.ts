import { openURL } from 'expo-linking';

import { copyText } from '@/lib/feedback/clipboard';
import { requestChoice } from '@/lib/feedback/dialogs';
import { showToast } from '@/lib/feedback/toasts';
import { formatPhoneNumber } from '@/lib/format/phone-numbers';
import { i18n } from '@/lib/i18n';
import { navigationRef } from '@/lib/navigation/navigation-ref';

export function openLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('thread.linkFailed'), { type: 'error' }));
}

export async function showPhoneNumberActions(phoneNumber: string): Promise<void> {
  const action = await requestChoice({
    icon: 'phone-outline',
    title: formatPhoneNumber(phoneNumber),
    message: i18n.t('thread.phone.message'),
    choices: [
      { value: 'converse', label: i18n.t('contacts.newConversation.title') },
      { value: 'call', label: i18n.t('calls.callFromBusiness') },
      { value: 'dial', label: i18n.t('thread.phone.dial') },
      { value: 'copy', label: i18n.t('common.copy') },
    ],
  });
  if (action === 'converse') navigationRef.navigate('NewConversation', { query: phoneNumber });
  if (action === 'call') navigationRef.navigate('Keypad', { phoneNumber });
  if (action === 'dial') openLink(`tel:${phoneNumber.replace(/[^+\d]/g, '')}`);
  if (action === 'copy') await copyText(phoneNumber);
}
