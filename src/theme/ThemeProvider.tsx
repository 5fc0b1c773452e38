import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
// Paper's Babel plugin cannot resolve MD3LightTheme or MD3DarkTheme, and importing one bundles all of Paper.
import { configureFonts, DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { useServices } from '@/services/services';
import { usePreferencesStore } from '@/stores/preferences';
import { DARK_THEME, LIGHT_THEME, ThemeContext, type Theme } from './theme';
import { FONTS } from './typography';

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      onBackground: colors.textPrimary,
      surfaceVariant: colors.surfaceMuted,
      inverseOnSurface: colors.onInverseSurface,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setColorScheme } = useServices();
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  useEffect(() => setColorScheme(preference === 'system' ? 'unspecified' : preference), [preference, setColorScheme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
