import { startSyncGeneration } from '@/lib/cache/sync-store';
import { startSession } from '@/lib/session/session-store';
import { FakeInbox } from '@/test/fake-inbox';
import { buildConversation, buildTimestamp } from '@/test/inbox-factories';
import { buildSession } from '@/test/session-factories';

import { selectConversationIds } from './inbox-state';
import { storeConversation, useInboxStore } from './inbox-store';
import { loadNextListPage, refreshList } from './list-loading';

const QUERY = { folder: 'new' };
const getIds = () => selectConversationIds(useInboxStore.getState(), QUERY);
let inbox;

beforeEach(() => {
  startSession(buildSession());
  const conversations = ['a', 'b', 'c'].map((id, index) =>
    buildConversation({ id, lastActivityAt: buildTimestamp(-index) }),
  );
  inbox = new FakeInbox({ conversations, pageSize: 2 });
});

test('a slow response does not overwrite a newer event', async () => {
  const request = refreshList(QUERY);
  storeConversation({ ...inbox.conversations[0], status: 'closed', version: 2 });
  await request;

  expect(getIds()).toEqual(['b']);
});

test('hides an updated conversation that is older than the loaded pages', async () => {
  await refreshList(QUERY);

  storeConversation(inbox.updateConversation('c', { unreadCount: 1 }));

  expect(getIds()).toEqual(['a', 'b']);
});

test('a refresh keeps the older pages', async () => {
  await refreshList(QUERY);
  await loadNextListPage(QUERY);

  await refreshList(QUERY);

  expect(getIds()).toEqual(['a', 'b', 'c']);
});

test('a refresh drops the older pages after events were missed', async () => {
  await refreshList(QUERY);
  await loadNextListPage(QUERY);

  startSyncGeneration();
  await refreshList(QUERY);

  expect(getIds()).toEqual(['a', 'b']);
});

test('a refresh removes a row whose event has not arrived', async () => {
  await refreshList(QUERY);
  inbox.updateConversation('a', { status: 'closed' });

  await refreshList(QUERY);

  expect(getIds()).toEqual(['b', 'c']);
});

test('orders timestamps by their microseconds, with or without a fraction', async () => {
  await refreshList(QUERY);

  storeConversation(buildConversation({ id: 'z', lastActivityAt: '2026-02-01T10:00:00Z' }));
  storeConversation(buildConversation({ id: 'x', lastActivityAt: '2026-02-01T10:00:00.000002Z' }));
  storeConversation(buildConversation({ id: 'y', lastActivityAt: '2026-02-01T10:00:00.000001Z' }));

  expect(getIds()).toEqual(['x', 'y', 'z', 'a', 'b']);
});
