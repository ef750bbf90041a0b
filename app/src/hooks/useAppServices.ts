import type { Adapters } from '@/adapters/types';
import { createRequiredContext } from '@/lib/requiredContext';
import type { HttpClient } from '@/services/httpClient';
import type { SessionManager } from '@/services/sessionManager';

export interface AppServices {
  adapters: Adapters;
  sessionManager: SessionManager;
  /** Sends no token. For the /auth routes. */
  anonymousHttp: HttpClient;
}

export const [AppServicesContext, useAppServices] = createRequiredContext<AppServices>('AppServicesContext');

export function useAdapters(): Adapters {
  return useAppServices().adapters;
}
