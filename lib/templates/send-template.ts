import { scheduleMessage, type TemplateResponse } from '@/lib/api/generated';
import { uploadFile } from '@/lib/files/uploads';
import { enqueueFile, enqueueMessage } from '@/lib/outbox/outbox-actions';

import { getTemplateValues, type TemplateInput } from './template-input';
import { fillTemplate } from './variables';

/** `id` stays the same when the user submits the form again after a failure. */
export type TemplateSubmission = TemplateInput & { id: string; template: TemplateResponse };

/** Queue the template in the outbox, or store it on the server if it is for a later time. */
export async function sendTemplate(
  conversationId: string,
  submission: TemplateSubmission,
): Promise<void> {
  const { id, template, file, scheduledAt } = submission;
  const selection = { templateId: template.id, variables: getTemplateValues(submission.variables) };
  if (scheduledAt) {
    const attachmentId = file && (await uploadFile(file)).id;
    await scheduleMessage({
      path: { conversation_id: conversationId },
      body: { ...selection, id, attachmentId, scheduledAt: scheduledAt.toISOString() },
    });
    return;
  }
  const body = fillTemplate(template, selection.variables);
  const content = { kind: 'template', body, ...selection } as const;
  if (file) await enqueueFile(conversationId, content, file);
  else void enqueueMessage(conversationId, content);
}
