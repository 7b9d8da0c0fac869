import { useTranslation } from 'react-i18next';

import { confirmAction, type DialogContent } from '@/lib/feedback/dialogs';

import { IconButton } from './icon-button';

type DeleteButtonProps = { question: DialogContent; isLoading: boolean; onConfirm: () => void };

/** A header action that asks `question` before it calls `onConfirm`. */
export function DeleteButton({ question, isLoading, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation();

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      icon: 'trash-can-outline',
      confirmLabel: t('common.delete'),
      isDestructive: true,
      ...question,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      accessibilityLabel={t('common.delete')}
      isLoading={isLoading}
      onPress={confirmDeletion}
    />
  );
}
