import type { AttachmentResponse } from '@/lib/api/generated';
import type { ExportableFile } from '@/lib/device/file-storage';
import { getServices } from '@/lib/device/services';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { getValidAccessToken } from '@/lib/session/access-token';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

/** Players and other apps derive a file's format from the extension of `filename`. */
export type AttachmentReference = { id: string; filename?: string };
type ExportableAttachment = Pick<AttachmentResponse, 'id' | 'filename' | 'contentType'>;

/** Return the local URI of the API's response at `path`, which is cached under `cacheKey`. */
export function downloadApiFile(
  path: string,
  file: { cacheKey: string; name: string },
): Promise<string> {
  const { apiUrl, fileStorage } = getServices();
  return fileStorage.downloadFile({
    ...file,
    url: apiUrl + path,
    getHeaders: async () => ({ Authorization: `Bearer ${await getValidAccessToken()}` }),
  });
}

/** Return a local URI of the attachment. The id of an outbox item refers to its queued file. */
export function getAttachmentUri({ id, filename = 'file' }: AttachmentReference): Promise<string> {
  if (useOutboxStore.getState().items.some((item) => item.id === id)) {
    return getServices().fileStorage.getRetainedUri(id);
  }
  return downloadApiFile(`/attachments/${id}`, { cacheKey: id, name: filename });
}

async function downloadForExport(attachment: ExportableAttachment): Promise<ExportableFile> {
  const { filename: name, contentType } = attachment;
  return { uri: await getAttachmentUri(attachment), name, contentType };
}

export async function shareAttachment(attachment: ExportableAttachment): Promise<void> {
  await getServices().fileStorage.shareFile(await downloadForExport(attachment));
}

export async function saveAttachment(attachment: ExportableAttachment): Promise<void> {
  const isSaved = await getServices().fileStorage.saveFile(await downloadForExport(attachment));
  if (isSaved) showToast(i18n.t('common.saved'));
}

subscribeToSessionEnd(() => void getServices().fileStorage.deleteDownloads());
