import AsyncStorage from '@react-native-async-storage/async-storage';

/** The AsyncStorage key of a value that belongs to one account. */
export function getAccountStorageKey(accountId: string, name: string): string {
  return `account/${accountId}/${name}`;
}

export function getDraftStorageKey(accountId: string, draftKey: string): string {
  return getAccountStorageKey(accountId, `draft/${draftKey}`);
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The serialized values of the account's form drafts. */
export async function readSerializedDrafts(accountId: string): Promise<string[]> {
  const keys = await listKeys(getDraftStorageKey(accountId, ''));
  return Promise.all(keys.map(async (key) => (await AsyncStorage.getItem(key)) ?? ''));
}

export async function deleteAccountStorage(accountId: string): Promise<void> {
  const keys = await listKeys(getAccountStorageKey(accountId, ''));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
