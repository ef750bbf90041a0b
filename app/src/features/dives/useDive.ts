import type { Dive } from '@shotline/core/dives/types';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { findInitialFeedItem } from '@/features/feed/feedCache';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { fetchDive } from '@/services/dives';

/** For a dive that is neither in the replica nor in the tag inbox. Starts from the cached feed's copy. */
export function useDive(diveId: string, enabled: boolean): UseQueryResult<Dive> {
  const http = useHttpClient();
  const queryClient = useQueryClient();
  const queryKey = ['dives', diveId];

  function findFeedDive(): Dive | undefined {
    const item = findInitialFeedItem(queryClient, queryKey, { targetType: 'dive', targetId: diveId });
    return item?.kind === 'dive' ? item.dive : undefined;
  }

  return useScreenQuery({ queryKey, queryFn: () => fetchDive(http, diveId), initialData: findFeedDive, enabled });
}
