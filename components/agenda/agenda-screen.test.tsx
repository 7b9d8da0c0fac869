import { screen, userEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import type { CallbackResponse } from '@/lib/api/generated';
import { emitEvent } from '@/test/fake-inbox';
import { fakeServer } from '@/test/fake-server';
import { buildContact } from '@/test/inbox-factories';
import { renderWithProviders } from '@/test/render-with-providers';
import { buildUser } from '@/test/session-factories';

import { AgendaScreen } from './agenda-screen';
import { CallbackEditorScreen } from './callback-editor-screen';

function buildCallback(name: string, dayOffset = 1, assigneeId?: string): CallbackResponse {
  return {
    id: name,
    conversationId: `conversation-${name}`,
    conversation: { numberId: 'number-service', contact: buildContact({ name }) },
    dueAt: addDays(new Date(), dayOffset).toISOString(),
    assigneeId: assigneeId ?? null,
    note: '',
    status: 'booked',
    createdBy: 'user',
    completedById: null,
  };
}

function setCallbacks(...items: CallbackResponse[]) {
  fakeServer.setResponse('GET /callbacks', { items, nextCursor: null });
}

test('lists overdue callbacks before the coming days', async () => {
  setCallbacks(buildCallback('Anna', -3), buildCallback('Piotr', 1));

  await renderWithProviders(<AgendaScreen />);

  const texts = await screen.findAllByText(/^(Overdue|Tomorrow|Anna|Piotr)$/);
  expect(texts.map((text) => text.children[0])).toEqual(['Overdue', 'Anna', 'Tomorrow', 'Piotr']);
});

test('hides the callbacks of colleagues on request', async () => {
  setCallbacks(buildCallback('Anna', 1, buildUser().id), buildCallback('Piotr', 1, 'user-joris'));
  await renderWithProviders(<AgendaScreen />);

  await userEvent.press(await screen.findByText('Everyone'));
  await userEvent.press(await screen.findByText('Only mine'));

  expect(screen.getByText(/^(Anna|Piotr)$/)).toHaveTextContent('Anna');
});

test('shows a callback that is booked while the agenda is open', async () => {
  setCallbacks();
  await renderWithProviders(<AgendaScreen />);
  await screen.findByText('No callbacks planned');
  setCallbacks(buildCallback('Anna'));

  await emitEvent({ id: 1, type: 'callback.updated', data: buildCallback('Anna') });

  expect(await screen.findByText('Anna')).toBeOnTheScreen();
});

test('Undo reopens a callback that was marked done', async () => {
  setCallbacks(buildCallback('Anna'));
  fakeServer.setResponse('PATCH /callbacks/:id');
  await renderWithProviders(<AgendaScreen />);
  await userEvent.press(await screen.findByRole('checkbox'));

  await userEvent.press(await screen.findByText('Undo'));

  const bodies = fakeServer.getRequests('PATCH /callbacks/:id').map((request) => request.body);
  expect(bodies).toEqual([{ status: 'done' }, { status: 'booked' }]);
});

test('the editor shows a refused time beside its field', async () => {
  setCallbacks();
  fakeServer.setFailure('POST /conversations/:id/callbacks', {
    status: 422,
    code: 'callback_in_past',
  });
  await renderWithProviders(<CallbackEditorScreen route={{ params: { conversationId: 'id' } }} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
});
