import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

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
