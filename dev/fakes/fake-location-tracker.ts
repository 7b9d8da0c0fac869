import type { GeoPoint } from '@/lib/api/generated';
import type {
  LocationPermission,
  LocationTracker,
  PositionHandler,
} from '@/lib/device/location-tracker';

/** A phone in the south of Venlo that moves only on request. */
export class FakeLocationTracker implements LocationTracker {
  permission: LocationPermission = 'granted';
  isTracking = false;
  reminderTimestamps: number[] = [];
  private point: GeoPoint = { lat: 51.3475, lng: 6.1335 };
  private handler?: PositionHandler;

  async moveTo(point: GeoPoint, timestamp = Date.now()) {
    this.point = point;
    if (this.isTracking) await this.handler?.({ ...point, timestamp });
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    return this.permission;
  }

  async getCurrentPosition() {
    return { ...this.point, timestamp: Date.now() };
  }

  setPositionHandler(handler: PositionHandler) {
    this.handler = handler;
  }

  async startTracking() {
    this.isTracking = true;
  }

  async stopTracking() {
    this.isTracking = false;
  }

  async scheduleReminders(timestamps: number[]) {
    this.reminderTimestamps = timestamps;
  }
}
