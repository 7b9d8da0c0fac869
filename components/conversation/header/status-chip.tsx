import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import type { ConversationResponse } from '@/lib/api/generated';

import { closeConversation, reopenConversation } from './status-actions';

type StatusChipProps = { conversation: ConversationResponse };

export function StatusChip({ conversation: { id, status } }: StatusChipProps) {
  const { t } = useTranslation();

  return status === 'closed' ? (
    <Chip
      label={t('conversation.reopen')}
      accessibilityLabel={t('conversation.reopenLabel')}
      icon="restore"
      isCompact
      variant="tonal"
      onPress={() => reopenConversation(id)}
    />
  ) : (
    <Chip
      label={t('conversation.close')}
      accessibilityLabel={t('conversation.closeLabel')}
      icon="check"
      isCompact
      iconColor="success"
      onPress={() => closeConversation(id)}
    />
  );
}
