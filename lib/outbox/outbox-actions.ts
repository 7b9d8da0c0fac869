import { randomUUID } from 'expo-crypto';

import type { LocalFile } from '@/lib/device/file-storage';
import { getServices } from '@/lib/device/services';
import { getSessionUser } from '@/lib/session/session-store';
import { getDraftKey, getDraftText, setDraftText } from '@/lib/threads/draft-store';
import { getTargetLanguage } from '@/lib/translation/outbox-translation';

import {
  removeOutboxItem,
  updateOutboxItem,
  useOutboxStore,
  type OutboxContent,
  type OutboxItem,
} from './outbox-store';
import { flushOutbox } from './sender';

async function storeItem(fields: Omit<OutboxItem, 'authorId' | 'createdAt'>): Promise<void> {
  const authorId = getSessionUser()?.id;
  if (!authorId)
    throw new Error(`No user is signed in to write to conversationId=${fields.conversationId}`);
  const isFreeText = fields.content.kind === 'text' || fields.content.kind === 'media';
  const targetLanguage = isFreeText ? getTargetLanguage(fields.conversationId) : undefined;
  const item = { ...fields, authorId, targetLanguage, createdAt: new Date().toISOString() };
  const storageWrite = useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
  // If the storage is full, the item is still sent from memory.
  await Promise.allSettled([storageWrite]);
}

/** Show `content` in the thread synchronously, write it to storage, and then send it. */
export async function enqueueMessage(
  conversationId: string,
  content: OutboxContent,
): Promise<void> {
  await storeItem({ id: randomUUID(), conversationId, content });
  await flushOutbox();
}

/** Queue `content` with a copy of the file. Resolves once both are stored, before they are sent. */
export async function enqueueFile(
  conversationId: string,
  content: OutboxContent,
  { uri, ...file }: LocalFile,
): Promise<void> {
  const id = randomUUID();
  await getServices().fileStorage.retainFile(id, uri);
  await storeItem({ id, conversationId, content, file });
  void flushOutbox();
}

export function retryOutboxItem(itemId: string): Promise<void> {
  // The server deletes an upload that no message has used, so the file is uploaded again.
  updateOutboxItem(itemId, { errorCode: undefined, attachmentId: undefined });
  return flushOutbox();
}

/** Take a refused item out of the outbox, and append its text to the conversation's draft. */
export function moveItemToDraft({ id, conversationId, content }: OutboxItem): void {
  const draftKey = getDraftKey(conversationId, content.kind === 'note' ? 'note' : 'message');
  const paragraphs = [getDraftText(draftKey), content.body].filter(Boolean);
  setDraftText(draftKey, paragraphs.join('\n'));
  removeOutboxItem(id);
}
