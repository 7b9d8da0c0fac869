import { useTheme } from 'react-native-paper';

import { darkColors, lightColors, type ColorTokens } from '@/constants/theme';

export function useColorTokens(): ColorTokens {
  return useTheme().dark ? darkColors : lightColors;
}
