import type { LocalFile } from './file-storage';

/** The system's camera and pickers. Each resolves with no file if the user cancels. */
export interface FilePicker {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<LocalFile[]>;
  pickFromLibrary(options: { includesVideos: boolean; maxCount: number }): Promise<LocalFile[]>;
  pickDocument(contentTypes?: string[]): Promise<LocalFile[]>;
}
