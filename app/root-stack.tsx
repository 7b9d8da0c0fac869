import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Portal } from 'react-native-paper';

import { ActiveCallLayout } from '@/components/calls/active/active-call-layout';
import { AdminGuard } from '@/components/more/admin-guard';

import { accountScreens } from './routes/account';
import { adminKnowledgeScreens, agendaScreens } from './routes/assistant';
import { authGroups, createEntryGuard, sessionIndependentScreens } from './routes/auth';
import { adminCallScreens, callScreens } from './routes/calls';
import { inboxScreens } from './routes/inbox';
import { locationGroup } from './routes/locations';
import { adminTemplateScreens, sendScreens } from './routes/sends';
import { adminSettingsScreens, settingsScreens } from './routes/settings';
import { Tabs } from './tabs';

/**
 * A feature lists its screens in app/routes/ and spreads them into `Main` or `Admin`. A screen
 * declares its params with StaticScreenProps, from which every useNavigation() call gets its types.
 */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  // Sheets render in this host: above every screen, and below toasts and dialogs.
  layout: ({ children, state }) => (
    <Portal.Host>
      <ActiveCallLayout routeName={state.routes[state.index]?.name}>{children}</ActiveCallLayout>
    </Portal.Host>
  ),
  groups: {
    ...authGroups,
    Main: {
      if: createEntryGuard('main'),
      screens: {
        Tabs,
        ...inboxScreens,
        ...callScreens,
        ...agendaScreens,
        ...sendScreens,
        ...accountScreens,
        ...settingsScreens,
      },
    },
    Locations: locationGroup,
    Admin: {
      if: createEntryGuard('main'),
      screenLayout: ({ children }) => <AdminGuard>{children}</AdminGuard>,
      screens: {
        ...adminSettingsScreens,
        ...adminCallScreens,
        ...adminTemplateScreens,
        ...adminKnowledgeScreens,
      },
    },
    SessionIndependent: { screens: sessionIndependentScreens },
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
