import { getServices } from '@/lib/device/services';
import { loadConversation } from '@/lib/inbox/conversation-actions';
import { storeConversation, useInboxStore } from '@/lib/inbox/inbox-store';
import { refreshList } from '@/lib/inbox/list-loading';
import { enqueueMessage } from '@/lib/outbox/outbox-actions';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { publishEvent } from '@/lib/realtime/events';
import { startSession } from '@/lib/session/session-store';
import { addDraftFiles, getDraftFiles } from '@/lib/threads/draft-files';
import { getDraftKey, getDraftText, setDraftText } from '@/lib/threads/draft-store';
import { refreshThread } from '@/lib/threads/thread-actions';
import { getThread, updateThread } from '@/lib/threads/thread-store';
import { FakeInbox } from '@/test/fake-inbox';
import { buildConversation, buildMessage } from '@/test/inbox-factories';
import { buildSession } from '@/test/session-factories';

import { startContactErasure } from './contact-erasure';

const CONVERSATION_ID = 'erased-conversation';
const DRAFT_KEY = getDraftKey(CONVERSATION_ID, 'note');

let stopErasure;

const listCachedIds = () => Object.keys(useInboxStore.getState().conversationsById);

function publishErasure() {
  publishEvent({
    id: 1,
    type: 'contact.erased',
    data: { contactId: 'contact', conversationIds: [CONVERSATION_ID] },
  });
}

beforeEach(() => {
  startSession(buildSession());
  stopErasure = startContactErasure();
});

afterEach(() => stopErasure());

test('removes only the conversations of the erased contact', () => {
  storeConversation(buildConversation({ id: CONVERSATION_ID }));
  storeConversation(buildConversation({ id: 'other-conversation' }));

  publishErasure();

  expect(listCachedIds()).toEqual(['other-conversation']);
});

test('removes the cached thread', () => {
  updateThread(CONVERSATION_ID, {});

  publishErasure();

  expect(getThread(CONVERSATION_ID)).toBeUndefined();
});

test('removes the text of a draft', () => {
  setDraftText(DRAFT_KEY, 'Call her back');

  publishErasure();

  expect(getDraftText(DRAFT_KEY)).toBe('');
});

test('removes the files of a draft', () => {
  addDraftFiles(DRAFT_KEY, [{ uri: 'file:///a.jpg' }]);

  publishErasure();

  expect(getDraftFiles(DRAFT_KEY)).toEqual([]);
});

test('removes unsent messages', async () => {
  await enqueueMessage(CONVERSATION_ID, { kind: 'text', body: 'Hello' });

  publishErasure();

  expect(useOutboxStore.getState().items).toEqual([]);
});

test('dismisses the displayed notifications', () => {
  const dismissNotifications = jest.spyOn(getServices().pushGateway, 'dismissNotifications');

  publishErasure();

  expect(dismissNotifications).toHaveBeenCalledWith(CONVERSATION_ID);
});

test.each([
  ['list', () => refreshList({ folder: 'new' })],
  ['conversation', () => loadConversation(CONVERSATION_ID)],
])('a %s response that was in flight restores no conversation', async (_name, sendRequest) => {
  new FakeInbox({ conversations: [buildConversation({ id: CONVERSATION_ID })] });
  const request = sendRequest();

  publishErasure();
  await request;

  expect(listCachedIds()).toEqual([]);
});

test('a thread response that was in flight restores no message', async () => {
  new FakeInbox({ messages: [buildMessage({ conversationId: CONVERSATION_ID })] });
  const request = refreshThread(CONVERSATION_ID);

  publishErasure();
  updateThread(CONVERSATION_ID, {});
  await request;

  expect(getThread(CONVERSATION_ID).messagesById).toEqual({});
});

test('deletes the downloads after events were missed', () => {
  publishEvent({ type: 'sync.reset' });

  expect(getServices().fileStorage.deleteDownloads).toHaveBeenCalled();
});
