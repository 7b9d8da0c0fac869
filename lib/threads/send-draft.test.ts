import { getServices } from '@/lib/device/services';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { flushOutbox } from '@/lib/outbox/sender';
import { startSession } from '@/lib/session/session-store';
import { FakeInbox } from '@/test/fake-inbox';
import { fakeServer } from '@/test/fake-server';
import { flushPromises } from '@/test/flush-promises';
import { buildSession } from '@/test/session-factories';

import { addDraftFiles, getDraftFiles } from './draft-files';
import { getDraftKey, getDraftText, setDraftText } from './draft-store';
import { sendDraft } from './send-draft';

const CONVERSATION_ID = 'conversation-anna';
const MESSAGE_ROUTE = 'POST /conversations/:id/messages';
const PHOTO = { uri: 'file:///a.jpg', name: 'a.jpg', contentType: 'image/jpeg', byteCount: 10 };
const AUDIO = { uri: 'file:///a.mp3', name: 'a.mp3', contentType: 'audio/mpeg', byteCount: 10 };
let inbox;

async function sendFiles(files, text, mode = 'message') {
  const draftKey = getDraftKey(CONVERSATION_ID, mode);
  setDraftText(draftKey, text);
  addDraftFiles(draftKey, files);
  await sendDraft(CONVERSATION_ID, mode);
  await flushPromises();
}

beforeEach(() => {
  startSession(buildSession());
  inbox = new FakeInbox();
  fakeServer.setResponse('POST /attachments', { id: 'attachment-1' });
});

test('the text is the caption of the first file only', async () => {
  await sendFiles([PHOTO, { ...PHOTO }], 'The valve');

  expect(inbox.messages).toMatchObject([
    { kind: 'media', body: 'The valve' },
    { kind: 'media', body: '' },
  ]);
});

test('text with an audio file is a separate message', async () => {
  await sendFiles([AUDIO], 'Listen');

  expect(inbox.messages).toMatchObject([
    { kind: 'text', body: 'Listen' },
    { kind: 'media', body: '' },
  ]);
});

test('every file of a note is a note', async () => {
  await sendFiles([PHOTO, AUDIO], 'For the file', 'note');

  expect(inbox.messages.map(({ kind }) => kind)).toEqual(['note', 'note']);
});

test('a repeated message request does not upload the file again', async () => {
  fakeServer.failNextRequest(MESSAGE_ROUTE, { status: 503 });
  await sendFiles([PHOTO], '');

  await flushOutbox();

  expect(inbox.messages).toMatchObject([{ attachmentId: 'attachment-1' }]);
  expect(fakeServer.getRequests('POST /attachments')).toHaveLength(1);
});

test('the retained copy is deleted once the server has the message', async () => {
  await sendFiles([PHOTO], '');

  expect(getServices().fileStorage.deleteRetainedFile).toHaveBeenCalledWith(inbox.messages[0].id);
});

test('a closed window keeps the file and its caption in the outbox', async () => {
  fakeServer.failNextRequest(MESSAGE_ROUTE, { status: 409, code: 'service_window_closed' });

  await sendFiles([PHOTO], 'The valve');

  expect(useOutboxStore.getState().items).toMatchObject([
    { content: { body: 'The valve' }, file: { name: 'a.jpg' }, errorCode: 'service_window_closed' },
  ]);
});

test('a file that cannot be copied stays in the draft with its text', async () => {
  getServices().fileStorage.retainFile.mockRejectedValue(new Error('No space left'));

  await expect(sendFiles([PHOTO], 'The valve')).rejects.toThrow('No space left');

  expect(getDraftText(CONVERSATION_ID)).toBe('The valve');
  expect(getDraftFiles(CONVERSATION_ID)).toEqual([PHOTO]);
});

test('text that is typed while a file is copied stays in the draft', async () => {
  getServices().fileStorage.retainFile.mockImplementation(async () =>
    setDraftText(CONVERSATION_ID, 'The valve See you'),
  );

  await sendFiles([PHOTO], 'The valve');

  expect(getDraftText(CONVERSATION_ID)).toBe('See you');
});
