import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { lightColors } from '@/constants/theme';
import { i18n } from '@/lib/i18n';

import type { DevicePosition, LocationPermission, LocationTracker } from './location-tracker';
import { scheduleSharingReminders } from './phone-sharing-reminders';

const TASK_NAME = 'location-sharing';
const UPDATE_INTERVAL_MS = 2 * 60_000;

function toDevicePosition({ coords, timestamp }: Location.LocationObject): DevicePosition {
  return { lat: coords.latitude, lng: coords.longitude, timestamp };
}

/**
 * Needs only the while-in-use permission: Android shows a foreground service's notification, and
 * iOS its status bar indicator, for as long as tracking continues in the background.
 */
export const phoneLocationTracker: LocationTracker = {
  async getPermission(): Promise<LocationPermission> {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  async requestPermission(): Promise<LocationPermission> {
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  async getCurrentPosition() {
    const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };
    return toDevicePosition(await Location.getCurrentPositionAsync(options));
  },

  setPositionHandler(handler) {
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK_NAME,
      ({ data }) => {
        const location = data?.locations?.at(-1);
        return handler(location && toDevicePosition(location));
      },
    );
  },

  async startTracking() {
    if (AppState.currentState === 'background') return;
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.Balanced,
      timeInterval: UPDATE_INTERVAL_MS,
      deferredUpdatesInterval: UPDATE_INTERVAL_MS,
      // A stationary phone must keep reporting, and iOS never resumes paused updates by itself.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t('sharing.status.active'),
        notificationBody: i18n.t('sharing.serviceNotification'),
        notificationColor: lightColors.primary,
      },
    });
  },

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  scheduleReminders: scheduleSharingReminders,
};
