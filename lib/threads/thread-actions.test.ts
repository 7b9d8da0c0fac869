import { publishEvent } from '@/lib/realtime/events';
import { startSession } from '@/lib/session/session-store';
import { FakeInbox } from '@/test/fake-inbox';
import { buildMessage, buildTimestamp } from '@/test/inbox-factories';
import { buildSession } from '@/test/session-factories';

import { loadOlderMessages, refreshThread } from './thread-actions';
import { getThreadSnapshot, selectLoadedMessages } from './thread-state';
import { getThread, useThreadStore } from './thread-store';

const CONVERSATION_ID = 'conversation-anna';

const getMessages = () => selectLoadedMessages(getThread(CONVERSATION_ID));
const getBodies = () => getMessages().map((message) => message.body);

function buildMessages(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({ body: String(index), createdAt: buildTimestamp(index), ...overrides }),
  );
}

beforeEach(() => startSession(buildSession()));

test('adds the older page below the latest one', async () => {
  new FakeInbox({ messages: buildMessages(3), pageSize: 2 });
  await refreshThread(CONVERSATION_ID);

  await loadOlderMessages(CONVERSATION_ID);

  expect(getBodies()).toEqual(['2', '1', '0']);
});

test('shows no gap when more than a page arrived during an absence', async () => {
  const messages = buildMessages(5);
  const inbox = new FakeInbox({ messages: messages.slice(0, 2), pageSize: 2 });
  await refreshThread(CONVERSATION_ID);
  inbox.messages = messages;

  await refreshThread(CONVERSATION_ID);

  expect(getBodies()).toEqual(['4', '3']);
});

test('a slow response does not revert a status', async () => {
  const [message] = buildMessages(1, { status: 'sent' });
  new FakeInbox({ messages: [message] });

  const request = refreshThread(CONVERSATION_ID);
  publishEvent({ id: 1, type: 'message.status', data: { ...message, status: 'read', version: 2 } });
  await request;

  expect(getMessages()).toMatchObject([{ status: 'read' }]);
});

test('stores only the latest 50 messages of a thread', async () => {
  new FakeInbox({ messages: buildMessages(60), pageSize: 60 });
  await refreshThread(CONVERSATION_ID);
  const expectedBodies = getBodies().slice(0, 50);

  useThreadStore.setState(getThreadSnapshot);

  expect(getBodies()).toEqual(expectedBodies);
});

test('keeps the stored threads below 2 MB when every message has the maximum length', async () => {
  const conversationIds = ['a', 'b', 'c', 'd', 'e'];
  const messages = conversationIds.flatMap((conversationId) =>
    buildMessages(50, { conversationId, body: '語'.repeat(4096) }),
  );
  new FakeInbox({ messages, pageSize: 50 });
  await Promise.all(conversationIds.map(refreshThread));

  const json = JSON.stringify(getThreadSnapshot(useThreadStore.getState()));

  expect(new TextEncoder().encode(json).length).toBeLessThan(2_000_000);
});
