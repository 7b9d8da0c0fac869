import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocationSharingResponse, SharingWindow } from '@/lib/api/generated';
import type { LocationPermission } from '@/lib/device/location-tracker';
import { subscribeToSessionEnd } from '@/lib/session/session-store';

type SharingState = {
  /** Undefined until it has loaded, and while the teamMap flag is off. */
  sharing?: LocationSharingResponse;
  /** Sharing was turned off on this phone, and the server has not confirmed it. */
  isOffPending?: boolean;
  /** A missing permission turned sharing off, or kept it off. */
  isBlockedByPermission?: boolean;
  permission?: LocationPermission;
  hasPositionError?: boolean;
  lastUploadTime?: number;
};

/** The user's own mode and windows, available offline. It holds no coordinates. */
export const useSharingStore = create<SharingState>()(
  persist((): SharingState => ({}), {
    name: 'crewline.location-sharing',
    skipHydration: true,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Return the windows in which this phone may read its position. */
export function getTrackingWindows(): SharingWindow[] {
  const { sharing } = useSharingStore.getState();
  return sharing?.isThisDevice ? sharing.windows : [];
}

subscribeToSessionEnd(() => useSharingStore.setState({}, true));
