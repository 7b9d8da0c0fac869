import type { MessageResponse } from '@/lib/api/generated';

import type { OutboxItem } from './outbox-store';

const messagesByItem = new WeakMap<OutboxItem, MessageResponse>();

function buildPendingMessage(item: OutboxItem): MessageResponse {
  return {
    id: item.id,
    conversationId: item.conversationId,
    direction: 'out',
    kind: item.content.kind,
    body: item.content.body ?? '',
    attachment: null,
    location: null,
    contactCards: null,
    activity: null,
    template: null,
    quote: null,
    broadcastId: null,
    quotedMessage: null,
    mentionedUserIds: null,
    reaction: null,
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
