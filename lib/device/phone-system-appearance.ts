import { Appearance } from 'react-native';

import type { SystemAppearance } from './system-appearance';

export const phoneSystemAppearance: SystemAppearance = {
  applyPreference(preference) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  },
};
