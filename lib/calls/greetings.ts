import { deleteGreeting, uploadGreeting } from '@/lib/api/generated';
import { getServices } from '@/lib/device/services';
import { confirmAction } from '@/lib/feedback/dialogs';
import { buildUploadOptions } from '@/lib/files/uploads';
import { i18n } from '@/lib/i18n';

export async function pickAndUploadGreeting(numberId: string): Promise<void> {
  const [file] = await getServices().filePicker.pickDocument(['audio/*']);
  if (!file) return;
  await uploadGreeting({ ...(await buildUploadOptions(file)), path: { number_id: numberId } });
}

export async function confirmGreetingRemoval(numberId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    icon: 'delete-outline',
    title: i18n.t('telephony.greeting.removeTitle'),
    message: i18n.t('telephony.greeting.removeMessage'),
    confirmLabel: i18n.t('common.remove'),
    isDestructive: true,
  });
  if (isConfirmed) await deleteGreeting({ path: { number_id: numberId } });
}
