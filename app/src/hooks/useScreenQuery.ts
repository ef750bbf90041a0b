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

interface RefetchSubscription {
  navigation: { isFocused(): boolean };
  refetchQuery(): Promise<void>;
}

const refetchSubscriptions = new Set<RefetchSubscription>();

function getPageCount({ state }: Query): number {
  return (state.data as Partial<InfiniteData<unknown>> | null | undefined)?.pages?.length ?? 1;
}

/** Refetches `queryKey` when the calling screen regains focus, and on refetchFocusedScreen. Covered screens stay mounted. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);
  useEffect(() => {
    function shouldRefetchQuery(query: Query): boolean {
      return query.queryHash === queryHash && getPageCount(query) <= MAX_REFETCHED_PAGE_COUNT;
    }
    const subscription: RefetchSubscription = {
      navigation,
      refetchQuery: () => queryClient.refetchQueries({ predicate: shouldRefetchQuery }, { cancelRefetch: false }),
    };
    const removeFocusListener = navigation.addListener('focus', () => void subscription.refetchQuery());
    refetchSubscriptions.add(subscription);
    return () => {
      removeFocusListener();
      refetchSubscriptions.delete(subscription);
    };
  }, [navigation, queryClient, queryHash]);
}

export function refetchFocusedScreen(): Promise<unknown> {
  return Promise.all(
    [...refetchSubscriptions]
      .filter(({ navigation }) => navigation.isFocused())
      .map(({ refetchQuery }) => refetchQuery()),
  );
}

/** useQuery for data that other members can change while the calling screen is covered. */
export function useScreenQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  useRefetchOnFocus(options.queryKey);
  return useQuery(options);
}
