import { getDiveNumber, type DiveSortKey } from '@shotline/core/dives/numbering';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/useAccount';
import { useSyncEngine } from '@/hooks/useSyncEngine';
import { useIsOnline } from '@/stores/connectionStore';
import { useSessionStore } from '@/stores/sessionStore';
import { hasPulledLogbook } from '@/sync/dives/divePull';
import { getLogbook } from '@/sync/dives/logbook';
import type { Logbook } from '@/sync/dives/types';

export function useLogbook(): Logbook {
  const { store } = useSyncEngine();
  return useStore(store, () => getLogbook(store));
}

/** The number that `dive` has in the member's logbook, or would have once added. */
export function useDiveNumber(dive: DiveSortKey): number {
  const { store } = useSyncEngine();
  const { priorDiveCount } = useAccount();
  return useStore(store, () => getDiveNumber(getLogbook(store).dives, dive, priorDiveCount));
}

/** True while the device's first pull is under way. */
export function useIsLogbookLoading(): boolean {
  const isOnline = useIsOnline();
  const hasToken = useSessionStore((state) => state.token !== null);
  return !useStore(useSyncEngine().store, hasPulledLogbook) && isOnline && hasToken;
}
