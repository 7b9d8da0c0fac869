import { showErrorToast } from '@/lib/api/error-messages';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';
import { updateStatus } from '@/lib/inbox/conversation-actions';

export function reopenConversation(conversationId: string): Promise<void> {
  return updateStatus(conversationId, 'open').catch(showErrorToast);
}

/** Close the conversation, and offer Undo in a toast. */
export function closeConversation(conversationId: string): Promise<void> {
  const onUndo = () => reopenConversation(conversationId);
  return updateStatus(conversationId, 'closed')
    .then(() => showToast(i18n.t('conversation.closed'), { onUndo }))
    .catch(showErrorToast);
}
