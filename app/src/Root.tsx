import '../global.css';
import '@/locales/i18n';
import { focusManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppState } from 'react-native';
import { RootProvider, type RootProps } from '@/providers/RootProvider';
import { routeContext } from './routeContext';

function Root(props: RootProps): ReactNode {
  return (
    <RootProvider {...props}>
      <ExpoRoot context={routeContext} />
    </RootProvider>
  );
}

/** Called once by an entry point, with that platform's adapters. */
export function registerApp(props: RootProps): void {
  void SplashScreen.preventAutoHideAsync();
  AppState.addEventListener('change', (appState) => focusManager.setFocused(appState !== 'background'));
  registerRootComponent(() => <Root {...props} />);
}
