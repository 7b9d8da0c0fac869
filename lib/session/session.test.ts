import { queryClient } from '@/lib/api/query-client';
import { getServices } from '@/lib/device/services';
import { fakeServer } from '@/test/fake-server';
import { buildAccessToken, buildSession, buildUser } from '@/test/session-factories';

import { getValidAccessToken } from './access-token';
import { signOut } from './session-actions';
import { endSession, getSessionUser, startSession, subscribeToSessionEnd } from './session-store';

const session = buildSession();
const onSessionEnd = jest.fn();
subscribeToSessionEnd(onSessionEnd);

function readStoredSession() {
  return getServices().secureStorage.getItem('crewline.session');
}

beforeEach(() => {
  startSession(session);
  onSessionEnd.mockClear();
});

test('stores the tokens in secure storage', async () => {
  expect(await readStoredSession()).toContain(session.refreshToken);
});

test('clears the query cache when the user moves to another organisation', () => {
  queryClient.setQueryData(['labels'], []);

  startSession(buildSession({ user: buildUser({ orgId: 'org-other' }) }));

  expect(queryClient.getQueryData(['labels'])).toBeUndefined();
});

describe('signOut', () => {
  test('removes the tokens from secure storage', async () => {
    await signOut();

    expect(await readStoredSession()).not.toContain(session.refreshToken);
  });

  test('revokes the session on the server with a new access token', async () => {
    fakeServer.setResponse('POST /auth/refresh', buildSession({ accessToken: 'new-token' }));

    await signOut();

    const [request] = fakeServer.getRequests('POST /auth/logout');
    expect(request.headers.Authorization).toBe('Bearer new-token');
  });

  test('ends the session when the server is unreachable', async () => {
    fakeServer.setReachable(false);

    await signOut();

    expect(getSessionUser()).toBeUndefined();
  });

  test('clears the query cache', async () => {
    queryClient.setQueryData(['labels'], []);

    await signOut();

    expect(queryClient.getQueryData(['labels'])).toBeUndefined();
  });
});

describe('after an expiry', () => {
  beforeEach(() => endSession('expired'));

  test('reports no sign-out when the same user signs in', () => {
    startSession(buildSession());

    expect(onSessionEnd.mock.calls).toEqual([['expired']]);
  });

  test('reports a sign-out when a different user signs in', () => {
    startSession(buildSession({ user: buildUser({ id: 'user-joris' }) }));

    expect(onSessionEnd.mock.calls).toEqual([['expired'], ['signedOut']]);
  });
});

describe('getValidAccessToken', () => {
  test('returns the stored token while it is valid', async () => {
    expect(await getValidAccessToken()).toBe(session.accessToken);
  });

  test('refreshes a token that is about to expire', async () => {
    startSession(buildSession({ accessToken: buildAccessToken({ lifetimeSeconds: 5 }) }));
    fakeServer.setResponse('POST /auth/refresh', buildSession({ accessToken: 'new-token' }));

    expect(await getValidAccessToken()).toBe('new-token');
  });
});
