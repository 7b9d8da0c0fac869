import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { confirmAction } from '@/lib/feedback/dialogs';
import { moveItemToDraft } from '@/lib/outbox/outbox-actions';
import { removeOutboxItem, type OutboxItem } from '@/lib/outbox/outbox-store';

type RefusedItemActionsProps = { item: OutboxItem };

export function RefusedItemActions({ item }: RefusedItemActionsProps) {
  const { t } = useTranslation();

  async function discardItem() {
    const isConfirmed = await confirmAction({
      icon: 'delete-outline',
      title: t('conversation.discard.title'),
      message: t('conversation.discard.message'),
      confirmLabel: t('conversation.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeOutboxItem(item.id);
  }

  return (
    <>
      <Button
        variant="text"
        color="onSurfaceVariant"
        label={t('common.discard.confirm')}
        onPress={discardItem}
      />
      {!item.file && item.content.kind !== 'template' && (
        <Button
          variant="text"
          color="onSurfaceVariant"
          label={t('common.edit')}
          onPress={() => moveItemToDraft(item)}
        />
      )}
    </>
  );
}
