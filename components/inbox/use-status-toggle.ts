import { useState } from 'react';

import {
  closeConversation,
  reopenConversation,
} from '@/components/conversation/header/status-actions';
import type { ConversationResponse } from '@/lib/api/generated';

/** The state is an id, because FlashList can recycle the row while the request is pending. */
export function useStatusToggle() {
  const [pendingConversationId, setPendingConversationId] = useState<string>();

  async function toggleStatus({ id, status }: ConversationResponse) {
    setPendingConversationId(id);
    await (status === 'closed' ? reopenConversation(id) : closeConversation(id));
    setPendingConversationId(undefined);
  }

  return { pendingConversationId, toggleStatus };
}
