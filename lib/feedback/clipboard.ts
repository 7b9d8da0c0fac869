import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/lib/i18n';

import { showToast } from './toasts';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showToast(i18n.t('common.copied'));
}
