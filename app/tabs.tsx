import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AgendaScreen } from '@/components/agenda/agenda-screen';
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
