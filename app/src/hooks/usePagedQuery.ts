import type { Page } from '@shotline/core/common/paging';
import { keepPreviousData, useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { listPageItems } from '@/lib/queryData';
import type { HttpClient } from '@/services/httpClient';
import { useRefetchOnFocus } from './useScreenQuery';
import { useHttpClient } from './useSyncEngine';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/**
 * Loads a list route page by page; `data` is the items of all loaded pages.
 * `keepsPreviousData` shows the previous key's items while a changed search or filter loads.
 */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (http: HttpClient, cursor: string | null) => Promise<Page<Item>>,
  { enabled = true, keepsPreviousData = false }: { enabled?: boolean; keepsPreviousData?: boolean } = {},
): PagedQuery<Item> {
  const http = useHttpClient();
  useRefetchOnFocus(queryKey);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(http, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listPageItems<Item>,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled,
  });
}
