import pLimit from 'p-limit';
import type { Adapters } from '@/adapters/types';
import { hasStatus, RequestError } from '@/lib/errors';
import { createTokenClient, revokeSession } from './auth';

/** Revokes the server sessions that have ended on this device. It sends their tokens to no other route. */
interface SessionRevoker {
  /** Resolves once `token` is stored. The revocation continues in the background. */
  queueRevocation(token: string): Promise<void>;
  /** Sends the stored revocations in the background, and retries until the server has answered each. */
  sendRevocations(): void;
}

const RETRY_DELAY_MS = 5000;

export function createSessionRevoker({ tokenStore, crashReporter }: Adapters, baseUrl: string): SessionRevoker {
  const runExclusively = pLimit(1);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function updateEndedTokens(updateTokens: (tokens: string[]) => string[]): Promise<void> {
    return runExclusively(async () => tokenStore.writeEndedTokens(updateTokens(await tokenStore.readEndedTokens())));
  }

  async function revokeEndedSessions(): Promise<void> {
    for (const token of await tokenStore.readEndedTokens()) {
      await revokeSession(createTokenClient(baseUrl, token)).catch((error: unknown) => {
        if (!hasStatus(error, 401)) throw error;
      });
      await updateEndedTokens((tokens) => tokens.filter((endedToken) => endedToken !== token));
    }
  }

  function sendRevocations(): void {
    revokeEndedSessions().catch((error: unknown) => {
      if (!(error instanceof RequestError)) return crashReporter.reportError(error);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(sendRevocations, RETRY_DELAY_MS);
    });
  }

  return {
    sendRevocations,
    async queueRevocation(token) {
      await updateEndedTokens((tokens) => [...tokens, token]);
      sendRevocations();
    },
  };
}
