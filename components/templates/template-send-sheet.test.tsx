import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { useDirectoryStore } from '@/lib/directory/directory-store';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { fakeServer } from '@/test/fake-server';
import { buildNumber } from '@/test/inbox-factories';
import { renderConversation } from '@/test/render-conversation';
import { buildTemplate } from '@/test/template-factories';

async function openTemplateForm(template = buildTemplate()) {
  fakeServer.setResponse('GET /templates', { items: [template] });
  useDirectoryStore.setState({ numbers: [buildNumber()] });
  await renderConversation({ conversation: { lastCustomerMessageAt: null } });
  await userEvent.press(screen.getByRole('button', { name: 'Choose template' }));
  await userEvent.press(await screen.findByRole('radio', { name: /Visit proposal/ }));
}

test('pre-fills the name of the contact', async () => {
  await openTemplateForm();

  expect(screen.getByLabelText('Customer name')).toHaveDisplayValue('Anna Weber');
});

test('requires the file of a media header', async () => {
  await openTemplateForm(buildTemplate({ headerMediaKind: 'image' }));

  await userEvent.press(screen.getByRole('button', { name: 'Send template' }));

  expect(await screen.findByText('This template needs a file')).toBeOnTheScreen();
});

test('queues the template in the outbox while the server is unreachable', async () => {
  await openTemplateForm();
  await userEvent.paste(screen.getByLabelText('Date'), 'Monday');
  fakeServer.setReachable(false);

  await userEvent.press(screen.getByRole('button', { name: 'Send template' }));

  await waitFor(() =>
    expect(useOutboxStore.getState().items[0]?.content).toMatchObject({
      kind: 'template',
      variables: { customer_name: 'Anna Weber', date: 'Monday' },
    }),
  );
});

test('asks before it discards typed values', async () => {
  await openTemplateForm();
  await userEvent.paste(screen.getByLabelText('Date'), 'Monday');

  await userEvent.press(screen.getByRole('button', { name: /Visit proposal/ }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
