import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareProvider } from '@/adapters/device/shareProvider';
import { tokenStore } from '@/adapters/device/tokenStore';
import { createNetworkError, RequestError } from '@/lib/errors';
import { revokeSession } from '@/services/auth';
import { createSessionManager } from '@/services/sessionManager';
import { useSessionStore } from '@/stores/sessionStore';

jest.mock('@/services/auth', () => ({ createTokenClient: (_baseUrl, token) => token, revokeSession: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const user = { id: 'member' };

/** Discards the timers and memory of the previous run, and keeps its storage. */
async function restartApp() {
  jest.clearAllTimers();
  useSessionStore.setState(useSessionStore.getInitialState());
  const sessionManager = createSessionManager(
    { tokenStore, shareProvider, crashReporter: { reportError: console.error } },
    '',
  );
  await sessionManager.restoreSession();
  return sessionManager;
}

/** The tokens that the app sends in the next minute to a server that answers with `sendResponse`. */
async function listRevokedTokens(sendResponse = async () => undefined) {
  jest.mocked(revokeSession).mockReset().mockImplementation(sendResponse);
  await jest.advanceTimersByTimeAsync(60_000);
  return jest.mocked(revokeSession).mock.calls.flat();
}

beforeEach(async () => {
  await Promise.all([AsyncStorage.clear(), tokenStore.deleteToken()]);
  jest.mocked(revokeSession).mockRejectedValue(createNetworkError('Offline'));
});

test('every session that ended offline is revoked once, and the current session is not', async () => {
  const sessionManager = await restartApp();
  for (const token of ['first', 'second']) {
    await sessionManager.startSession({ token, user });
    await sessionManager.endSession();
  }
  await sessionManager.startSession({ token: 'current', user });
  expect(await listRevokedTokens()).toEqual(['first', 'second']);
  await restartApp();
  expect(await listRevokedTokens()).toEqual([]);
  expect(useSessionStore.getState().token).toBe('current');
});

test.each([
  [401, []],
  [429, ['ended']],
  [503, ['ended']],
])('after status %i the tokens still to revoke are %j', async (status, expectedTokens) => {
  const sessionManager = await restartApp();
  await sessionManager.startSession({ token: 'ended', user });
  await sessionManager.endSession();
  await listRevokedTokens(() => Promise.reject(new RequestError(status, { code: 'refused', message: '' })));
  expect(await listRevokedTokens()).toEqual(expectedTokens);
});

test('a sign-out that fails in the keychain is completed at the next start', async () => {
  const sessionManager = await restartApp();
  await sessionManager.startSession({ token: 'ended', user });
  jest.spyOn(tokenStore, 'writeEndedTokens').mockRejectedValueOnce(new Error('Keychain failure'));
  await expect(sessionManager.endSession()).rejects.toThrow('Keychain failure');
  await restartApp();
  expect(useSessionStore.getState()).toEqual({ account: null, token: null });
  expect(await listRevokedTokens()).toEqual(['ended']);
});

test("ending a session deletes the account's exported file", async () => {
  const sessionManager = await restartApp();
  await shareProvider.shareFile({ name: 'export.json', mimeType: 'application/json', content: '{}' });
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(new File(uri).exists).toBe(true);
  await sessionManager.endSession();
  expect(new File(uri).exists).toBe(false);
});
