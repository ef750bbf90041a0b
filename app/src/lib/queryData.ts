import type { Page } from '@shotline/core/common/paging';
import type { InfiniteData, QueryClient, QueryKey, SetDataOptions } from '@tanstack/react-query';

/** The cached data of a usePagedQuery. */
export type PagedData<Item> = InfiniteData<Page<Item>>;

export function listPageItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Replaces the items of each cached page. Does nothing when `queryKey` has no data. */
export function updatePageItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
  options?: SetDataOptions,
): void {
  queryClient.setQueryData<PagedData<Item>>(
    queryKey,
    (data) =>
      data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })) },
    options,
  );
}

/** Invalidates every query whose key starts with one of `resourceNames`. Resolves after the refetches. */
export async function invalidateResources(queryClient: QueryClient, resourceNames: string[]): Promise<void> {
  await Promise.all(resourceNames.map((resourceName) => queryClient.invalidateQueries({ queryKey: [resourceName] })));
}
