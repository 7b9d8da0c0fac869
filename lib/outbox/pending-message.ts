import type { AttachmentResponse, MessageResponse } from '@/lib/api/generated';
import { getUploadKind } from '@/lib/files/limits';

import type { OutboxItem } from './outbox-store';

const messagesByItem = new WeakMap<OutboxItem, MessageResponse>();

function buildPendingAttachment({ id, file }: OutboxItem): AttachmentResponse | null {
  if (!file) return null;
  const { name: filename, ...details } = file;
  return {
    ...details,
    id,
    filename,
    kind: getUploadKind(file),
    durationSeconds: null,
    status: 'ready',
  };
}

function buildPendingMessage(item: OutboxItem): MessageResponse {
  return {
    id: item.id,
    conversationId: item.conversationId,
    direction: 'out',
    kind: item.content.kind,
    body: item.content.body ?? '',
    attachment: buildPendingAttachment(item),
    location: null,
    contactCards: null,
    activity: null,
    template: null,
    quote: null,
    call: null,
    broadcastId: null,
    quotedMessage: null,
    mentionedUserIds: item.content.kind === 'note' ? (item.content.mentionedUserIds ?? []) : null,
    reaction: null,
    sources: null,
    translations: null,
    bodyOriginal: null,
    langOriginal: null,
    authorType: 'user',
    authorId: item.authorId,
    providerMessageId: null,
    status: item.errorCode ? 'failed' : 'queued',
    errorCode: null,
    createdAt: item.createdAt,
    providerSentAt: null,
    version: 0,
  };
}

/** Return the message that represents `item` on screen. It is memoised, so its row is too. */
export function getPendingMessage(item: OutboxItem): MessageResponse {
  const message = messagesByItem.get(item) ?? buildPendingMessage(item);
  messagesByItem.set(item, message);
  return message;
}
