import { translateOutboxItem } from '@/lib/translation/outbox-translation';

import { uploadOutboxFile } from './outbox-files';
import type { MessageRequest, OutboxItem } from './outbox-store';

/**
 * Build the request for `item`. This runs before every attempt, in the conversation's order, so a
 * step that must not repeat saves its result with updateOutboxItem. A transient ApiError keeps the
 * item queued, and any other error marks it as refused.
 */
export async function prepareRequest(item: OutboxItem): Promise<MessageRequest> {
  const { id, content, file } = item;
  if (content.kind === 'template') {
    const { kind, templateId, variables } = content;
    return {
      id,
      kind,
      templateId,
      variables,
      attachmentId: file && (await uploadOutboxFile(item)),
    };
  }
  const translatedFields = await translateOutboxItem(item);
  if (content.kind === 'media' || (content.kind === 'note' && file)) {
    return { ...content, ...translatedFields, id, attachmentId: await uploadOutboxFile(item) };
  }
  return { ...content, ...translatedFields, id };
}
