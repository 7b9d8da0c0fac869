import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AgendaScreen } from '@/components/agenda/agenda-screen';
import { CallsScreen } from '@/components/calls/history/calls-screen';
import { CallsTabBadge } from '@/components/calls/history/calls-tab-badge';
import { InboxScreen } from '@/components/inbox/inbox-screen';
import { InboxTabBadge } from '@/components/inbox/inbox-tab-badge';
import { MoreScreen } from '@/components/more/more-screen';

import { TabBar } from './tab-bar';
import { createTabOptions } from './tab-options';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Inbox: {
      screen: InboxScreen,
      options: createTabOptions({
        titleKey: 'inbox.title',
        icon: 'inbox-outline',
        activeIcon: 'inbox',
        badge: <InboxTabBadge />,
      }),
    },
    Calls: {
      screen: CallsScreen,
      options: createTabOptions({
        titleKey: 'calls.title',
        icon: 'phone-outline',
        activeIcon: 'phone',
        badge: <CallsTabBadge />,
      }),
    },
    Agenda: {
      screen: AgendaScreen,
      options: createTabOptions({
        titleKey: 'agenda.title',
        icon: 'calendar-check-outline',
        activeIcon: 'calendar-check',
      }),
    },
    More: {
      screen: MoreScreen,
      options: createTabOptions({
        titleKey: 'more.title',
        icon: 'dots-horizontal-circle-outline',
        activeIcon: 'dots-horizontal-circle',
      }),
    },
  },
});
