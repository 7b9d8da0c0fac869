import { endSession, getSessionUser, startSession } from '@/lib/session/session-store';
import { FakeHttpError, fakeServer } from '@/test/fake-server';
import { buildSession, buildUser } from '@/test/session-factories';

import { getCurrentUser, signInWithPassword } from './generated';

const INVALID_TOKEN = { status: 401, code: 'invalid_token' } as const;
const session = buildSession();
const refreshedSession = buildSession();

beforeEach(() => startSession(session));

test('sends the access token as a bearer token', async () => {
  fakeServer.setResponse('GET /me', session.user);

  await getCurrentUser();

  const [request] = fakeServer.getRequests('GET /me');
  expect(request.headers.Authorization).toBe(`Bearer ${session.accessToken}`);
});

test('rejects with the code and status of an error response', async () => {
  fakeServer.setFailure('GET /me', { status: 403, code: 'admin_required' });

  await expect(getCurrentUser()).rejects.toMatchObject({ code: 'admin_required', status: 403 });
});

test('rejects with unexpected_error when an error response has no code', async () => {
  fakeServer.setFailure('GET /me', { status: 502 });

  await expect(getCurrentUser()).rejects.toMatchObject({ code: 'unexpected_error', status: 502 });
});

test('rejects with network_error when no response arrives', async () => {
  fakeServer.setReachable(false);

  await expect(getCurrentUser()).rejects.toMatchObject({ code: 'network_error' });
});

test('does not refresh after a 401 from a route that takes no access token', async () => {
  fakeServer.setFailure('POST /auth/login', { status: 401, code: 'invalid_credentials' });

  await signInWithPassword({ body: { email: 'a@b.example', password: 'x' }, throwOnError: false });

  expect(fakeServer.getRequests('POST /auth/refresh')).toHaveLength(0);
});

test('discards a response that arrives after another user has signed in', async () => {
  fakeServer.setResponse('GET /me', () => {
    startSession(buildSession({ user: buildUser({ id: 'user-joris' }) }));
    return session.user;
  });

  await expect(getCurrentUser()).rejects.toThrow('has ended');
});

describe('with an expired access token', () => {
  beforeEach(() => {
    fakeServer.setResponse('POST /auth/refresh', refreshedSession);
    fakeServer.setResponse('GET /me', ({ headers }) => {
      if (headers.Authorization === `Bearer ${refreshedSession.accessToken}`) return session.user;
      throw new FakeHttpError(INVALID_TOKEN);
    });
  });

  test('repeats the request with a refreshed token', async () => {
    const response = await getCurrentUser();

    expect(response.data).toEqual(session.user);
  });

  test('shares one refresh between concurrent requests', async () => {
    await Promise.all([getCurrentUser(), getCurrentUser(), getCurrentUser()]);

    expect(fakeServer.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('repeats a request only once', async () => {
    fakeServer.setFailure('GET /me', INVALID_TOKEN);

    await getCurrentUser({ throwOnError: false });

    expect(fakeServer.getRequests('GET /me')).toHaveLength(2);
  });

  test('ends the session when the refresh token is rejected', async () => {
    fakeServer.setFailure('POST /auth/refresh', INVALID_TOKEN);

    await getCurrentUser({ throwOnError: false });

    expect(getSessionUser()).toBeUndefined();
  });

  test('keeps the session when the refresh fails with a server error', async () => {
    fakeServer.setFailure('POST /auth/refresh', { status: 503, code: 'service_unavailable' });

    await getCurrentUser({ throwOnError: false });

    expect(getSessionUser()).toEqual(session.user);
  });

  test('keeps the session when the network fails before the refresh', async () => {
    fakeServer.setResponse('GET /me', () => {
      fakeServer.setReachable(false);
      throw new FakeHttpError(INVALID_TOKEN);
    });

    await getCurrentUser({ throwOnError: false });

    expect(getSessionUser()).toEqual(session.user);
  });

  test('stays signed out when a refresh completes after sign-out', async () => {
    fakeServer.setResponse('POST /auth/refresh', () => {
      endSession('signedOut');
      return refreshedSession;
    });

    await getCurrentUser({ throwOnError: false });

    expect(getSessionUser()).toBeUndefined();
  });
});
