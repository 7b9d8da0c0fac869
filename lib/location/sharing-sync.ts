import { combineStopFunctions } from '@/lib/async/stop-functions';
import { subscribeToForeground } from '@/lib/device/app-state';
import { isFeatureEnabled, useDirectoryStore } from '@/lib/directory/directory-store';
import { subscribeToEvent, type EventType } from '@/lib/realtime/events';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

import { suspendSharing, tryReloadSharing } from './sharing-actions';
import { getTrackingWindows, useSharingStore } from './sharing-store';
import { updateTracker, uploadCurrentPosition } from './tracking';
import { findNextBoundary } from './windows';

// iOS reports few positions while the phone is stationary.
const HEARTBEAT_INTERVAL_MS = 5 * 60_000;
const RELOAD_EVENTS: EventType[] = [
  'sync.ready',
  'sharing.updated',
  'hours.updated',
  'shifts.updated',
];

function loadSharingIfEnabled(): void {
  if (isFeatureEnabled('teamMap')) void tryReloadSharing();
  else if (useDirectoryStore.getState().features.length > 0) suspendSharing();
}

/** Keep the windows current, and track only while one is active. Returns the stop function. */
export function startLocationSharing(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function applyWindows() {
    clearTimeout(timer);
    const windows = getTrackingWindows();
    if (windows.length > 0) {
      const boundaryDelayMs = findNextBoundary(windows, Date.now()) - Date.now();
      timer = setTimeout(applyWindows, Math.min(boundaryDelayMs, HEARTBEAT_INTERVAL_MS));
    }
    void updateTracker().then(uploadCurrentPosition);
  }

  loadSharingIfEnabled();
  applyWindows();
  return combineStopFunctions([
    subscribeToForeground(applyWindows),
    ...RELOAD_EVENTS.map((type) => subscribeToEvent(type, loadSharingIfEnabled)),
    useDirectoryStore.subscribe((state, previousState) => {
      if (state.features !== previousState.features) loadSharingIfEnabled();
    }),
    useSharingStore.subscribe((state, previousState) => {
      if (state.sharing !== previousState.sharing) applyWindows();
    }),
    () => clearTimeout(timer),
  ]);
}

subscribeToSessionEnd(() => void updateTracker());
