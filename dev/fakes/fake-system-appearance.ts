import type { SystemAppearance } from '@/lib/device/system-appearance';

export const fakeSystemAppearance: SystemAppearance = {
  applyPreference(preference) {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
};
