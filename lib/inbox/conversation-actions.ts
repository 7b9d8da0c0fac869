import {
  addConversationLabel,
  assignConversation,
  followConversation,
  getConversation,
  markConversationRead,
  markConversationUnread,
  removeConversationLabel,
  setConversationStatus,
  unfollowConversation,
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

export async function markAsUnread(conversationId: string): Promise<void> {
  const { data } = await markConversationUnread({ path: { conversation_id: conversationId } });
  storeConversation(data);
}

export async function updateFollowing(conversationId: string, isFollowing: boolean): Promise<void> {
  const path = { conversation_id: conversationId };
  const { data } = await (isFollowing
    ? followConversation({ path })
    : unfollowConversation({ path }));
  storeConversation(data);
}

export async function updateConversationLabel(
  conversationId: string,
  labelId: string,
  isApplied: boolean,
): Promise<void> {
  const path = { conversation_id: conversationId, label_id: labelId };
  const { data } = await (isApplied
    ? addConversationLabel({ path })
    : removeConversationLabel({ path }));
  storeConversation(data);
}
