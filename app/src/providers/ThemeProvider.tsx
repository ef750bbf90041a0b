import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ColorSchemeContext } from '@/hooks/useColors';
import { usePreferenceStore } from '@/stores/preferenceStore';
import { createNavigationTheme, createPaperTheme } from '@/theme/libraryThemes';
import { COLORS, getColorVariable } from '@/theme/tokens';

/** Feeds the tokens to Tailwind (as CSS variables), Paper and the navigator. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = usePreferenceStore(({ theme }) => (theme === 'system' ? systemScheme : theme));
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
