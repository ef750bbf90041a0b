import { MAX_PAGE_SIZE } from '@shotline/core/common/limits';
import type { Page } from '@shotline/core/common/paging';
import type { HttpClient } from './httpClient';

/** The items of every page of the list route `path`. */
export async function fetchAllItems<Item>(http: HttpClient, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await http.get(path, { cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
