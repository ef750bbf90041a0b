import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PickedPhoto } from '@/adapters/types';

/** Holds the storage key of the draft whose picker is open. The system keeps one result, so accounts share this key. */
const PICK_TARGET_KEY = 'photo-pick-target';

/** Runs `pickPhotos`, recording that its result belongs to `draftStorageKey`, or to no draft when that is null. */
export async function runRecoverablePick(
  draftStorageKey: string | null,
  pickPhotos: () => Promise<PickedPhoto[]>,
): Promise<PickedPhoto[]> {
  await AsyncStorage.setItem(PICK_TARGET_KEY, draftStorageKey ?? '');
  return pickPhotos().finally(() => AsyncStorage.removeItem(PICK_TARGET_KEY));
}

/** True, once, when the system killed the app during a pick for `draftStorageKey`. */
export async function claimInterruptedPick(draftStorageKey: string): Promise<boolean> {
  if ((await AsyncStorage.getItem(PICK_TARGET_KEY)) !== draftStorageKey) return false;
  await AsyncStorage.removeItem(PICK_TARGET_KEY);
  return true;
}
