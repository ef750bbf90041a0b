import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';

/** The id of the dive that `diveId` means to `userId`: the target of that member's alias, or `diveId` itself. */
export function buildResolvedDiveId(userId: string, diveId: string): Sql {
  return sql`coalesce((SELECT dive_id FROM dive_aliases WHERE alias_id = ${diveId} AND owner_id = ${userId}), ${diveId})`;
}

export async function insertDiveAlias(
  database: Queryable,
  ownerId: string,
  aliasId: string,
  diveId: string,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO dive_aliases (owner_id, alias_id, dive_id) VALUES (${ownerId}, ${aliasId}, ${diveId})
    ON CONFLICT DO NOTHING`);
}
