import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '@/lib/device/services';
import { fontSources } from '@/lib/theme/fonts';

import { AppNavigation } from './app-navigation';
import { AppProviders } from './app-providers';
import { initializeApp, startSubscriptions } from './startup';

void SplashScreen.preventAutoHideAsync();

type AppRootProps = { services: Services };

/** Keeps the splash screen visible until the fonts and the stored state have loaded. */
export function AppRoot({ services }: AppRootProps) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [isInitialized, setIsInitialized] = useState(false);
  const isReady = isInitialized && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void initializeApp(services).finally(() => setIsInitialized(true));
  }, [services]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    return startSubscriptions();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      <AppNavigation />
    </AppProviders>
  );
}
