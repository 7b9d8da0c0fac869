import './browser-language';

import type { Services } from '@/lib/device/services';

import { getDevelopmentApiUrl } from './api-url';
import { FakeDateTimePicker } from './fakes/fake-date-time-picker';
import { fakeSecureStorage } from './fakes/fake-secure-storage';
import { fakeSystemAppearance } from './fakes/fake-system-appearance';

export const services: Services = {
  apiUrl: getDevelopmentApiUrl(window.location.hostname),
  DateTimePicker: FakeDateTimePicker,
  secureStorage: fakeSecureStorage,
  systemAppearance: fakeSystemAppearance,
};
