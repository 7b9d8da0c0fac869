import type { AxiosProgressEvent } from 'axios';

import { uploadAttachment, type AttachmentResponse } from '@/lib/api/generated';
import type { ExportableFile } from '@/lib/device/file-storage';
import { getServices } from '@/lib/device/services';
import { getValidAccessToken } from '@/lib/session/access-token';

import { getUploadKind } from './limits';

const UPLOAD_TIMEOUT_MS = 15 * 60_000;

/** Receives a ratio from 0 to 1. */
type ProgressListener = (progress: number) => void;

/** Build the options that make a generated function of an upload route send `file`. */
export async function buildUploadOptions(file: ExportableFile, onProgress?: ProgressListener) {
  // The server refuses an expired token before it reads the body, which can reset the connection.
  await getValidAccessToken();
  const body = { file: await getServices().fileStorage.createFormPart(file), filename: file.name };
  const formData = new FormData();
  formData.append('filename', body.filename);
  formData.append('file', body.file);

  return {
    body,
    // The generated serialiser would convert React Native's file descriptor to JSON.
    bodySerializer: () => formData,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }: AxiosProgressEvent) => onProgress?.(Math.min(progress, 1)),
  };
}

/** Upload `file`. The server deletes it unless a request uses its id within a day. */
export async function uploadFile(
  file: ExportableFile,
  onProgress?: ProgressListener,
): Promise<AttachmentResponse> {
  const options = await buildUploadOptions(file, onProgress);
  const { data } = await uploadAttachment({ ...options, query: { kind: getUploadKind(file) } });
  return data;
}
