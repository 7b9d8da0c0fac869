import { act, screen, userEvent, within } from '@testing-library/react-native';

import { getServices } from '@/lib/device/services';
import { endSession } from '@/lib/session/session-store';
import { fakeServer } from '@/test/fake-server';
import { renderApp } from '@/test/render-app';
import { buildSession, buildUser } from '@/test/session-factories';

test('opens the sign-in screen without a stored session', async () => {
  await renderApp({ user: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('opens the tabs from a stored session while the server is unreachable', async () => {
  const storedValue = JSON.stringify({ state: { session: buildSession() }, version: 0 });
  await getServices().secureStorage.setItem('crewline.session', storedValue);
  fakeServer.setReachable(false);

  await renderApp({ user: null });

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('opens the sign-in screen when the stored session is unreadable', async () => {
  await getServices().secureStorage.setItem('crewline.session', '{"state":');

  await renderApp({ user: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('tells a user without an organisation to ask their employer', async () => {
  await renderApp({ user: buildUser({ orgId: null }) });

  expect(await screen.findByText('Ask your employer for access')).toBeOnTheScreen();
});

test('opens the tabs when a check finds that the user has joined an organisation', async () => {
  await renderApp({ user: buildUser({ orgId: null }) });
  fakeServer.setResponse('GET /me', buildUser());

  await userEvent.press(await screen.findByRole('button', { name: 'Check again' }));

  expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
});

test('returns to the sign-in screen after a confirmed sign-out', async () => {
  await renderApp();
  await userEvent.press(await screen.findByRole('tab', { name: 'More' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  await userEvent.press(within(screen.getByLabelText('Sign out?')).getByText('Sign out'));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('prefills the email address after the session expires', async () => {
  await renderApp();

  await act(async () => endSession('expired'));

  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('sanne@maasveld.example');
});
