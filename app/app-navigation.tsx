import { NavigationContainer } from '@react-navigation/native';

import { useActiveColorScheme } from '@/hooks/use-active-color-scheme';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { navigationThemes } from '@/lib/theme/themes';

import { RootStack } from './root-stack';

const RootNavigator = RootStack.getComponent();

export function AppNavigation() {
  const theme = navigationThemes[useActiveColorScheme()];

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <RootNavigator />
    </NavigationContainer>
  );
}
