import { getServices } from '@/lib/device/services';
import { dismissDialog, useDialogStore } from '@/lib/feedback/dialogs';
import { flushPromises } from '@/test/flush-promises';

import { pickMessageFiles } from './picking';

const MEGABYTE = 1024 * 1024;

/** Pick from `source`, dismiss any dialog, and return its message with the accepted files. */
async function pickFiles(source) {
  const pendingFiles = pickMessageFiles(source);
  await flushPromises();
  const message = useDialogStore.getState().request?.message;
  dismissDialog();
  return { message, files: await pendingFiles };
}

function pickDocument(name, byteCount) {
  getServices().filePicker.pickDocument.mockResolvedValue([
    { uri: 'file:///picked', name, contentType: '', byteCount },
  ]);
  return pickFiles('document');
}

test('accepts a document of exactly the limit', async () => {
  expect((await pickDocument('Manual.PDF', 100 * MEGABYTE)).files).toHaveLength(1);
});

test.each([
  ['leak.mp4', 16 * MEGABYTE + 1, 'is 16.1 MB. The limit for this type of file is 16 MB'],
  ['parts.zip', 10, 'PDF, Word, Excel'],
  ['empty.pdf', 0, 'empty'],
])('refuses %s of %d bytes and names the limit', async (name, byteCount, expectedText) => {
  expect(await pickDocument(name, byteCount)).toEqual({
    message: expect.stringContaining(expectedText),
    files: [],
  });
});

test('explains a denied camera permission', async () => {
  getServices().filePicker.requestCameraPermission.mockResolvedValue(false);

  expect((await pickFiles('camera')).message).toContain('Allow the camera');
});
