import type { MessageRequest, OutboxItem } from './outbox-store';

/**
 * Build the request for `item`. This runs before every attempt, in the conversation's order, so a
 * step that must not repeat saves its result with updateOutboxItem. A transient ApiError keeps the
 * item queued, and any other error marks it as refused.
 */
export async function prepareRequest(item: OutboxItem): Promise<MessageRequest> {
  return { ...item.content, id: item.id };
}
