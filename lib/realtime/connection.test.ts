import NetInfo from '@react-native-community/netinfo';
import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { queryClient } from '@/lib/api/query-client';
import { startSyncGeneration } from '@/lib/cache/sync-store';
import { startMemberSubscriptions } from '@/lib/session/member-scope';
import { endSession, startSession } from '@/lib/session/session-store';
import { fakeServer } from '@/test/fake-server';
import { FakeWebSocket } from '@/test/fake-web-socket';
import { buildMessage } from '@/test/inbox-factories';
import { buildSession, buildUser } from '@/test/session-factories';

import { startConnection } from './connection';
import { useConnectionStore } from './connection-store';
import { invalidateOnEvents } from './query-invalidation';

let stopSubscriptions;

function acceptConnection() {
  const socket = FakeWebSocket.getLatest();
  socket.emitOpen();
  socket.emitFrame({ type: 'sync.ready', lastEventId: 7 });
  return socket;
}

async function observeQuery() {
  const queryFn = jest.fn(async () => null);
  new QueryObserver(queryClient, { queryKey: ['example'], queryFn }).subscribe(jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  return queryFn.mockClear();
}

beforeEach(() => {
  startSession(buildSession());
  startSyncGeneration();
  stopSubscriptions = startMemberSubscriptions([startConnection]);
});

afterEach(() => {
  stopSubscriptions();
});

test('resumes from the last event after a disconnect', async () => {
  const socket = acceptConnection();
  socket.emitFrame({ id: 8, type: 'message.new', data: buildMessage() });

  socket.emitClose();
  await jest.advanceTimersByTimeAsync(1000);

  expect(acceptConnection().sentFrames).toEqual([
    { accessToken: expect.any(String), lastEventId: 8 },
  ]);
});

test('reconnects with a refreshed token after close code 4401', async () => {
  const session = buildSession();
  fakeServer.setResponse('POST /auth/refresh', session);

  acceptConnection().emitClose(4401);
  await jest.advanceTimersByTimeAsync(1000);

  expect(acceptConnection().sentFrames).toMatchObject([{ accessToken: session.accessToken }]);
});

test('stays disconnected after close code 4403 if the user has left the organisation', async () => {
  fakeServer.setResponse('GET /me', buildUser({ orgId: null }));

  acceptConnection().emitClose(4403);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('reconnects after 60 seconds without a frame', async () => {
  acceptConnection();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('a heartbeat keeps the socket open', async () => {
  const socket = acceptConnection();

  await jest.advanceTimersByTimeAsync(50_000);
  socket.emitFrame({ type: 'sync.heartbeat' });
  await jest.advanceTimersByTimeAsync(50_000);

  expect(socket.isClosed).toBe(false);
});

test('reconnects on return to the foreground', () => {
  AppState.addEventListener.mock.lastCall[1]('active');

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('reconnects without a delay when the network returns', () => {
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;

  emitNetworkState({ type: 'none', isConnected: false });
  emitNetworkState({ type: 'wifi', isConnected: true });

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test.each([
  [2000, 'connecting'],
  [3000, 'offline'],
])('after %d ms without a connection the status is %s', async (elapsedMs, expectedStatus) => {
  FakeWebSocket.getLatest().emitClose();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(useConnectionStore.getState().status).toBe(expectedStatus);
});

test('closes the socket on sign-out', () => {
  const socket = acceptConnection();

  endSession('signedOut');

  expect(socket.isClosed).toBe(true);
});

test('refetches queries after the first connection', async () => {
  const queryFn = await observeQuery();

  acceptConnection();
  await jest.advanceTimersByTimeAsync(0);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches queries after sync.reset', async () => {
  const socket = acceptConnection();
  const queryFn = await observeQuery();

  socket.emitFrame({ type: 'sync.reset' });
  await jest.advanceTimersByTimeAsync(0);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches a query once for a burst of events', async () => {
  const socket = acceptConnection();
  const queryFn = await observeQuery();
  const unsubscribe = invalidateOnEvents(['message.new'], ['example']);

  [8, 9, 10].forEach((id) => socket.emitFrame({ id, type: 'message.new', data: buildMessage() }));
  await jest.advanceTimersByTimeAsync(1000);
  unsubscribe();

  expect(queryFn).toHaveBeenCalledTimes(1);
});
