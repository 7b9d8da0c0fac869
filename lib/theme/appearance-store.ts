import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getServices } from '@/lib/device/services';

export type ColorScheme = 'light' | 'dark';
export type AppearancePreference = ColorScheme | 'system';

type AppearanceState = { preference: AppearancePreference };

/** The preference belongs to the device, so signing out does not reset it. */
export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ preference: 'system' }), {
    name: 'crewline.appearance',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setAppearancePreference(preference: AppearancePreference): void {
  useAppearanceStore.setState({ preference });
}

/** Apply the preference to system views now and on each change. Returns the stop function. */
export function startAppearanceSync(): () => void {
  const { systemAppearance } = getServices();
  systemAppearance.applyPreference(useAppearanceStore.getState().preference);
  return useAppearanceStore.subscribe((state) =>
    systemAppearance.applyPreference(state.preference),
  );
}
