import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ColorSchemeContext } from '@/hooks/useColors';
import { usePreferenceStore } from '@/stores/preferenceStore';
import { createNavigationTheme, createPaperTheme } from '@/theme/libraryThemes';
import { COLORS, getColorVariable } from '@/theme/tokens';

/** Feeds the tokens to Tailwind (as CSS variables), Paper and the navigator. Replaces the splash screen. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themePreference = usePreferenceStore((state) => state.theme);
  const colorScheme = themePreference === 'system' ? systemScheme : themePreference;
  const themes = useMemo(
    () => ({
      paper: createPaperTheme(colorScheme),
      navigation: createNavigationTheme(colorScheme),
      variables: vars(
        Object.fromEntries(Object.entries(COLORS[colorScheme]).map(([name, color]) => [getColorVariable(name), color])),
      ),
    }),
    [colorScheme],
  );

  // The keyboard, pickers and share sheet follow the native appearance.
  useEffect(() => nativeColorScheme.set(themePreference), [themePreference]);
  useEffect(() => void setBackgroundColorAsync(COLORS[colorScheme].background), [colorScheme]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={themes.variables} className="flex-1 overflow-hidden bg-background">
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        <PaperProvider theme={themes.paper}>
          <NavigationThemeProvider value={themes.navigation}>{children}</NavigationThemeProvider>
        </PaperProvider>
      </View>
    </ColorSchemeContext>
  );
}
