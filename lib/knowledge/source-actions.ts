import { openURL } from 'expo-linking';

import { uploadKnowledgeDocument, type KnowledgeSourceResponse } from '@/lib/api/generated';
import type { LocalFile } from '@/lib/device/file-storage';
import { shareAttachment } from '@/lib/files/downloads';
import { getExtension } from '@/lib/files/limits';
import { buildUploadOptions } from '@/lib/files/uploads';

const MAX_DOCUMENT_BYTE_COUNT = 25 * 1024 * 1024;
const DOCUMENT_EXTENSIONS = ['pdf', 'docx', 'xlsx', 'csv', 'tsv', 'txt', 'md'];

/** The server enforces the same limits. Checking here avoids a long upload that must fail. */
export function isSupportedDocument({ name, contentType, byteCount }: LocalFile): boolean {
  const hasSupportedFormat =
    DOCUMENT_EXTENSIONS.includes(getExtension(name)) || contentType === 'application/pdf';
  return hasSupportedFormat && byteCount <= MAX_DOCUMENT_BYTE_COUNT;
}

export async function uploadDocument(file: LocalFile): Promise<void> {
  await uploadKnowledgeDocument(await buildUploadOptions(file));
}

/** Open a website in the browser, or offer a document to the phone's other apps. */
export async function openSource({
  url,
  attachmentId,
  title,
}: KnowledgeSourceResponse): Promise<void> {
  if (url) await openURL(url);
  if (attachmentId)
    await shareAttachment({ id: attachmentId, filename: title, contentType: '*/*' });
}
