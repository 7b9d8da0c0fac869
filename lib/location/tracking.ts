import { toApiError } from '@/lib/api/api-error';
import { storePosition } from '@/lib/api/generated';
import { createSerialQueue } from '@/lib/async/serial-queue';
import type { DevicePosition } from '@/lib/device/location-tracker';
import { getServices } from '@/lib/device/services';

import { invalidatePositions } from './position-cache';
import { tryReloadSharing, turnSharingOff } from './sharing-actions';
import { getTrackingWindows, useSharingStore } from './sharing-store';
import { findActiveWindow, listUpcomingStartTimes } from './windows';

const MIN_UPLOAD_INTERVAL_MS = 60_000;
const MAX_MEASUREMENT_AGE_MS = 5 * 60_000;
// iOS keeps at most 64 scheduled notifications per app.
const MAX_REMINDER_COUNT = 20;

const enqueueTrackerUpdate = createSerialQueue();
const enqueueUpload = createSerialQueue();

function isTrackingAllowed(): boolean {
  return findActiveWindow(getTrackingWindows(), Date.now()) !== undefined;
}

function reportPositionError(): void {
  useSharingStore.setState({ hasPositionError: true });
}

async function checkPermission(): Promise<void> {
  const permission = await getServices().locationTracker.getPermission();
  useSharingStore.setState({ permission });
  if (permission === 'granted') useSharingStore.setState({ isBlockedByPermission: false });
  else if (useSharingStore.getState().sharing?.isThisDevice) {
    void turnSharingOff({ isBlockedByPermission: true });
  }
}

/** Apply the permission and the stored windows to the tracker and its reminders. */
export function updateTracker(): Promise<void> {
  return enqueueTrackerUpdate(async () => {
    const { locationTracker } = getServices();
    await checkPermission();
    if (isTrackingAllowed()) await locationTracker.startTracking().catch(reportPositionError);
    else await locationTracker.stopTracking();
    const startTimes = listUpcomingStartTimes(getTrackingWindows(), Date.now());
    // Scheduling can fail without the notification permission, which tracking does not need.
    await locationTracker
      .scheduleReminders(startTimes.slice(0, MAX_REMINDER_COUNT))
      .catch(() => undefined);
  });
}

async function uploadPosition({ lat, lng, timestamp }: DevicePosition): Promise<void> {
  const now = Date.now();
  const window = findActiveWindow(getTrackingWindows(), now);
  // The system can deliver a cached position that it measured before the window.
  if (!window || timestamp < Date.parse(window.start)) return;
  if (now - timestamp > MAX_MEASUREMENT_AGE_MS) return;
  if (now - (useSharingStore.getState().lastUploadTime ?? 0) < MIN_UPLOAD_INTERVAL_MS) return;
  try {
    await storePosition({ body: { lat, lng } });
    useSharingStore.setState({ lastUploadTime: now, hasPositionError: false });
    invalidatePositions();
  } catch (error) {
    // A refusal means that the stored windows are outdated. A position is never queued.
    if (!toApiError(error).isTransient) await tryReloadSharing();
  }
}

/** The tracker's PositionHandler. It also ends tracking, since background timers may not fire. */
export async function handlePosition(position: DevicePosition | undefined): Promise<void> {
  if (position) await enqueueUpload(() => uploadPosition(position));
  else await checkPermission();
  if (!isTrackingAllowed()) await updateTracker();
}

export async function uploadCurrentPosition(): Promise<void> {
  if (!isTrackingAllowed()) return;
  await getServices()
    .locationTracker.getCurrentPosition()
    .then(handlePosition, reportPositionError);
}
