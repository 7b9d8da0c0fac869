import type { LinkingOptions } from '@react-navigation/native';

import { getServices } from '@/lib/device/services';

/** Links in mail use the server's address. Its fallback page uses the app's own scheme. */
export function createLinkingOptions(): LinkingOptions<ReactNavigation.RootParamList> {
  return {
    prefixes: [getServices().apiUrl, 'crewline://'],
    config: {
      screens: {
        Invitation: 'links/invitation/:token',
        ResetPassword: 'links/password-reset/:token',
      },
    },
  };
}
