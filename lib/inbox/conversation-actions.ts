import {
  assignConversation,
  getConversation,
  markConversationRead,
  setConversationStatus,
  type ConversationStatusRequest,
} from '@/lib/api/generated';

import { addRecentConversation, storeConversation } from './inbox-store';

export async function loadConversation(conversationId: string): Promise<void> {
  addRecentConversation(conversationId);
  const { data } = await getConversation({ path: { conversation_id: conversationId } });
  storeConversation(data);
}

export async function updateAssignee(
  conversationId: string,
  assigneeId: string | null,
): Promise<void> {
  const path = { conversation_id: conversationId };
  const { data } = await assignConversation({ path, body: { assigneeId } });
  storeConversation(data);
}

export async function updateStatus(
  conversationId: string,
  status: ConversationStatusRequest['status'],
): Promise<void> {
  const path = { conversation_id: conversationId };
  const { data } = await setConversationStatus({ path, body: { status } });
  storeConversation(data);
}

export async function clearUnreadCount(conversationId: string): Promise<void> {
  const { data } = await markConversationRead({ path: { conversation_id: conversationId } });
  storeConversation(data);
}
