import type { Services } from '@/lib/device/services';
import { handlePosition } from '@/lib/location/tracking';

import { initializeApp } from './startup';

/** Call this at module scope: the system delivers positions also when no component is mounted. */
export function registerLocationTask(services: Services): void {
  services.locationTracker.setPositionHandler(async (position) => {
    await initializeApp(services);
    await handlePosition(position);
  });
}
