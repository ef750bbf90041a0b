import {
  hashKey,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type Query,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** A refetch requests every loaded page in sequence, so a longer list waits for pull to refresh. */
const MAX_REFETCHED_PAGE_COUNT = 5;

function getPageCount({ state }: Query): number {
  return (state.data as Partial<InfiniteData<unknown>> | null | undefined)?.pages?.length ?? 1;
}

/** Refetches `queryKey` when the calling screen regains focus. Covered screens and inactive tabs stay mounted. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  useEffect(() => {
    function shouldRefetchQuery(query: Query): boolean {
      return query.queryHash === queryHash && getPageCount(query) <= MAX_REFETCHED_PAGE_COUNT;
    }
    return navigation.addListener(
      'focus',
      () => void queryClient.refetchQueries({ predicate: shouldRefetchQuery }, { cancelRefetch: false }),
    );
  }, [navigation, queryClient, queryHash]);
}

/** useQuery for data that other members can change while the calling screen is covered. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  useRefetchOnFocus(options.queryKey);
  return useQuery(options);
}
