import { waitFor } from '@testing-library/react-native';

import { useDirectoryStore } from '@/lib/directory/directory-store';
import { useDialogStore } from '@/lib/feedback/dialogs';
import { storeConversation } from '@/lib/inbox/inbox-store';
import { enqueueMessage } from '@/lib/outbox/outbox-actions';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { flushOutbox } from '@/lib/outbox/sender';
import { useSessionStore } from '@/lib/session/session-store';
import { FakeInbox } from '@/test/fake-inbox';
import { fakeServer } from '@/test/fake-server';
import { buildContact, buildConversation } from '@/test/inbox-factories';
import { buildSession } from '@/test/session-factories';

import { startUntranslatedPrompt } from './untranslated-prompt';

const SEND_ROUTE = 'POST /conversations/:id/messages';
const TRANSLATION_FAILURE = { status: 503, code: 'translation_failed' } as const;
const conversation = buildConversation({ contact: buildContact({ language: 'de' }) });

let stopPrompt: () => void;

beforeEach(() => {
  useSessionStore.setState({ session: buildSession() });
  useDirectoryStore.setState({
    capabilities: { translation: true, assistant: true, calls: true, transcription: true },
  });
  new FakeInbox({ conversations: [conversation] });
  storeConversation(conversation);
  fakeServer.setResponse('POST /translate', { text: 'Hallo', detectedLang: 'en' });
  stopPrompt = startUntranslatedPrompt();
});

afterEach(() => stopPrompt());

function sendText(kind: 'text' | 'note' = 'text') {
  return enqueueMessage(conversation.id, { kind, body: 'Hello' });
}

function listSentBodies() {
  return fakeServer.getRequests(SEND_ROUTE).map((request) => request.body);
}

async function pressChoice(label: string) {
  await waitFor(() => expect(useDialogStore.getState().request?.title).toBe('Send untranslated?'));
  const { request } = useDialogStore.getState();
  request?.resolve(request.choices.findIndex((choice) => choice.label === label));
}

test('a reply is sent in the contact’s language with its original', async () => {
  await sendText();

  expect(listSentBodies()).toMatchObject([
    { body: 'Hallo', bodyOriginal: 'Hello', langOriginal: 'en' },
  ]);
});

test('a note is not translated', async () => {
  await sendText('note');

  expect(listSentBodies()).toMatchObject([{ body: 'Hello' }]);
});

test('a repeated send reuses the translation', async () => {
  fakeServer.failNextRequest(SEND_ROUTE, { status: 503 });
  await sendText();

  await flushOutbox();

  expect(fakeServer.getRequests('POST /translate')).toHaveLength(1);
});

test.each([
  ['Send untranslated', 'Hello'],
  ['Try translating again', 'Hallo'],
])('after a failure, “%s” sends %s', async (label, body) => {
  fakeServer.failNextRequest('POST /translate', TRANSLATION_FAILURE);
  await sendText();

  await pressChoice(label);

  await waitFor(() => expect(listSentBodies()).toMatchObject([{ body }]));
});

test('Cancel keeps the text of a reply that was queued offline', async () => {
  fakeServer.setReachable(false);
  await sendText();
  fakeServer.setReachable(true);
  fakeServer.setFailure('POST /translate', TRANSLATION_FAILURE);
  await flushOutbox();

  await pressChoice('Cancel');

  expect(useOutboxStore.getState().items).toMatchObject([{ content: { body: 'Hello' } }]);
});
