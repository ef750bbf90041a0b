import sql from 'sql-template-tag';
import type { Queryable } from '../lib/database.ts';

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.execute(sql`SELECT 1`);
}
