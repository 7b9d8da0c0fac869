import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { AppProviders } from '@/app/app-providers';
import { getServices, registerServices, type Services } from '@/lib/device/services';
import { startSession, type SessionUser } from '@/lib/session/session-store';

import { buildSession, buildUser } from './session-factories';

export type RenderOptions = {
  /** The signed-in user; null renders without a session. */
  user?: SessionUser | null;
  services?: Partial<Services>;
};

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Previous' }, { name: 'Subject' }] };

export function applyRenderOptions({ user = buildUser(), services }: RenderOptions): void {
  registerServices({ ...getServices(), ...services });
  if (user) startSession(buildSession({ user }));
}

/**
 * Render `element` as a pushed screen, so that going back unmounts it. Navigation to any other
 * route calls the returned `onNavigate` mock with the route's name and params.
 */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  applyRenderOptions(options);
  const onNavigate = jest.fn();

  function recordNavigation({ payload }: { payload?: { name?: string; params?: object } }) {
    onNavigate(payload?.name, payload?.params);
  }

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AppProviders>
        <NavigationContainer initialState={INITIAL_STATE} onUnhandledAction={recordNavigation}>
          <Portal.Host>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous">{() => null}</Stack.Screen>
              <Stack.Screen name="Subject">{() => children}</Stack.Screen>
            </Stack.Navigator>
          </Portal.Host>
        </NavigationContainer>
      </AppProviders>
    );
  }

  await renderAsync(element, { wrapper: Wrapper });
  return { onNavigate };
}
