export type LocalFile = { uri: string; name: string; contentType: string; byteCount: number };
export type ExportableFile = Omit<LocalFile, 'byteCount'>;

type DownloadRequest = {
  cacheKey: string;
  name: string;
  url: string;
  /** Called only if the file is not cached, so that a cached file opens offline. */
  getHeaders: () => Promise<Record<string, string>>;
};

export interface FileStorage {
  getByteCount(uri: string): Promise<number>;
  /** Return the value that represents `file` in a FormData. */
  createFormPart(file: ExportableFile): Promise<Blob>;

  /** Copy the file at `uri` to storage that survives a restart and is never purged. */
  retainFile(key: string, uri: string): Promise<void>;
  getRetainedUri(key: string): Promise<string>;
  deleteRetainedFile(key: string): Promise<void>;

  /** Return the URI of the cached copy, and download it first if there is none. */
  downloadFile(request: DownloadRequest): Promise<string>;
  deleteDownloads(): Promise<void>;

  /** Copy `file` to a directory that the user selects. Resolves with false if the user cancels. */
  saveFile(file: ExportableFile): Promise<boolean>;
  shareFile(file: ExportableFile): Promise<void>;
}
