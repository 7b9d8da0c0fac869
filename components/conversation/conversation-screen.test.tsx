import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { emitEvent } from '@/test/fake-inbox';
import { fakeServer } from '@/test/fake-server';
import { buildMessage, buildReply, buildTimestamp } from '@/test/inbox-factories';
import { renderConversation } from '@/test/render-conversation';

import * as messageContent from './messages/message-content';

beforeEach(() => {
  AppState.currentState = 'active';
});

function recordMessageRenders() {
  const component = jest.spyOn(messageContent, 'MessageContent').mockClear();
  return () => component.mock.calls.map(([{ message }]) => message.id);
}

test('shows an incoming message without a refresh', async () => {
  await renderConversation();

  await emitEvent({ id: 1, type: 'message.new', data: buildMessage({ body: 'Are you there?' }) });

  expect(screen.getByText('Are you there?')).toBeOnTheScreen();
});

test('heads each day once', async () => {
  const createdAt = new Date(2025, 0, 6, 12).toISOString();
  await renderConversation({
    messages: [buildMessage({ createdAt }), buildMessage(), buildReply()],
  });

  expect(screen.getAllByRole('heading', { name: /Today|Monday 6 January 2025/ })).toHaveLength(2);
});

test('shows the time at which the customer sent a delayed message', async () => {
  const providerSentAt = new Date(2025, 0, 6, 9, 5).toISOString();
  await renderConversation({ messages: [buildMessage({ providerSentAt })] });

  expect(screen.getByText('6 Jan 2025 09:05')).toBeOnTheScreen();
});

test('marks the conversation as read while it is visible', async () => {
  const { inbox } = await renderConversation({ conversation: { unreadCount: 2 } });

  await waitFor(() => expect(inbox.conversations[0].unreadCount).toBe(0));
});

test('leaves the conversation unread while the app is in the background', async () => {
  AppState.currentState = 'background';

  const { inbox } = await renderConversation({ conversation: { unreadCount: 2 } });

  expect(inbox.conversations[0].unreadCount).toBe(2);
});

test('assigns the conversation to the user', async () => {
  const { inbox } = await renderConversation();

  await userEvent.press(screen.getByRole('button', { name: /Assign/ }));
  await userEvent.press(await screen.findByRole('radio', { name: /Assign to me/ }));

  expect(inbox.conversations[0].assigneeId).toBe('user-sanne');
});

test('offers to reopen a conversation after closing it', async () => {
  await renderConversation();

  await userEvent.press(screen.getByRole('button', { name: 'Close conversation' }));

  expect(await screen.findByRole('button', { name: 'Reopen conversation' })).toBeOnTheScreen();
});

test('warns that the customer may already have an unconfirmed message', async () => {
  await renderConversation({
    messages: [buildReply({ status: 'failed', errorCode: 'delivery_unconfirmed' })],
  });

  expect(screen.getByText(/The customer may already have it/)).toBeOnTheScreen();
});

test('queues an undelivered message again on Retry', async () => {
  const reply = buildReply({ status: 'failed', errorCode: 'provider_unavailable' });
  fakeServer.setResponse('POST /messages/:id/retry', { ...reply, status: 'queued', version: 2 });
  await renderConversation({ messages: [reply] });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByLabelText('Queued')).toBeOnTheScreen();
});

test('a status event re-renders only its message', async () => {
  const reply = buildReply();
  await renderConversation({ messages: [buildMessage({ createdAt: buildTimestamp(0) }), reply] });
  const getRenderedIds = recordMessageRenders();

  await emitEvent({
    id: 1,
    type: 'message.status',
    data: { ...reply, status: 'read', version: 2 },
  });

  expect(getRenderedIds()).toEqual([reply.id]);
});

test('typing re-renders no message', async () => {
  await renderConversation();
  const getRenderedIds = recordMessageRenders();

  await userEvent.type(screen.getByLabelText('Message'), 'Hello');

  expect(getRenderedIds()).toEqual([]);
});
