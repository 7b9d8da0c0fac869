import type { LocalFile } from '@/lib/device/file-storage';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { getUploadKind } from '@/lib/files/limits';
import { enqueueFile, enqueueMessage } from '@/lib/outbox/outbox-actions';
import type { OutboxContent } from '@/lib/outbox/outbox-store';

import { getDraftFiles, removeDraftFile } from './draft-files';
import { getDraftKey, getDraftText, setDraftText, type ComposerMode } from './draft-store';
import { findMentions } from './mentions';

const MAX_LENGTHS = { message: 4096, caption: 1024, note: 10_000 };

/** The text accompanies the first file that accepts it. WhatsApp has no captions on audio. */
function findCaptionedFile(mode: ComposerMode, files: LocalFile[]): LocalFile | undefined {
  return files.find((file) => mode === 'note' || getUploadKind(file) !== 'audio');
}

export function getMaxDraftLength(mode: ComposerMode, files: LocalFile[]): number {
  return MAX_LENGTHS[mode === 'message' && findCaptionedFile(mode, files) ? 'caption' : mode];
}

function buildContent(mode: ComposerMode, body: string, file?: LocalFile): OutboxContent {
  if (mode === 'message') return file ? { kind: 'media', body } : { kind: 'text', body };
  const colleagues = useDirectoryStore.getState().users.filter((user) => user.isActive);
  const userIds = findMentions(body, colleagues).flatMap((mention) => mention.userIds);
  return { kind: 'note', body, mentionedUserIds: [...new Set(userIds)] };
}

/** Remove `sentText` from the draft, and keep what the user typed while a file was copied. */
function removeSentText(draftKey: string, sentText: string): void {
  setDraftText(draftKey, getDraftText(draftKey).replace(sentText, '').trimStart());
}

/** Move the draft to the outbox. If a file cannot be copied, the remainder stays in the draft. */
export async function sendDraft(conversationId: string, mode: ComposerMode): Promise<void> {
  const draftKey = getDraftKey(conversationId, mode);
  const body = getDraftText(draftKey).trim();
  const files = getDraftFiles(draftKey);
  const captionedFile = findCaptionedFile(mode, files);

  if (body && !captionedFile) {
    void enqueueMessage(conversationId, buildContent(mode, body));
    setDraftText(draftKey, '');
  }
  for (const file of files) {
    const isCaptioned = file === captionedFile;
    await enqueueFile(conversationId, buildContent(mode, isCaptioned ? body : '', file), file);
    removeDraftFile(draftKey, file);
    if (isCaptioned) removeSentText(draftKey, body);
  }
}
