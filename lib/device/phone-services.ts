import { PhoneDateTimePicker } from './phone-date-time-picker';
import { phoneSecureStorage } from './phone-secure-storage';
import { phoneSystemAppearance } from './phone-system-appearance';
import type { Services } from './services';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    DateTimePicker: PhoneDateTimePicker,
    secureStorage: phoneSecureStorage,
    systemAppearance: phoneSystemAppearance,
  };
}
