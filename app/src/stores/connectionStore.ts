import { create } from 'zustand';

/** `isOnline` is whether the API answered the latest attempt to reach it. */
export const useConnectionStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export function setOnline(isOnline: boolean): void {
  if (useConnectionStore.getState().isOnline !== isOnline) useConnectionStore.setState({ isOnline });
}

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
