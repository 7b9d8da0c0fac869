import { randomUUID } from 'expo-crypto';

import { getSessionUser } from '@/lib/session/session-store';
import { getDraftText, setDraftText } from '@/lib/threads/draft-store';

import {
  removeOutboxItem,
  updateOutboxItem,
  useOutboxStore,
  type OutboxContent,
  type OutboxItem,
} from './outbox-store';
import { flushOutbox } from './sender';

/** Show `content` in the thread synchronously, write it to storage, and then send it. */
export async function enqueueMessage(
  conversationId: string,
  content: OutboxContent,
): Promise<void> {
  const authorId = getSessionUser()?.id;
  if (!authorId)
    throw new Error(`No user is signed in to write to conversationId=${conversationId}`);
  const createdAt = new Date().toISOString();
  const item = { id: randomUUID(), conversationId, authorId, createdAt, content };
  const storageWrite = useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
  // If the storage is full, the item is still sent from memory.
  await Promise.allSettled([storageWrite]);
  await flushOutbox();
}

export function retryOutboxItem(itemId: string): Promise<void> {
  updateOutboxItem(itemId, { errorCode: undefined });
  return flushOutbox();
}

/** Take a refused item out of the outbox, and append its text to the conversation's draft. */
export function moveItemToDraft({ id, conversationId, content }: OutboxItem): void {
  const paragraphs = [getDraftText(conversationId), content.body].filter(Boolean);
  setDraftText(conversationId, paragraphs.join('\n'));
  removeOutboxItem(id);
}
