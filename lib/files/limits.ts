import type { UploadAttachmentData } from '@/lib/api/generated';
import type { LocalFile } from '@/lib/device/file-storage';
import { i18n } from '@/lib/i18n';

type UploadKind = UploadAttachmentData['query']['kind'];

const MEGABYTE = 1024 * 1024;

/** WhatsApp's limits. The server enforces them too; checking here refuses a file before it queues. */
const LIMITS: Record<UploadKind, { maxMegabytes: number; extensions: string[] }> = {
  image: { maxMegabytes: 5, extensions: ['jpg', 'jpeg', 'png'] },
  video: { maxMegabytes: 16, extensions: ['mp4', '3gp'] },
  audio: { maxMegabytes: 16, extensions: ['aac', 'amr', 'm4a', 'mp3', 'ogg'] },
  document: {
    maxMegabytes: 100,
    extensions: ['pdf', 'txt', 'doc', 'docx', 'xls', 'xlsx', 'ppt', 'pptx'],
  },
};

export function getExtension(filename: string): string {
  return /\.([a-z0-9]+)$/i.exec(filename)?.[1]?.toLowerCase() ?? '';
}

export function getUploadKind({
  name,
  contentType,
}: Pick<LocalFile, 'name' | 'contentType'>): UploadKind {
  const mediaKind = (['image', 'video', 'audio'] as const).find(
    (kind) =>
      contentType.startsWith(`${kind}/`) || LIMITS[kind].extensions.includes(getExtension(name)),
  );
  return mediaKind ?? 'document';
}

/** Return the user's text for the limit that `file` violates, if any. */
export function findLimitViolation(file: LocalFile): string | undefined {
  const kind = getUploadKind(file);
  const { maxMegabytes, extensions } = LIMITS[kind];
  // Cloud storage apps often provide a PDF without an extension.
  const isSupported =
    extensions.includes(getExtension(file.name)) || file.contentType === 'application/pdf';
  if (!isSupported) return i18n.t(`files.formats.${kind}`);
  if (file.byteCount === 0) return i18n.t('errors.empty_file');
  if (file.byteCount > maxMegabytes * MEGABYTE) {
    return i18n.t('files.tooLarge', { size: formatByteCount(file.byteCount), maxMegabytes });
  }
  return undefined;
}

/** "84 kB" or "2.4 MB". */
export function formatByteCount(byteCount: number): string {
  if (byteCount < MEGABYTE) return i18n.t('files.kilobytes', { size: Math.ceil(byteCount / 1024) });
  return i18n.t('files.megabytes', { size: Math.ceil((byteCount / MEGABYTE) * 10) / 10 });
}
