import type { Page } from '@shotline/core/common/paging';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { HttpClient } from '@/services/httpClient';
import { useHttpClient } from './useSyncEngine';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function selectItems<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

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
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(http, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems<Item>,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    enabled,
  });
}
