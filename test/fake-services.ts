import { FakeDateTimePicker } from '@/dev/fakes/fake-date-time-picker';
import type { SecureStorage } from '@/lib/device/secure-storage';
import type { Services } from '@/lib/device/services';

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
    DateTimePicker: FakeDateTimePicker,
    secureStorage: createFakeSecureStorage(),
    systemAppearance: { applyPreference: jest.fn() },
  };
}
