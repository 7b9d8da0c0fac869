import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Portal } from 'react-native-paper';

import { authGroups, createEntryGuard } from './routes/auth';
import { inboxScreens } from './routes/inbox';
import { Tabs } from './tabs';

/**
 * A feature lists its screens in app/routes/ and spreads them into `Main`. A screen declares its
 * params with StaticScreenProps, from which every useNavigation() call gets its types.
 */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  // Sheets render in this host: above every screen, and below toasts and dialogs.
  layout: ({ children }) => <Portal.Host>{children}</Portal.Host>,
  groups: {
    ...authGroups,
    Main: {
      if: createEntryGuard('main'),
      screens: {
        Tabs,
        ...inboxScreens,
      },
    },
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
