import { FakeLocationTracker } from '@/dev/fakes/fake-location-tracker';
import { FakePushGateway } from '@/dev/fakes/fake-push-gateway';
import { FakeSystemCallScreen } from '@/dev/fakes/fake-system-call-screen';
import { FakeWebRtc } from '@/dev/fakes/fake-web-rtc';
import type { SecureStorage } from '@/lib/device/secure-storage';
import type { Services } from '@/lib/device/services';

import { createFakeFileServices } from './fake-file-services';

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Create the services that are registered before each test; a test reads them with getServices. */
export function createFakeServices(): Services {
  return {
    apiUrl: 'http://api.test',
    ...createFakeFileServices(),
    DateTimePicker: () => null,
    documentRenderer: {
      DocumentView: () => null,
      printToPdf: jest.fn(async () => 'file:///quote.pdf'),
    },
    locationTracker: new FakeLocationTracker(),
    MapView: () => null,
    passkeyPrompt: {
      isSupported: () => true,
      createCredential: async () => null,
      getAssertion: async () => null,
    },
    pushGateway: new FakePushGateway(),
    secureStorage: createFakeSecureStorage(),
    systemAppearance: { applyPreference: jest.fn() },
    systemCallScreen: new FakeSystemCallScreen(),
    webRtc: new FakeWebRtc(),
  };
}
