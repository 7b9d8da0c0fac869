import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getSessionUser } from '@/lib/session/session-store';
import { fakeServer } from '@/test/fake-server';
import { renderWithProviders } from '@/test/render-with-providers';
import { buildSession, buildUser } from '@/test/session-factories';

import { SignInScreen } from './sign-in-screen';

async function submitCredentials({ email = 'sanne@maasveld.example', password = 'secret' } = {}) {
  await userEvent.paste(screen.getByLabelText('Work email'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

beforeEach(async () => {
  fakeServer.setResponse('POST /auth/login', buildSession());
  await renderWithProviders(<SignInScreen />, { user: null });
});

test('starts a session with valid credentials', async () => {
  await submitCredentials();

  await waitFor(() => expect(getSessionUser()).toEqual(buildUser()));
});

test('trims the email address but not the password', async () => {
  await submitCredentials({ email: ' sanne@maasveld.example ', password: ' secret ' });

  const [request] = fakeServer.getRequests('POST /auth/login');
  expect(request.body).toMatchObject({ email: 'sanne@maasveld.example', password: ' secret ' });
});

test('shows a field error for a malformed email address', async () => {
  await submitCredentials({ email: 'sanne' });

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('shows a field error for an empty password', async () => {
  await submitCredentials({ password: '' });

  expect(await screen.findByText('Enter your password')).toBeOnTheScreen();
});

test('explains that the credentials are wrong', async () => {
  fakeServer.setFailure('POST /auth/login', { status: 401, code: 'invalid_credentials' });

  await submitCredentials();

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
});

test('says how long to wait when sign-in is throttled', async () => {
  fakeServer.setFailure('POST /auth/login', { status: 429, code: 'too_many_attempts' });

  await submitCredentials();

  expect(await screen.findByText(/Wait 15 minutes/)).toBeOnTheScreen();
});

test('signs in on retry once the server is reachable', async () => {
  fakeServer.setReachable(false);
  await submitCredentials();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeServer.setReachable(true);

  await userEvent.press(retryButton);

  await waitFor(() => expect(getSessionUser()).toEqual(buildUser()));
});

test('reveals the password on request', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
