import { AppState } from 'react-native';

import { subscribeToEvent } from '@/lib/realtime/events';

import { reloadSessionUser } from './session-actions';
import { getSessionUser } from './session-store';

function syncProfile(): void {
  // On failure the cached profile stays in use until the next return to the foreground.
  if (getSessionUser()) reloadSessionUser().catch(() => undefined);
}

/** Reload the profile now and on each return to the foreground. Returns the stop function. */
export function startProfileSync(): () => void {
  syncProfile();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') syncProfile();
  });
  return () => subscription.remove();
}

subscribeToEvent('user.updated', ({ data }) => {
  if (data.id === getSessionUser()?.id) syncProfile();
});
