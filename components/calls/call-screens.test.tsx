import { screen, userEvent } from '@testing-library/react-native';

import { getServices } from '@/lib/device/services';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { useConnectionStore } from '@/lib/realtime/connection-store';
import {
  buildCall,
  buildCallCard,
  FakeServerCall,
  MISSED_CALL_FIELDS,
} from '@/test/call-factories';
import { fakeServer } from '@/test/fake-server';
import { buildContact, buildMessage, buildNumber } from '@/test/inbox-factories';
import { renderWithProviders } from '@/test/render-with-providers';

import { CallMessage } from './call-message';
import { CallsScreen } from './history/calls-screen';

const RECORDING = { id: 'recording', filename: 'Voicemail.m4a', durationSeconds: 24 };

async function renderCalls(contact = buildContact()) {
  fakeServer.setResponse('GET /calls', {
    items: [buildCall({ ...MISSED_CALL_FIELDS, contact })],
    nextCursor: null,
  });
  await renderWithProviders(<CallsScreen />);
}

function renderVoicemail(cardFields, messageFields = { body: '' }) {
  const call = buildCallCard({ state: 'voicemail', ...cardFields });
  const message = buildMessage({
    kind: 'voicemail',
    attachment: RECORDING,
    call,
    ...messageFields,
  });
  return renderWithProviders(<CallMessage message={message} />);
}

beforeEach(() => {
  const numbers = [buildNumber(), buildNumber({ id: 'number-de', name: 'Service DE' })];
  useDirectoryStore.setState({ numbers });
  useConnectionStore.setState({ status: 'online' });
  fakeServer.setResponse('GET /me/call-settings', {
    isReceivingCalls: true,
    registeredNumberIds: numbers.map(({ id }) => id),
  });
});

test('calls back from the business number that the user chooses', async () => {
  new FakeServerCall();
  await renderCalls();

  await userEvent.press(await screen.findByRole('button', { name: 'Call Anna Weber' }));
  await userEvent.press(await screen.findByRole('radio', { name: /Service DE/ }));

  expect(fakeServer.getRequests('POST /calls')).toMatchObject([
    { body: { numberId: 'number-de' } },
  ]);
});

test('disables the call button offline', async () => {
  useConnectionStore.setState({ status: 'offline' });

  await renderCalls();

  expect(await screen.findByRole('button', { name: 'Call Anna Weber' })).toBeDisabled();
});

test('offers no call to a withheld number', async () => {
  await renderCalls(buildContact({ name: null, phoneE164: null }));

  expect(await screen.findByText('Withheld number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Call / })).toBeNull();
});

test('says so when the server has no call gateway', async () => {
  useDirectoryStore.setState({ capabilities: { calls: false } });

  await renderCalls();

  expect(screen.getByText('Calls aren’t set up')).toBeOnTheScreen();
});

test('leads to the calling accounts when the phone account is disabled', async () => {
  const { systemCallScreen } = getServices();
  systemCallScreen.permission = 'phoneAccountDisabled';
  const openSettings = jest.spyOn(systemCallScreen, 'openPhoneAccountSettings');
  await renderCalls();

  await userEvent.press(await screen.findByRole('button', { name: 'Allow' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('keeps a voicemail playable when its transcript failed', async () => {
  await renderVoicemail({ transcriptStatus: 'failed' });

  expect(screen.getByText(/Couldn’t make a transcript/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled();
});

test('switches the summary and the transcript to their original language together', async () => {
  await renderVoicemail(
    { summary: 'Heizung kalt', summaryTranslations: { en: 'Heating cold' } },
    { body: 'Bitte anrufen', translations: { en: 'Please call' } },
  );
  expect(screen.getAllByText(/Heating cold|Please call/)).toHaveLength(2);

  await userEvent.press(screen.getByRole('button', { name: 'Show original' }));

  expect(screen.getAllByText(/Heizung kalt|Bitte anrufen/)).toHaveLength(2);
});
