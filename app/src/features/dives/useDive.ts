import type { Dive } from '@shotline/core/dives/types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useHttpClient } from '@/hooks/useSyncEngine';
import { fetchDive } from '@/services/dives';

/** For a dive that is neither in the replica nor in the tag inbox. */
export function useDive(diveId: string, enabled: boolean): UseQueryResult<Dive> {
  const http = useHttpClient();
  return useQuery({ queryKey: ['dives', diveId], queryFn: () => fetchDive(http, diveId), enabled });
}
