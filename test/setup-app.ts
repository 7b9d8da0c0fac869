import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync } from '@testing-library/react-native';

import { configureApiClient } from '@/lib/api/client';
import { client } from '@/lib/api/generated/client.gen';
import { queryClient } from '@/lib/api/query-client';
import { registerServices } from '@/lib/device/services';
import { endSession } from '@/lib/session/session-store';

import { fakeServer } from './fake-server';
import { createFakeServices } from './fake-services';
import { FakeWebSocket } from './fake-web-socket';

/** Noon in the machine's timezone, so that no test crosses midnight. */
const START_TIME = new Date(2027, 0, 12, 12);

// Time passes only when a test advances it, so no result depends on the speed of the machine.
jest.useFakeTimers({
  now: START_TIME,
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
});
notifyManager.setNotifyFunction((notifyObserver) => act(notifyObserver));
client.setConfig({ adapter: (config) => fakeServer.handleRequest(config) });
Object.assign(globalThis, { WebSocket: FakeWebSocket });

const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ queries: { ...queries, retry: false }, mutations });

beforeEach(() => {
  jest.setSystemTime(START_TIME);
  registerServices(createFakeServices());
  configureApiClient();
});

afterEach(async () => {
  await cleanupAsync();
  endSession('signedOut');
  jest.clearAllTimers();
  fakeServer.reset();
  FakeWebSocket.instances = [];
  await AsyncStorage.clear();
});
