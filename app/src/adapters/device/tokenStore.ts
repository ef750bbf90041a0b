import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../types';

const TOKEN_KEY = 'session-token';
const ENDED_TOKENS_KEY = 'ended-session-tokens';
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  readEndedTokens: async () => JSON.parse((await SecureStore.getItemAsync(ENDED_TOKENS_KEY)) ?? '[]') as string[],
  writeEndedTokens: (tokens) => SecureStore.setItemAsync(ENDED_TOKENS_KEY, JSON.stringify(tokens), WRITE_OPTIONS),
};
