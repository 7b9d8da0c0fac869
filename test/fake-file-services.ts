import type { Services } from '@/lib/device/services';

/** Mocks of the file and audio services. The pickers resolve with no file until a test sets one. */
export function createFakeFileServices(): Pick<
  Services,
  'audioOutput' | 'filePicker' | 'fileStorage'
> {
  return {
    audioOutput: {
      openTrack: jest.fn((_uri, listener) => ({
        play: jest.fn(() => listener.onPlayingChange(true)),
        pause: jest.fn(() => listener.onPlayingChange(false)),
        seekTo: jest.fn(),
        release: jest.fn(),
      })),
    },
    filePicker: {
      requestCameraPermission: jest.fn(async () => true),
      takePhoto: jest.fn(async () => []),
      pickFromLibrary: jest.fn(async () => []),
      pickDocument: jest.fn(async () => []),
    },
    fileStorage: {
      getByteCount: jest.fn(async () => 1000),
      createFormPart: jest.fn(async () => new Blob(['content'])),
      retainFile: jest.fn(async () => undefined),
      getRetainedUri: jest.fn(async (key) => `file:///outbox/${key}`),
      deleteRetainedFile: jest.fn(async () => undefined),
      downloadFile: jest.fn(async ({ cacheKey }) => `file:///attachments/${cacheKey}`),
      deleteDownloads: jest.fn(async () => undefined),
      saveFile: jest.fn(async () => true),
      shareFile: jest.fn(async () => undefined),
    },
  };
}
