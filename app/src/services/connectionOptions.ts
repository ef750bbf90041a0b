import { setOnline } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';
import type { ConnectionOptions } from './httpClient';
import type { SessionManager } from './sessionManager';

/** Connects a client to the session. It sends a token only while `accountId` is the signed-in account. */
export function createConnectionOptions(
  baseUrl: string,
  sessionManager: SessionManager,
  accountId: string | null,
): ConnectionOptions {
  return {
    baseUrl,
    getToken() {
      const { account, token } = useSessionStore.getState();
      return account?.id === accountId ? token : null;
    },
    onTokenRefused: (token, code) => void sessionManager.handleTokenRefusal(token, code),
    onReachability: setOnline,
  };
}
