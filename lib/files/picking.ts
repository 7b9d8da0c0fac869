import type { AttachmentKind } from '@/lib/api/generated';
import type { LocalFile } from '@/lib/device/file-storage';
import { getServices } from '@/lib/device/services';
import { requestChoice } from '@/lib/feedback/dialogs';
import { offerSystemSettings } from '@/lib/feedback/system-settings';
import { i18n } from '@/lib/i18n';

import { findLimitViolation, getUploadKind } from './limits';
import { convertPhoto, type PhotoOptions } from './photo-conversion';

export type FileSource = 'camera' | 'library' | 'document';

const MAX_LIBRARY_SELECTION_COUNT = 10;

async function takePhoto(): Promise<LocalFile[]> {
  const { filePicker } = getServices();
  if (await filePicker.requestCameraPermission()) return filePicker.takePhoto();
  await offerSystemSettings({
    icon: 'camera-off-outline',
    title: i18n.t('files.cameraDenied.title'),
    message: i18n.t('files.cameraDenied.message'),
  });
  return [];
}

async function showRefusal(file: LocalFile, reason: string): Promise<void> {
  await requestChoice({
    icon: 'file-alert-outline',
    tone: 'warning',
    title: i18n.t('files.refused', { name: file.name }),
    message: reason,
    choices: [{ value: true, label: i18n.t('common.close') }],
  });
}

/** Convert `file` if it is a photo. If it violates a limit, tell the user and return undefined. */
async function prepareFile(
  file: LocalFile,
  options?: PhotoOptions,
): Promise<LocalFile | undefined> {
  const isPhoto = getUploadKind(file) === 'image';
  const prepared = isPhoto ? await convertPhoto(file, options).catch(() => undefined) : file;
  const violation = prepared ? findLimitViolation(prepared) : i18n.t('files.formats.image');
  if (!violation) return prepared;
  await showRefusal(file, violation);
  return undefined;
}

/** Return one photo that is ready to upload, or undefined if there is none. */
export async function pickPhoto(
  source: Exclude<FileSource, 'document'>,
  options?: PhotoOptions,
): Promise<LocalFile | undefined> {
  const [photo] = await (source === 'camera'
    ? takePhoto()
    : getServices().filePicker.pickFromLibrary({ includesVideos: false, maxCount: 1 }));
  return photo && prepareFile(photo, options);
}

/** Return one file of `kind` that is ready to upload, or undefined if there is none. */
export async function pickFileOfKind(kind: AttachmentKind): Promise<LocalFile | undefined> {
  if (kind === 'image' || kind === 'sticker') return pickPhoto('library');
  const { filePicker } = getServices();
  const [file] = await (kind === 'video'
    ? filePicker.pickFromLibrary({ includesVideos: true, maxCount: 1 })
    : filePicker.pickDocument());
  if (!file) return undefined;
  if (getUploadKind(file) === kind) return prepareFile(file);
  await showRefusal(file, i18n.t(`files.formats.${kind}`));
  return undefined;
}

function openSource(source: FileSource): Promise<LocalFile[]> {
  const { filePicker } = getServices();
  if (source === 'camera') return takePhoto();
  if (source === 'document') return filePicker.pickDocument();
  return filePicker.pickFromLibrary({
    includesVideos: true,
    maxCount: MAX_LIBRARY_SELECTION_COUNT,
  });
}

/** Return the picked files that WhatsApp accepts. */
export async function pickMessageFiles(source: FileSource): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  // One at a time, because a decoded photo can occupy 200 MB.
  for (const pickedFile of await openSource(source)) {
    const file = await prepareFile(pickedFile);
    if (file) files.push(file);
  }
  return files;
}
