import { configureApiClient } from '@/lib/api/client';
import { startQueryRefetching } from '@/lib/api/query-client';
import { registerServices, type Services } from '@/lib/device/services';
import { startProfileSync } from '@/lib/session/profile-sync';
import { useSessionStore } from '@/lib/session/session-store';
import { startAppearanceSync, useAppearanceStore } from '@/lib/theme/appearance-store';

/** Register `services` and load the stored state that the first screen needs. */
export async function initializeApp(services: Services): Promise<void> {
  registerServices(services);
  configureApiClient();
  await Promise.all([useSessionStore.persist.rehydrate(), useAppearanceStore.persist.rehydrate()]);
}

/** Start the subscriptions that last as long as the app is mounted. Returns the stop function. */
export function startSubscriptions(): () => void {
  const stopFunctions = [startAppearanceSync(), startProfileSync(), startQueryRefetching()];
  return () => stopFunctions.forEach((stopSubscription) => stopSubscription());
}
