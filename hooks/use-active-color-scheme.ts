import { useColorScheme } from 'react-native';

import { useAppearanceStore, type ColorScheme } from '@/lib/theme/appearance-store';

/** Resolve the stored appearance preference against the system's colour scheme. */
export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  const preference = useAppearanceStore((state) => state.preference);
  if (preference !== 'system') return preference;
  return systemScheme === 'dark' ? 'dark' : 'light';
}
