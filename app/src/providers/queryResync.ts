import { partialMatchKey, type Query, type QueryClient } from '@tanstack/react-query';

/** No socket event changes these queries, so a fetch that started before the first connect has missed nothing. */
const SOCKET_INDEPENDENT_KEYS = [['feed', 'list'], ['listings', 'search'], ['businesses'], ['species']];

function isStaleAtFirstConnect({ queryKey, state }: Query): boolean {
  return state.status === 'error' || !SOCKET_INDEPENDENT_KEYS.some((key) => partialMatchKey(queryKey, key));
}

/** Returns the socket's resync listener. Every resync after the first connect invalidates all queries. */
export function createResyncListener(queryClient: QueryClient): () => void {
  let hasConnected = false;
  return () => {
    void queryClient.invalidateQueries({ predicate: hasConnected ? undefined : isStaleAtFirstConnect });
    hasConnected = true;
  };
}
