import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account, AuthResult } from '@shotline/core/members/types';
import { Image } from 'expo-image';
import pLimit from 'p-limit';
import type { Adapters } from '@/adapters/types';
import { deleteAccountStorage } from '@/stores/accountStorage';
import { useSessionStore } from '@/stores/sessionStore';
import { createSessionRevoker } from './sessionRevoker';

/** Keeps useSessionStore and its stored copy equal. */
export interface SessionManager {
  restoreSession(): Promise<void>;
  startSession(result: AuthResult): Promise<void>;
  updateAccount(account: Account): Promise<void>;
  /** Signs out, and revokes the session once the server is reachable. The account's logbook and outbox stay. */
  endSession(): Promise<void>;
  /** Signs out locally and deletes all of the account's data from the device. */
  eraseAccount(): Promise<void>;
  handleTokenRefusal(token: string, code: string): Promise<void>;
}

const ACCOUNT_KEY = 'session-account';

export function createSessionManager(adapters: Adapters, baseUrl: string): SessionManager {
  const { tokenStore, recordStore, photoFileStore, shareProvider } = adapters;
  const sessionRevoker = createSessionRevoker(adapters, baseUrl);
  const runExclusively = pLimit(1);

  async function revokeStoredToken(): Promise<void> {
    const token = await tokenStore.readToken();
    if (token) await sessionRevoker.queueRevocation(token);
    await tokenStore.deleteToken();
  }

  async function endSession(): Promise<void> {
    useSessionStore.setState({ account: null, token: null });
    await AsyncStorage.removeItem(ACCOUNT_KEY).finally(revokeStoredToken);
    await shareProvider.deleteSharedFiles();
  }

  async function eraseAccount(): Promise<void> {
    const { account } = useSessionStore.getState();
    if (!account) return;
    await endSession();
    await Promise.all([
      recordStore.deleteAccountRecords(account.id),
      photoFileStore.deleteAccountFiles(account.id),
      deleteAccountStorage(account.id),
      Image.clearDiskCache(),
    ]);
  }

  return {
    async restoreSession() {
      sessionRevoker.sendRevocations();
      const serializedAccount = await AsyncStorage.getItem(ACCOUNT_KEY);
      // A token without its account is from an interrupted sign-out, or from an earlier installation on iOS.
      if (serializedAccount === null) return revokeStoredToken();
      useSessionStore.setState({ account: JSON.parse(serializedAccount) as Account });
      useSessionStore.setState({ token: await tokenStore.readToken() });
    },
    startSession: ({ token, user }) =>
      runExclusively(async () => {
        // In this order an interruption never pairs one account's data with another account's token.
        await revokeStoredToken();
        await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(user));
        await tokenStore.writeToken(token);
        useSessionStore.setState({ account: user, token });
      }),
    updateAccount: (account) =>
      runExclusively(async () => {
        if (useSessionStore.getState().account?.id !== account.id) return;
        useSessionStore.setState({ account });
        await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
      }),
    endSession: () => runExclusively(endSession),
    eraseAccount: () => runExclusively(eraseAccount),
    handleTokenRefusal: (token, code) =>
      runExclusively(async () => {
        if (useSessionStore.getState().token !== token) return;
        if (code === 'account_deleted') return eraseAccount();
        useSessionStore.setState({ token: null });
        await tokenStore.deleteToken();
      }),
  };
}
