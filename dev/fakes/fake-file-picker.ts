import type { FilePicker } from '@/lib/device/file-picker';
import type { LocalFile } from '@/lib/device/file-storage';

function describeFile(file: File): LocalFile {
  const { name, type: contentType, size: byteCount } = file;
  return { uri: URL.createObjectURL(file), name, contentType, byteCount };
}

function openFileDialog(accept: string, multiple = false): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], describeFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** Replaces the camera and both pickers with the browser's file dialog. */
export const fakeFilePicker: FilePicker = {
  requestCameraPermission: async () => true,
  takePhoto: () => openFileDialog('image/*'),
  pickFromLibrary: ({ includesVideos, maxCount }) =>
    openFileDialog(includesVideos ? 'image/*,video/*' : 'image/*', maxCount > 1),
  pickDocument: (contentTypes = []) => openFileDialog(contentTypes.join()),
};
