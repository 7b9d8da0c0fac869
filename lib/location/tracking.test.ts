import AsyncStorage from '@react-native-async-storage/async-storage';

import { getServices } from '@/lib/device/services';
import { useDirectoryStore } from '@/lib/directory/directory-store';
import { publishEvent } from '@/lib/realtime/events';
import { endSession, setSessionUser, startSession } from '@/lib/session/session-store';
import { fakeServer } from '@/test/fake-server';
import { flushPromises } from '@/test/flush-promises';
import { buildSharing } from '@/test/location-factories';
import { buildSession, buildUser } from '@/test/session-factories';

import { changeSharingMode } from './sharing-actions';
import { useSharingStore } from './sharing-store';
import { startLocationSharing } from './sharing-sync';
import { handlePosition } from './tracking';

const MINUTE_MS = 60_000;
const WINDOW = { start: '2030-01-07T08:00:00Z', end: '2030-01-07T08:32:00Z' };
const [START_TIME, END_TIME] = [Date.parse(WINDOW.start), Date.parse(WINDOW.end)];
const POINT = { lat: 51.123456, lng: 6.2 };
let tracker, serverSharing, stopSharing;

const advanceTo = (time) => jest.advanceTimersByTimeAsync(time - Date.now());
const listUploads = () => fakeServer.getRequests('PUT /location').map(({ body }) => body);

async function shareFromWindowStart() {
  await changeSharingMode('onCall');
  await advanceTo(START_TIME + 2 * MINUTE_MS);
  expect(tracker.isTracking).toBe(true);
}

beforeEach(async () => {
  jest.setSystemTime(START_TIME - 7 * MINUTE_MS);
  serverSharing = buildSharing();
  fakeServer.setResponse('PUT /location');
  fakeServer.setResponse('GET /me/location-sharing', () => serverSharing);
  fakeServer.setResponse('PUT /me/location-sharing', ({ body: { mode } }) => {
    serverSharing = buildSharing(
      mode === 'off' ? {} : { mode, isThisDevice: true, windows: [WINDOW] },
    );
    return serverSharing;
  });
  startSession(buildSession());
  useDirectoryStore.setState({ features: [{ key: 'teamMap', enabled: true }] });
  tracker = getServices().locationTracker;
  tracker.setPositionHandler(handlePosition);
  stopSharing = startLocationSharing();
  await flushPromises();
});

afterEach(async () => {
  stopSharing();
  await flushPromises();
});

test.each([
  ['before the start', START_TIME - 1, false],
  ['at the start', START_TIME, true],
  ['before the end', END_TIME - 1, true],
  ['at the end', END_TIME, false],
])('tracking follows the window %s', async (_description, time, isTrackingExpected) => {
  await changeSharingMode('openingHours');

  await advanceTo(time);

  expect(tracker.isTracking).toBe(isTrackingExpected);
});

test('a window without an end keeps tracking', async () => {
  const windows = [{ start: WINDOW.start, end: null }];
  serverSharing = buildSharing({ mode: 'always', isThisDevice: true, windows });

  publishEvent({ type: 'sharing.updated' });
  await advanceTo(END_TIME + 60 * MINUTE_MS);

  expect(tracker.isTracking).toBe(true);
});

test('an upcoming window gets a reminder', async () => {
  await changeSharingMode('onCall');
  await flushPromises();

  expect(tracker.reminderTimestamps).toEqual([START_TIME]);
});

test('a position within the window is uploaded', async () => {
  await shareFromWindowStart();

  await tracker.moveTo(POINT);

  expect(listUploads()).toContainEqual(POINT);
});

test('an uploaded position is not written to storage', async () => {
  await shareFromWindowStart();

  await tracker.moveTo(POINT);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(String(entries)).not.toContain(String(POINT.lat));
});

test('uploads are at least a minute apart', async () => {
  await changeSharingMode('onCall');
  await advanceTo(START_TIME + MINUTE_MS - 1);

  await tracker.moveTo(POINT);

  expect(listUploads()).toHaveLength(1);
});

test('a position measured before the window is discarded', async () => {
  await shareFromWindowStart();

  await tracker.moveTo(POINT, START_TIME - 1);

  expect(listUploads()).not.toContainEqual(POINT);
});

test('with suspended timers, a position after the window stops tracking unsent', async () => {
  await shareFromWindowStart();
  jest.setSystemTime(END_TIME);

  await tracker.moveTo(POINT);

  expect(listUploads()).not.toContainEqual(POINT);
  expect(tracker.isTracking).toBe(false);
});

test('a refused upload reloads the windows', async () => {
  await shareFromWindowStart();
  serverSharing = { ...serverSharing, windows: [] };
  fakeServer.setFailure('PUT /location', { status: 409, code: 'outside_sharing_window' });

  await tracker.moveTo(POINT);

  expect(tracker.isTracking).toBe(false);
});

test('a denied permission keeps the mode off', async () => {
  tracker.permission = 'denied';

  await changeSharingMode('always');

  expect(serverSharing.mode).toBe('off');
});

test('a revoked permission turns the mode off', async () => {
  await shareFromWindowStart();

  tracker.permission = 'denied';
  await advanceTo(START_TIME + 5 * MINUTE_MS);

  expect([serverSharing.mode, tracker.isTracking]).toEqual(['off', false]);
});

test('turning sharing off without a network stops tracking', async () => {
  await shareFromWindowStart();
  fakeServer.setReachable(false);

  await changeSharingMode('off');
  await flushPromises();

  expect(tracker.isTracking).toBe(false);
});

test('a pending off mode is sent after reconnecting', async () => {
  await shareFromWindowStart();
  fakeServer.setReachable(false);
  await changeSharingMode('off');

  fakeServer.setReachable(true);
  publishEvent({ type: 'sync.ready', lastEventId: 1 });
  await flushPromises();

  expect(serverSharing.mode).toBe('off');
});

test('a mode set on another device stops tracking', async () => {
  await shareFromWindowStart();

  serverSharing = { ...serverSharing, isThisDevice: false };
  publishEvent({ type: 'sharing.updated' });
  await flushPromises();

  expect(tracker.isTracking).toBe(false);
});

test('disabling the teamMap flag stops tracking', async () => {
  await shareFromWindowStart();

  useDirectoryStore.setState({ features: [{ key: 'teamMap', enabled: false }] });
  await flushPromises();

  expect(tracker.isTracking).toBe(false);
});

test('signing out stops tracking', async () => {
  await shareFromWindowStart();
  stopSharing();

  endSession('signedOut');
  await flushPromises();

  expect(tracker.isTracking).toBe(false);
});

test('a failed position request is reported', async () => {
  jest.spyOn(tracker, 'getCurrentPosition').mockRejectedValue(new Error('Location is disabled'));

  await shareFromWindowStart();

  expect(useSharingStore.getState().hasPositionError).toBe(true);
});

test('leaving the organisation stops tracking', async () => {
  await shareFromWindowStart();

  stopSharing();
  setSessionUser(buildUser({ orgId: null }));
  await flushPromises();

  expect(tracker.isTracking).toBe(false);
});

test('the position is uploaded although no reminder can be scheduled', async () => {
  jest.spyOn(tracker, 'scheduleReminders').mockRejectedValue(new Error('Not authorized'));

  await shareFromWindowStart();

  expect(listUploads()).toHaveLength(1);
});
