import { screen, userEvent } from '@testing-library/react-native';

import { getServices } from '@/lib/device/services';
import { getSessionUser } from '@/lib/session/session-store';
import { fakeServer } from '@/test/fake-server';
import { renderApp } from '@/test/render-app';
import { buildUser } from '@/test/session-factories';

const ASSERTION = { id: 'key', rawId: 'key', type: 'public-key', response: {} } as const;

async function signInWithPasskey(getAssertion: () => Promise<typeof ASSERTION | null>) {
  const passkeyPrompt = { ...getServices().passkeyPrompt, getAssertion };
  await renderApp({ user: null, services: { passkeyPrompt } });
  await userEvent.press(await screen.findByRole('button', { name: 'Sign in with a passkey' }));
}

async function submitCode(code: string) {
  await signInWithPasskey(async () => ASSERTION);
  await userEvent.paste(await screen.findByLabelText('6-digit code'), code);
}

beforeEach(() => {
  fakeServer.setResponse('POST /auth/passkey/options', { challenge: 'challenge' });
  fakeServer.setResponse('POST /auth/passkey/verify', { mfaRequired: true, mfaToken: 'token' });
});

test('submits a pasted code without its space', async () => {
  fakeServer.setFailure('POST /auth/totp', { status: 401, code: 'invalid_code' });

  await submitCode('123 456');

  await screen.findByText(/That code is wrong/);
  const [request] = fakeServer.getRequests('POST /auth/totp');
  expect(request?.body).toEqual({ mfaToken: 'token', code: '123456' });
});

test('starts no session with a wrong code', async () => {
  fakeServer.setFailure('POST /auth/totp', { status: 401, code: 'invalid_code' });

  await submitCode('123456');

  await screen.findByText(/That code is wrong/);
  expect(getSessionUser()).toBeUndefined();
});

test('offers a new sign-in when the challenge has expired', async () => {
  fakeServer.setFailure('POST /auth/totp', { status: 401, code: 'sign_in_expired' });

  await submitCode('123456');

  expect(await screen.findByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
});

test('keeps the password form after a cancelled passkey prompt', async () => {
  await signInWithPasskey(async () => null);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  expect(fakeServer.getRequests('POST /auth/passkey/verify')).toEqual([]);
});

test('suggests the password after a failed passkey prompt', async () => {
  await signInWithPasskey(() => Promise.reject(new Error('NoCredentials')));

  expect(await screen.findByText(/You can sign in with your password/)).toBeOnTheScreen();
});

test('hides the passkey button on a phone without support', async () => {
  const passkeyPrompt = { ...getServices().passkeyPrompt, isSupported: () => false };

  await renderApp({ user: null, services: { passkeyPrompt } });

  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByRole('button', { name: 'Sign in with a passkey' })).toBeNull();
});

test('starts an admin without 2FA at its set-up', async () => {
  fakeServer.setResponse('POST /me/totp', { secret: 'ABCDEFGH', otpauthUrl: 'otpauth://totp/a' });

  await renderApp({ user: buildUser({ role: 'admin', mfaEnabled: false }) });

  expect(await screen.findByText('ABCD EFGH')).toBeOnTheScreen();
});
