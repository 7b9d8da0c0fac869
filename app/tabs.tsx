import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MoreScreen } from '@/components/more/more-screen';

import { TabBar } from './tab-bar';
import { createTabOptions } from './tab-options';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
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
