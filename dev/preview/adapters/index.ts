import type { Adapters } from '@/adapters/types';
import { DateTimeInput } from './DateTimeInput';
import { mapAssetStore } from './mapAssetStore';
import { MapView } from './MapView';
import { photoFileStore } from './photoFileStore';
import { photoPicker } from './photoPicker';
import { createRecordStore } from './recordStore';
import { shareProvider } from './shareProvider';

const TOKEN_KEY = 'session-token';
const ENDED_TOKENS_KEY = 'ended-session-tokens';

export const browserAdapters: Adapters = {
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    readEndedTokens: async () => JSON.parse(localStorage.getItem(ENDED_TOKENS_KEY) ?? '[]') as string[],
    writeEndedTokens: async (tokens) => localStorage.setItem(ENDED_TOKENS_KEY, JSON.stringify(tokens)),
  },
  contactsProvider: {
    pickContactName: async () => window.prompt('On a phone this opens your contacts. Contact name:', 'Marta Vella'),
  },
  crashReporter: { reportError: (error) => console.error(error) },
  recordStore: createRecordStore(),
  photoPicker,
  photoFileStore,
  shareProvider,
  mapAssetStore,
  DateTimeInput,
  MapView,
};
