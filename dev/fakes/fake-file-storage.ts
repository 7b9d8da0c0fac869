import type { ExportableFile, FileStorage } from '@/lib/device/file-storage';

// Their keys are URLs, which without a leading slash would depend on the current screen's path.
const RETAINED_CACHE = 'crewline-outbox';
const DOWNLOAD_CACHE = 'crewline-attachments';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function getCachedUri(cache: Cache, key: string): Promise<string> {
  const response = await cache.match(`/${key}`);
  if (!response) throw new Error(`No file is stored under key=${key}`);
  return URL.createObjectURL(await response.blob());
}

function startBrowserDownload({ uri, name }: ExportableFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** Keeps files in the browser's Cache Storage. Saving and sharing both download the file. */
export const fakeFileStorage: FileStorage = {
  getByteCount: async (uri) => (await readBlob(uri)).size,
  createFormPart: ({ uri }) => readBlob(uri),

  async retainFile(key, uri) {
    const cache = await caches.open(RETAINED_CACHE);
    await cache.put(`/${key}`, new Response(await readBlob(uri)));
  },
  getRetainedUri: async (key) => getCachedUri(await caches.open(RETAINED_CACHE), key),
  async deleteRetainedFile(key) {
    await (await caches.open(RETAINED_CACHE)).delete(`/${key}`);
  },

  async downloadFile({ cacheKey, url, getHeaders }) {
    const cache = await caches.open(DOWNLOAD_CACHE);
    if (!(await cache.match(`/${cacheKey}`))) {
      const response = await fetch(url, { headers: await getHeaders() });
      if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}`);
      await cache.put(`/${cacheKey}`, new Response(await response.blob()));
    }
    return getCachedUri(cache, cacheKey);
  },
  async deleteDownloads() {
    await caches.delete(DOWNLOAD_CACHE);
  },

  async saveFile(file) {
    startBrowserDownload(file);
    return true;
  },
  shareFile: async (file) => startBrowserDownload(file),
};
