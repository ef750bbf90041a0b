import type { ProRequest, ProRequestInput } from '@shotline/core/moderation/proRequests';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useHttpClient, useSyncEngine } from '@/hooks/useSyncEngine';
import { fetchLatestProRequest, submitProRequest } from '@/services/proRequests';
import { sendWithPhotos } from '@/sync/localPhotos';

const LATEST_REQUEST_KEY = ['pro-requests', 'latest'];

/** The member's latest request, or null. A moderator's decision refetches it. */
export function useLatestProRequest(): UseQueryResult<ProRequest | null> {
  const http = useHttpClient();
  const query = useQuery({ queryKey: LATEST_REQUEST_KEY, queryFn: () => fetchLatestProRequest(http) });
  useSocketEvent('account:changed', () => void query.refetch());
  return query;
}

/** Returns a function that submits a request and rejects when the server refuses it. */
export function useSubmitProRequest(): (input: ProRequestInput) => Promise<void> {
  const engine = useSyncEngine();
  const queryClient = useQueryClient();
  return async (input) => {
    const request = await sendWithPhotos(engine, [input.certPhotoKey], () => submitProRequest(engine.http, input));
    queryClient.setQueryData(LATEST_REQUEST_KEY, request);
  };
}
