import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';

import { configureApiClient } from '@/lib/api/client';
import { client } from '@/lib/api/generated/client.gen';
import { queryClient } from '@/lib/api/query-client';
import { registerServices } from '@/lib/device/services';
import { endSession } from '@/lib/session/session-store';

import { fakeServer } from './fake-server';
import { createFakeServices } from './fake-services';
import { FakeWebSocket } from './fake-web-socket';

configure({ asyncUtilTimeout: 5000 });
notifyManager.setNotifyFunction((notifyObserver) => act(notifyObserver));
client.setConfig({ adapter: (config) => fakeServer.handleRequest(config) });
Object.assign(globalThis, { WebSocket: FakeWebSocket });

// An infinite gcTime starts no timer, which would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  registerServices(createFakeServices());
  configureApiClient();
});

afterEach(async () => {
  await cleanupAsync();
  endSession('signedOut');
  fakeServer.reset();
  FakeWebSocket.instances = [];
  await AsyncStorage.clear();
});
