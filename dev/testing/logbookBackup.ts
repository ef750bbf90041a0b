import type { Database } from '@shotline/api/lib/database';
import sql, { raw } from 'sql-template-tag';

const TABLE_NAMES = ['logbooks', 'dives', 'dive_aliases', 'buddy_tags', 'photos', 'media'];

/** Copies the logbook tables of an idle server, and resolves to the function that restores that copy. */
export async function createLogbookBackup(database: Database): Promise<() => Promise<void>> {
  const backups = await Promise.all(
    TABLE_NAMES.map(raw).map(async (table) => ({
      table,
      ...(await database.queryRow<{ rowsJson: string | null }>(
        sql`SELECT json_agg(table_row)::text AS rows_json FROM ${table} table_row`,
      )),
    })),
  );
  return () =>
    database.runTransaction(async (transaction) => {
      // Disables triggers and foreign key checks.
      await transaction.execute(sql`SET LOCAL session_replication_role = replica`);
      for (const { table, rowsJson } of backups) {
        await transaction.execute(sql`DELETE FROM ${table}`);
        await transaction.execute(
          sql`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${rowsJson})`,
        );
      }
    });
}
