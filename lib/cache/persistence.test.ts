import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { endSession, setSessionUser, startSession } from '@/lib/session/session-store';
import { flushPromises } from '@/test/flush-promises';
import { buildSession, buildUser } from '@/test/session-factories';

import { registerCache, restoreCaches, saveCaches } from './persistence';
import { useSyncStore } from './sync-store';

const store = create(() => ({ value: 'initial' }));
registerCache('example', store);

function applyEvent(lastEventId, value) {
  store.setState({ value });
  useSyncStore.setState({ lastEventId });
}

async function restartApp() {
  applyEvent(undefined, 'initial');
  await restoreCaches();
}

const getState = () => [useSyncStore.getState().lastEventId, store.getState().value];

beforeEach(async () => {
  startSession(buildSession());
  applyEvent(1, 'first');
  await saveCaches();
});

test('restores the caches with their lastEventId', async () => {
  await restartApp();

  expect(getState()).toEqual([1, 'first']);
});

test('does not advance the stored lastEventId when writing a cache fails', async () => {
  applyEvent(2, 'second');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await saveCaches();

  await restartApp();

  expect(getState()).toEqual([1, 'first']);
});

test('repeats a failed write in the next save', async () => {
  applyEvent(2, 'second');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await saveCaches();
  await saveCaches();

  await restartApp();

  expect(getState()).toEqual([2, 'second']);
});

test('discards lastEventId together with an unreadable cache', async () => {
  await AsyncStorage.setItem('crewline.cache.example', '{"value":');

  await restartApp();

  expect(getState()).toEqual([undefined, 'initial']);
});

test('removes the stored caches on sign-out', async () => {
  endSession('signedOut');
  await flushPromises();

  expect(await AsyncStorage.getItem('crewline.cache.example')).toBeNull();
});

test('clears the caches when the user moves to another organisation', () => {
  setSessionUser(buildUser({ orgId: 'org-other' }));

  expect(getState()).toEqual([undefined, 'initial']);
});
