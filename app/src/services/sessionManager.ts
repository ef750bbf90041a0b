import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account, AuthResult } from '@shotline/core/members/types';
import { Image } from 'expo-image';
import pLimit from 'p-limit';
import type { Adapters } from '@/adapters/types';
import { deleteAccountStorage } from '@/stores/accountStorage';
import { useSessionStore } from '@/stores/sessionStore';

/** Keeps useSessionStore and its stored copy equal. */
export interface SessionManager {
  restoreSession(): Promise<void>;
  startSession(result: AuthResult): Promise<void>;
  updateAccount(account: Account): Promise<void>;
  /** Signs out locally. The account's logbook and outbox stay on the device. */
  endSession(): Promise<void>;
  /** Signs out locally and deletes all of the account's data from the device. */
  eraseAccount(): Promise<void>;
  handleTokenRefusal(token: string, code: string): Promise<void>;
}

const ACCOUNT_KEY = 'session-account';

export function createSessionManager({ tokenStore, recordStore, photoFileStore }: Adapters): SessionManager {
  const runExclusively = pLimit(1);

  async function endSession(): Promise<void> {
    useSessionStore.setState({ account: null, token: null });
    await tokenStore.deleteToken();
    await AsyncStorage.removeItem(ACCOUNT_KEY);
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
      const serializedAccount = await AsyncStorage.getItem(ACCOUNT_KEY);
      // The iOS keychain survives a reinstall; a token without its account is from an earlier installation.
      if (serializedAccount === null) return tokenStore.deleteToken();
      useSessionStore.setState({ account: JSON.parse(serializedAccount) as Account });
      useSessionStore.setState({ token: await tokenStore.readToken() });
    },
    startSession: ({ token, user }) =>
      runExclusively(async () => {
        // In this order an interruption never pairs one account's data with another account's token.
        await tokenStore.deleteToken();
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
