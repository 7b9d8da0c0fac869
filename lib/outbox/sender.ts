import { toApiError } from '@/lib/api/api-error';
import { createMessage, type MessageResponse } from '@/lib/api/generated';
import { getBackoffDelay } from '@/lib/async/backoff';
import { combineStopFunctions } from '@/lib/async/stop-functions';
import { playHaptic } from '@/lib/feedback/haptics';
import { subscribeToEvent } from '@/lib/realtime/events';
import { getSessionUser, subscribeToSessionEnd } from '@/lib/session/session-store';
import { storeMessage } from '@/lib/threads/thread-store';

import {
  removeOutboxItem,
  updateOutboxItem,
  useOutboxStore,
  type OutboxItem,
} from './outbox-store';
import { prepareRequest } from './prepare-request';

/** Client errors that do not depend on the item: an expired session, a timeout, a rate limit. */
const RETRYABLE_STATUSES = new Set<number | undefined>([401, 408, 429]);

const sendingConversationIds = new Set<string>();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryCount = 0;

function getQueuedItems(): OutboxItem[] {
  const userId = getSessionUser()?.id;
  return useOutboxStore
    .getState()
    .items.filter((item) => item.authorId === userId && !item.errorCode);
}

function confirmItem(message: MessageResponse): void {
  storeMessage(message);
  removeOutboxItem(message.id);
}

function cancelRetry(): void {
  clearTimeout(retryTimer);
  retryTimer = undefined;
}

function scheduleRetry(): void {
  if (retryTimer !== undefined || getQueuedItems().length === 0) return;
  retryTimer = setTimeout(flushOutbox, getBackoffDelay(retryCount));
  retryCount += 1;
}

async function sendItem(item: OutboxItem): Promise<'stored' | 'refused' | 'deferred'> {
  try {
    const body = await prepareRequest(item);
    if (item.authorId !== getSessionUser()?.id) return 'deferred';
    const { data } = await createMessage({ path: { conversation_id: item.conversationId }, body });
    confirmItem(data);
    retryCount = 0;
    return 'stored';
  } catch (error) {
    const { code, isTransient, status } = toApiError(error);
    if (isTransient || RETRYABLE_STATUSES.has(status)) return 'deferred';
    updateOutboxItem(item.id, { errorCode: code });
    playHaptic('error');
    return 'refused';
  }
}

async function sendConversationItems(conversationId: string): Promise<void> {
  const item = getQueuedItems().find((entry) => entry.conversationId === conversationId);
  if (!item || sendingConversationIds.has(conversationId)) return;

  sendingConversationIds.add(conversationId);
  const outcome = await sendItem(item);
  sendingConversationIds.delete(conversationId);

  if (outcome === 'deferred') scheduleRetry();
  else await sendConversationItems(conversationId);
}

/** Send the queued items: one at a time within a conversation, and conversations in parallel. */
export async function flushOutbox(): Promise<void> {
  cancelRetry();
  const conversationIds = new Set(getQueuedItems().map((item) => item.conversationId));
  await Promise.all([...conversationIds].map(sendConversationItems));
}

/** Send the stored items now and after every reconnect. Returns the stop function. */
export function startOutboxSending(): () => void {
  void flushOutbox();
  return combineStopFunctions([
    subscribeToEvent('sync.ready', () => void flushOutbox()),
    // The event confirms an item whose response was lost.
    subscribeToEvent('message.new', ({ data }) => confirmItem(data)),
    cancelRetry,
  ]);
}

subscribeToSessionEnd(() => {
  cancelRetry();
  retryCount = 0;
});
