import { configureApiClient } from '@/lib/api/client';
import { startQueryRefetching } from '@/lib/api/query-client';
import { combineStopFunctions } from '@/lib/async/stop-functions';
import { restoreCaches, startCacheSaving } from '@/lib/cache/persistence';
import { startCallEvents } from '@/lib/calls/server-events';
import { registerServices, type Services } from '@/lib/device/services';
import { startDirectorySync } from '@/lib/directory/directory-sync';
import { useSharingStore } from '@/lib/location/sharing-store';
import { startLocationSharing } from '@/lib/location/sharing-sync';
import { useOutboxStore } from '@/lib/outbox/outbox-store';
import { startOutboxSending } from '@/lib/outbox/sender';
import { startContactErasure } from '@/lib/privacy/contact-erasure';
import { startPushRegistration } from '@/lib/push/registration';
import { startConnection } from '@/lib/realtime/connection';
import { startMemberSubscriptions } from '@/lib/session/member-scope';
import { startProfileSync } from '@/lib/session/profile-sync';
import { useSessionStore } from '@/lib/session/session-store';
import { startAppearanceSync, useAppearanceStore } from '@/lib/theme/appearance-store';
import { useDraftStore } from '@/lib/threads/draft-store';
import { startUntranslatedPrompt } from '@/lib/translation/untranslated-prompt';

const initializations = new WeakMap<Services, Promise<void>>();

/**
 * Register `services` and load the stored state that the first screen needs. The root component
 * and the background tasks share one run.
 */
export function initializeApp(services: Services): Promise<void> {
  const initialization = initializations.get(services) ?? loadStoredState(services);
  initializations.set(services, initialization);
  return initialization;
}

async function loadStoredState(services: Services): Promise<void> {
  registerServices(services);
  configureApiClient();
  await Promise.all([
    useSessionStore.persist.rehydrate(),
    useAppearanceStore.persist.rehydrate(),
    useOutboxStore.persist.rehydrate(),
    useDraftStore.persist.rehydrate(),
    useSharingStore.persist.rehydrate(),
  ]);
  await restoreCaches();
}

/** Start the subscriptions that last as long as the app is mounted. Returns the stop function. */
export function startSubscriptions(): () => void {
  return combineStopFunctions([
    startAppearanceSync(),
    startProfileSync(),
    startQueryRefetching(),
    startMemberSubscriptions([
      startCacheSaving,
      startCallEvents,
      startContactErasure,
      startDirectorySync,
      startLocationSharing,
      startUntranslatedPrompt,
      startOutboxSending,
      startPushRegistration,
      startConnection,
    ]),
  ]);
}
