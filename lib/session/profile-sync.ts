import { subscribeToForeground } from '@/lib/device/app-state';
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
  return subscribeToForeground(syncProfile);
}

subscribeToEvent('user.updated', ({ data }) => {
  if (data.id === getSessionUser()?.id) syncProfile();
});
