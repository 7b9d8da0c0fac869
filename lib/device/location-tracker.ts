import type { GeoPoint } from '@/lib/api/generated';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

/** `timestamp` is the time of the measurement, in milliseconds since the epoch. */
export type DevicePosition = GeoPoint & { timestamp: number };

/** `position` is undefined if the system reported an error, such as a revoked permission. */
export type PositionHandler = (position: DevicePosition | undefined) => Promise<void>;

export interface LocationTracker {
  getPermission(): Promise<LocationPermission>;
  /** Show the system prompt, if the system still allows it. */
  requestPermission(): Promise<LocationPermission>;
  getCurrentPosition(): Promise<DevicePosition>;
  /** Call this at module scope, since the system can run `handler` without mounting the app. */
  setPositionHandler(handler: PositionHandler): void;
  /** Tracking continues in the background, but starts only in the foreground. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
  /** Replace the notifications that ask the user to open the app, with one per timestamp. */
  scheduleReminders(timestamps: number[]): Promise<void>;
}
