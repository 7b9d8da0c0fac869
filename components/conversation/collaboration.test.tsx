import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ContactForm } from '@/components/contacts/contact-form';
import { LabelEditorScreen } from '@/components/labels/label-editor-screen';
import { emitEvent } from '@/test/fake-inbox';
import { fakeServer } from '@/test/fake-server';
import { buildConversation, buildMessage } from '@/test/inbox-factories';
import { CONVERSATION_ID, renderConversation } from '@/test/render-conversation';
import { renderWithProviders } from '@/test/render-with-providers';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const selectMode = (name) => userEvent.press(screen.getByRole('tab', { name }));

test('the draft of a note never appears in the message field', async () => {
  await renderConversation();
  await selectMode('Note');
  await userEvent.paste(screen.getByLabelText('Internal note'), 'Pays late');

  await selectMode('Message');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a note can be added while the window is closed', async () => {
  const { inbox } = await renderConversation({ conversation: { lastCustomerMessageAt: null } });
  await selectMode('Note');
  await userEvent.paste(screen.getByLabelText('Internal note'), 'Call tomorrow');

  await pressButton('Add note');

  expect(inbox.messages.at(-1)).toMatchObject({ kind: 'note', body: 'Call tomorrow' });
});

test('an event completes a pending photo', async () => {
  const attachment = {
    id: 'attachment-1',
    kind: 'image',
    filename: 'image.jpg',
    status: 'pending',
  };
  const message = buildMessage({ kind: 'media', attachment });
  await renderConversation({ messages: [message] });

  const data = { ...message, version: 2, attachment: { ...attachment, status: 'ready' } };
  await emitEvent({ id: 1, type: 'message.updated', data });

  expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
});

test('a long press copies the text', async () => {
  await renderConversation();

  await userEvent.longPress(screen.getByText('The boiler is leaking'));

  expect(setStringAsync).toHaveBeenCalledWith('The boiler is leaking');
});

test('Follow becomes Following', async () => {
  const { inbox } = await renderConversation();
  fakeServer.setResponse('PUT /conversations/:id/follow', () =>
    inbox.updateConversation(CONVERSATION_ID, { followerIds: ['user-sanne'] }),
  );

  await pressButton('Follow');

  expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
});

test('the contact form sends only the changed fields', async () => {
  fakeServer.setFailure('PATCH /contacts/:id', { status: 503 });
  await renderWithProviders(<ContactForm conversation={buildConversation()} />);
  await userEvent.paste(screen.getByLabelText('Address'), ' Parkstraat 31 ');

  await pressButton('Save');

  expect(fakeServer.getRequests('PATCH /contacts/:id')[0].body).toEqual({
    address: 'Parkstraat 31',
  });
});

describe('after a duplicate name, the label editor', () => {
  beforeEach(async () => {
    fakeServer.setFailure('POST /labels', { status: 409, code: 'label_name_taken' });
    await renderWithProviders(<LabelEditorScreen route={{ params: {} }} />);
    await userEvent.paste(screen.getByLabelText('Name'), 'Urgent');

    await pressButton('Save');
  });

  test('explains the refusal', async () => {
    expect(await screen.findByText('There is already a label with this name.')).toBeOnTheScreen();
  });

  test('keeps the name', async () => {
    await screen.findByText(/already a label/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Urgent');
  });
});
