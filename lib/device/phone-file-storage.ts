import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStorage } from './file-storage';

// iOS moves these directories when the app is updated, so no absolute URI is ever stored.
const retainedDirectory = new Directory(Paths.document, 'outbox');
export const downloadDirectory = new Directory(Paths.cache, 'attachments');

export const phoneFileStorage: FileStorage = {
  async getByteCount(uri) {
    return new File(uri).size;
  },

  async createFormPart({ uri, name, contentType }) {
    // React Native's FormData takes this descriptor in place of a Blob, and reads the file itself.
    return { uri, name, type: contentType } as unknown as Blob;
  },

  async retainFile(key, uri) {
    retainedDirectory.create({ idempotent: true });
    await new File(uri).copy(new File(retainedDirectory, key));
  },

  async getRetainedUri(key) {
    const file = new File(retainedDirectory, key);
    if (!file.exists) throw new Error(`No file is retained under key=${key}`);
    return file.uri;
  },

  async deleteRetainedFile(key) {
    const file = new File(retainedDirectory, key);
    if (file.exists) file.delete();
  },

  async downloadFile({ cacheKey, name, url, getHeaders }) {
    const file = new File(downloadDirectory, cacheKey, name);
    if (file.exists) return file.uri;
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    // On Android, a failed download leaves a partial file at its destination.
    const partialFile = new File(file.parentDirectory, randomUUID());
    await File.downloadFileAsync(url, partialFile, { headers: await getHeaders() });
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },

  async deleteDownloads() {
    if (downloadDirectory.exists) downloadDirectory.delete();
  },

  async saveFile({ uri, name, contentType }) {
    // The picker rejects when the user cancels it.
    const directory = await Directory.pickDirectoryAsync().catch(() => undefined);
    if (!directory) return false;
    const isNameInUse = directory.list().some((entry) => entry.name === name);
    const copy = directory.createFile(isNameInUse ? `${Date.now()}-${name}` : name, contentType);
    copy.write(await new File(uri).bytes());
    return true;
  },

  shareFile: ({ uri, contentType }) => shareAsync(uri, { mimeType: contentType }),
};
