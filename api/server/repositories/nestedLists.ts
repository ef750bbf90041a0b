import type { Page } from '@shotline/core/common/paging';
import sql, { raw } from 'sql-template-tag';
import { createNotFoundError } from '../lib/apiError.ts';
import type { Queryable } from '../lib/database.ts';

/** Returns the page that `listItems` reads for `parentId`. Throws 404 when `parentTable` has no such row. */
export async function listNestedItems<Item>(
  database: Queryable,
  parentTable: 'users' | 'sites',
  parentId: string,
  listItems: (parentId: string) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  const page = await listItems(parentId);
  if (page.items.length > 0) return page;
  if (await database.queryOptionalRow(sql`SELECT FROM ${raw(parentTable)} WHERE id = ${parentId}`)) return page;
  throw createNotFoundError(`${parentTable} row`, parentId);
}
