import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { paperThemes } from '@/lib/theme/themes';

type DarkThemeScopeProps = { children: ReactNode };

/** Renders `children` with the dark colours, whatever the appearance preference is. */
export function DarkThemeScope({ children }: DarkThemeScopeProps) {
  return <ThemeProvider theme={paperThemes.dark}>{children}</ThemeProvider>;
}
