import type { ApiClient } from '@shotline/dev/server/apiClient';

/** The items of every page of `pathWithQuery`. */
export async function fetchAllItems(client: ApiClient, pathWithQuery: string, cursor = '') {
  const { items, nextCursor } = await client.get(`${pathWithQuery}&cursor=${cursor}`);
  return nextCursor ? [...items, ...(await fetchAllItems(client, pathWithQuery, nextCursor))] : items;
}
