import { listMessages, retryMessage } from '@/lib/api/generated';
import { getPageRange, isInRange, isRangeCurrent } from '@/lib/cache/loaded-range';
import { getSyncGeneration } from '@/lib/cache/sync-store';
import { mergeByVersion } from '@/lib/cache/versions';
import { erasedConversationIds } from '@/lib/privacy/erased-conversations';

import { getMessageSortKey } from './thread-state';
import { getThread, storeMessage, updateThread } from './thread-store';

/** Fetch the latest page. Older pages stay loaded only if they are current and overlap it. */
export async function refreshThread(conversationId: string): Promise<void> {
  // Creating the thread first makes it collect the events that arrive during the request.
  updateThread(conversationId, { openedAt: Date.now() });
  const generation = getSyncGeneration();
  const { data: page } = await listMessages({ path: { conversation_id: conversationId } });
  const thread = getThread(conversationId);
  const isOutdated =
    generation !== getSyncGeneration() || erasedConversationIds.has(conversationId);
  if (!thread || isOutdated) return;

  const { range, messagesById } = thread;
  const oldestMessage = page.items.at(-1);
  const hasOverlap =
    range &&
    oldestMessage &&
    oldestMessage.id in messagesById &&
    isInRange(getMessageSortKey(oldestMessage), range);
  updateThread(conversationId, {
    messagesById: mergeByVersion(messagesById, page.items),
    range: hasOverlap && isRangeCurrent(range) ? range : getPageRange(page, getMessageSortKey),
  });
}

export async function loadOlderMessages(conversationId: string): Promise<void> {
  if (!isRangeCurrent(getThread(conversationId)?.range)) await refreshThread(conversationId);
  const range = getThread(conversationId)?.range;
  if (!range?.nextCursor) return;

  const { data: page } = await listMessages({
    path: { conversation_id: conversationId },
    query: { cursor: range.nextCursor },
  });
  const thread = getThread(conversationId);
  // The page is adjacent only to the range whose cursor requested it.
  if (thread?.range !== range || !isRangeCurrent(range)) return;
  updateThread(conversationId, {
    messagesById: mergeByVersion(thread.messagesById, page.items),
    range: getPageRange(page, getMessageSortKey),
  });
}

/** Start a new delivery attempt for a message that the server stored but could not deliver. */
export async function retryDelivery(messageId: string): Promise<void> {
  const { data } = await retryMessage({ path: { message_id: messageId } });
  storeMessage(data);
}
