import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, fontFamilies, lightColors, type ColorTokens } from '@/constants/theme';

// Each Inter weight is its own font family, so fontWeight must not select another face.
const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperTheme(baseTheme: MD3Theme, colors: ColorTokens): MD3Theme {
  const { accent, onPrimary, primary, primaryContainer, surface } = colors;
  return {
    ...baseTheme,
    fonts: paperFonts,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onBackground: colors.onSurface,
      onPrimaryContainer: accent,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: accent,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: primaryContainer,
      onTertiaryContainer: accent,
      onErrorContainer: colors.error,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceSubtle,
      elevation: {
        ...baseTheme.colors.elevation,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createNavigationTheme(baseTheme: Theme, colors: ColorTokens): Theme {
  return {
    ...baseTheme,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.negativeFill,
    },
  };
}

export const paperThemes = {
  light: createPaperTheme(MD3LightTheme, lightColors),
  dark: createPaperTheme(MD3DarkTheme, darkColors),
};

export const navigationThemes = {
  light: createNavigationTheme(DefaultTheme, lightColors),
  dark: createNavigationTheme(DarkTheme, darkColors),
};
