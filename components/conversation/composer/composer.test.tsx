import { screen, userEvent } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { fakeServer } from '@/test/fake-server';
import { renderConversation } from '@/test/render-conversation';

const ROUTE = 'POST /conversations/:id/messages';

const getField = () => screen.getByLabelText('Message');
const getButton = (name) => screen.getByRole('button', { name });

async function sendText(text) {
  await userEvent.paste(getField(), text);
  await userEvent.press(getButton('Send'));
}

async function sendRefusedText(text) {
  const { inbox } = await renderConversation();
  fakeServer.failNextRequest(ROUTE, { status: 409, code: 'service_window_closed' });
  await sendText(text);
  await screen.findByText(/The 24-hour window has closed/);
  return inbox;
}

test('moves the text from the field to the thread without waiting for the server', async () => {
  await renderConversation();
  fakeServer.setReachable(false);

  await sendText('On my way');

  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(getField()).toHaveDisplayValue('');
});

test('keeps the draft after leaving the screen', async () => {
  await renderConversation();
  await userEvent.paste(getField(), 'See you at');

  await screen.unmountAsync();
  await renderConversation();

  expect(getField()).toHaveDisplayValue('See you at');
});

test('does not send blank text', async () => {
  await renderConversation();

  await userEvent.paste(getField(), ' \n ');

  expect(getButton('Send')).toBeDisabled();
});

test('blocks text above the limit and names the limit', async () => {
  await renderConversation();

  await userEvent.paste(getField(), 'a'.repeat(4097));

  expect(screen.getByText('Too long to send: 4,097 / 4,096')).toBeOnTheScreen();
  expect(getButton('Send')).toBeDisabled();
});

test.each([
  [21 * 60 + 30, '2 hours left to reply'],
  [23 * 60 + 45, '15 minutes left to reply'],
  [24 * 60, '24-hour window closed'],
])('%d minutes after the customer wrote, it says "%s"', async (ageMinutes, expectedText) => {
  const lastCustomerMessageAt = subMinutes(Date.now(), ageMinutes).toISOString();

  await renderConversation({ conversation: { lastCustomerMessageAt } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('offers no text field if the customer has never written', async () => {
  await renderConversation({ conversation: { lastCustomerMessageAt: null } });

  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('sends a refused message again on Retry', async () => {
  const inbox = await sendRefusedText('On my way');

  await userEvent.press(getButton('Retry'));

  expect(inbox.messages.at(-1).body).toBe('On my way');
});

test('appends a refused message to the draft on Edit', async () => {
  await sendRefusedText('On my way');
  await userEvent.paste(getField(), 'Hello');

  await userEvent.press(getButton('Edit'));

  expect(getField().props.value).toBe('Hello\nOn my way');
});

test('discards a refused message after confirmation', async () => {
  await sendRefusedText('On my way');

  await userEvent.press(getButton('Discard'));
  await userEvent.press(await screen.findByRole('button', { name: 'Discard message' }));

  expect(screen.queryByText('On my way')).not.toBeOnTheScreen();
});
