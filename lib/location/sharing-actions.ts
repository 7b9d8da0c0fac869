import { hasErrorCode } from '@/lib/api/api-error';
import {
  getLocationSharing,
  setLocationSharing,
  type LocationSharingResponse,
  type SharingMode,
} from '@/lib/api/generated';
import { createSerialQueue } from '@/lib/async/serial-queue';
import { getServices } from '@/lib/device/services';

import { invalidatePositions, removeCachedPositions } from './position-cache';
import { useSharingStore } from './sharing-store';

// Requests run in order, so that a slow response cannot restore an earlier mode.
const enqueueRequest = createSerialQueue();

function sendSharingRequest(
  sendRequest: () => Promise<{ data: LocationSharingResponse }>,
): Promise<void> {
  return enqueueRequest(async () => {
    try {
      if (useSharingStore.getState().isOffPending) {
        await setLocationSharing({ body: { mode: 'off' } });
        useSharingStore.setState({ isOffPending: false });
      }
      const { data: sharing } = await sendRequest();
      if (!useSharingStore.getState().isOffPending) useSharingStore.setState({ sharing });
      invalidatePositions();
    } catch (error) {
      if (hasErrorCode(error, 'feature_disabled')) suspendSharing();
      throw error;
    }
  });
}

/** Discard the windows and positions once the teamMap flag is off. The server keeps the mode. */
export function suspendSharing(): void {
  removeCachedPositions();
  useSharingStore.setState({ sharing: undefined, lastUploadTime: undefined });
}

export function reloadSharing(): Promise<void> {
  return sendSharingRequest(() => getLocationSharing());
}

/** On failure the stored windows stay in use, and the next reconnect tries again. */
export function tryReloadSharing(): Promise<void> {
  return reloadSharing().catch(() => undefined);
}

/** Stop on this phone at once, and on the server as soon as it is reachable. */
export function turnSharingOff({ isBlockedByPermission = false } = {}): Promise<void> {
  useSharingStore.setState(({ sharing }) => ({
    sharing: sharing && { ...sharing, mode: 'off', isThisDevice: false, windows: [] },
    isOffPending: true,
    isBlockedByPermission,
    lastUploadTime: undefined,
  }));
  return tryReloadSharing();
}

/** Make this phone share in `mode`. Without the location permission, the mode does not change. */
export async function changeSharingMode(mode: SharingMode): Promise<void> {
  if (mode === 'off') return turnSharingOff();
  const permission = await getServices().locationTracker.requestPermission();
  const isBlockedByPermission = permission !== 'granted';
  useSharingStore.setState({ permission, isBlockedByPermission, lastUploadTime: undefined });
  if (isBlockedByPermission) return;
  await sendSharingRequest(() => setLocationSharing({ body: { mode } }));
}
