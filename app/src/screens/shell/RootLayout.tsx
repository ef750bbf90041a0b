import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { FeedbackHost } from '@/components/FeedbackHost';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { useSessionStore } from '@/stores/sessionStore';

export function RootLayout(): ReactNode {
  const hasAccount = useSessionStore((state) => state.account !== null);
  const hasToken = useSessionStore((state) => state.token !== null);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={hasAccount}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!hasToken}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
          <FeedbackHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
