import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';

import { TabLabel } from './tab-label';

type TabDefinition = {
  titleKey: ParseKeys;
  icon: IconName;
  activeIcon: IconName;
  /** An element of the feature that reads its count and renders a TabBadge. */
  badge?: ReactNode;
};

export function createTabOptions({
  titleKey,
  icon,
  activeIcon,
  badge,
}: TabDefinition): BottomTabNavigationOptions {
  return {
    tabBarLabel: ({ focused }) => <TabLabel titleKey={titleKey} isFocused={focused} />,
    tabBarIcon: ({ focused, size }) => (
      <>
        <Icon
          name={focused ? activeIcon : icon}
          size={size}
          color={focused ? 'accent' : 'onSurfaceSubtle'}
        />
        <View style={styles.badge}>{badge}</View>
      </>
    ),
  };
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', left: 33, position: 'absolute', top: -5, width: 52 },
});
