import AsyncStorage from '@react-native-async-storage/async-storage';

import { publishEvent } from '@/lib/realtime/events';
import { endSession, startSession } from '@/lib/session/session-store';
import { FakeInbox } from '@/test/fake-inbox';
import { fakeServer } from '@/test/fake-server';
import { buildReply } from '@/test/inbox-factories';
import { buildSession, buildUser } from '@/test/session-factories';

import { enqueueMessage } from './outbox-actions';
import { useOutboxStore } from './outbox-store';
import { flushOutbox, startOutboxSending } from './sender';

const ROUTE = 'POST /conversations/:id/messages';
let inbox;

const sendText = (body, conversationId = 'conversation-anna') =>
  enqueueMessage(conversationId, { kind: 'text', body });
const getServerBodies = () => inbox.messages.map((message) => message.body);
const getItems = () => useOutboxStore.getState().items;

async function sendOffline(...bodies) {
  fakeServer.setReachable(false);
  for (const body of bodies) await sendText(body);
  fakeServer.setReachable(true);
}

beforeEach(() => {
  startSession(buildSession());
  inbox = new FakeInbox();
});

test('sends offline messages once and in order after a restart', async () => {
  await sendOffline('One', 'Two', 'Three');
  const storedJson = await AsyncStorage.getItem('crewline.outbox');
  await useOutboxStore.setState({ items: [] });
  await AsyncStorage.setItem('crewline.outbox', storedJson);

  await useOutboxStore.persist.rehydrate();
  await Promise.all([flushOutbox(), flushOutbox()]);

  expect(fakeServer.getRequests(ROUTE).map(({ body }) => body.body)).toEqual([
    'One',
    'Two',
    'Three',
  ]);
});

test('retries a transient failure with the same id', async () => {
  fakeServer.failNextRequest(ROUTE, { status: 503 });

  await sendText('One');
  await jest.advanceTimersByTimeAsync(1000);

  const [firstRequest, secondRequest] = fakeServer.getRequests(ROUTE);
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

test('a failing conversation does not delay another one', async () => {
  fakeServer.setFailure('POST /conversations/conversation-anna/messages', { status: 503 });

  await sendText('One');
  await sendText('Two', 'conversation-piotr');

  expect(getServerBodies()).toEqual(['Two']);
});

test('keeps a refused message with its reason and does not send it again', async () => {
  fakeServer.failNextRequest(ROUTE, { status: 409, code: 'service_window_closed' });

  await sendText('One');
  await flushOutbox();

  expect(getItems()).toMatchObject([
    { content: { body: 'One' }, errorCode: 'service_window_closed' },
  ]);
});

test('the event of a message confirms it when the response is lost', async () => {
  fakeServer.setReachable(false);
  const stopSending = startOutboxSending();
  await sendText('One');

  publishEvent({ id: 1, type: 'message.new', data: buildReply({ id: getItems()[0].id }) });
  stopSending();

  expect(getItems()).toEqual([]);
});

test('sends the queued messages when the same user signs in after an expiry', async () => {
  fakeServer.failNextRequest(ROUTE, { status: 401 });
  fakeServer.setFailure('POST /auth/refresh', { status: 401 });
  await sendText('One');

  startSession(buildSession());
  await flushOutbox();

  expect(getServerBodies()).toEqual(['One']);
});

test('discards the queued messages when another user signs in after an expiry', async () => {
  await sendOffline('One');

  endSession('expired');
  startSession(buildSession({ user: buildUser({ id: 'user-joris' }) }));

  expect(getItems()).toEqual([]);
});

test('discards the queued messages when the user leaves the organisation', async () => {
  await sendOffline('One');

  startSession(buildSession({ user: buildUser({ orgId: null }) }));

  expect(getItems()).toEqual([]);
});
