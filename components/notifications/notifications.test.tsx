import { act, screen, userEvent } from '@testing-library/react-native';

import { getServices } from '@/lib/device/services';
import { signOut } from '@/lib/session/session-actions';
import { emitEvent, FakeInbox } from '@/test/fake-inbox';
import { buildConversation, buildMessage } from '@/test/inbox-factories';
import { renderApp } from '@/test/render-app';

const CONVERSATION_ID = 'conversation-anna';
let pushGateway;

beforeEach(() => {
  pushGateway = getServices().pushGateway;
  new FakeInbox({
    conversations: [buildConversation({ id: CONVERSATION_ID, status: 'closed' })],
    messages: [buildMessage({ body: 'No hot water' })],
  });
});

test('a tap opens the thread', async () => {
  await renderApp();

  pushGateway.tapNotification(CONVERSATION_ID);

  expect(await screen.findByText('No hot water')).toBeOnTheScreen();
});

test('a tap that starts the app opens the thread', async () => {
  pushGateway.tapNotification(CONVERSATION_ID);

  await renderApp();

  expect(await screen.findByText('No hot water')).toBeOnTheScreen();
});

test('a failed registration is repeated after reconnecting', async () => {
  jest.spyOn(pushGateway, 'register').mockRejectedValueOnce(new Error('Network Error'));
  await renderApp();

  await emitEvent({ type: 'sync.ready', lastEventId: 1 });

  expect(pushGateway.registeredTokens.get('alert')).toBe('fake-alert-token');
});

test('signing out unregisters the device', async () => {
  await renderApp();
  expect(pushGateway.registeredTokens.has('alert')).toBe(true);

  await act(signOut);

  expect(pushGateway.registeredTokens.size).toBe(0);
});

test('More says that notifications are off if the permission is denied', async () => {
  pushGateway.permission = 'denied';
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'More' }));

  expect(await screen.findByText(/Turn them on/)).toBeOnTheScreen();
});
