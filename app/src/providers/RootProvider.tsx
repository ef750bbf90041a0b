import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Adapters } from '@/adapters/types';
import { AppServicesContext, type AppServices } from '@/hooks/useAppServices';
import { createConnectionOptions } from '@/services/connectionOptions';
import { createHttpClient } from '@/services/httpClient';
import { createSessionManager } from '@/services/sessionManager';
import { usePreferenceStore } from '@/stores/preferenceStore';

export interface RootProps {
  apiUrl: string;
  adapters: Adapters;
}

/** Restores local state without waiting for the network. A failed step is reported and does not stop the app. */
async function startAppServices({ apiUrl, adapters }: RootProps): Promise<AppServices> {
  const sessionManager = createSessionManager(adapters, apiUrl);
  const results = await Promise.allSettled([
    sessionManager.restoreSession(),
    usePreferenceStore.persist.rehydrate(),
    loadFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold }),
  ]);
  for (const result of results) if (result.status === 'rejected') adapters.crashReporter.reportError(result.reason);
  return {
    adapters,
    sessionManager,
    anonymousHttp: createHttpClient(createConnectionOptions(apiUrl, sessionManager, null)),
  };
}

export function RootProvider({ apiUrl, adapters, children }: PropsWithChildren<RootProps>): ReactNode {
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    void startAppServices({ apiUrl, adapters }).then(setServices);
  }, [apiUrl, adapters]);

  return services && <AppServicesContext value={services}>{children}</AppServicesContext>;
}
