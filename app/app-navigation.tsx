import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';

import { useActiveColorScheme } from '@/hooks/use-active-color-scheme';
import { navigationRef } from '@/lib/navigation/navigation-ref';
import { navigationThemes } from '@/lib/theme/themes';

import { createLinkingOptions } from './linking';
import { RootStack } from './root-stack';

const RootNavigator = RootStack.getComponent();

export function AppNavigation() {
  const theme = navigationThemes[useActiveColorScheme()];
  const [linking] = useState(createLinkingOptions);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking}>
      <RootNavigator />
    </NavigationContainer>
  );
}
