import type { Page, PageQuery } from '@shotline/core/common/paging';
import type {
  Report,
  ReportedContent,
  ReportInput,
  ReportTarget,
  UpheldReport,
} from '@shotline/core/moderation/reports';
import sql, { type Sql } from 'sql-template-tag';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildMemberSubquery } from '../members.ts';
import { PHOTO_JSON } from '../photos.ts';
import { TARGET_DELETED_CONDITION } from './reportTargets.ts';

interface ReportDraft extends ReportInput {
  reporterId: string;
  authorId: string | null;
  content: ReportedContent;
  photoKeys: string[];
}

const REPORT_COLUMNS = sql`
  id, reporter_id, ${buildMemberSubquery(sql`reporter_id`)} AS reporter, target_type, target_id, reason,
  ${buildMemberSubquery(sql`author_id`)} AS author, content,
  ARRAY(
    SELECT ${PHOTO_JSON} FROM media
    WHERE storage_key = ANY(photo_keys) ORDER BY array_position(photo_keys, storage_key)) AS photos,
  ${TARGET_DELETED_CONDITION} AS is_target_deleted, state, created_at`;

function buildTargetCondition({ targetType, targetId }: ReportTarget): Sql {
  return sql`target_id = ${targetId} AND target_type = ${targetType}`;
}

/** Repeating an open report with the same reason returns it unchanged. */
export function insertReport(database: Queryable, draft: ReportDraft): Promise<Report> {
  return database.queryRow(sql`
    INSERT INTO reports (reporter_id, target_type, target_id, author_id, content, photo_keys, reason)
    VALUES (${draft.reporterId}, ${draft.targetType}, ${draft.targetId}, ${draft.authorId},
      ${JSON.stringify(draft.content)}, ${draft.photoKeys}, ${draft.reason})
    ON CONFLICT (target_id, target_type, reporter_id, md5(reason)) WHERE state = 'open'
    DO UPDATE SET reason = excluded.reason
    RETURNING ${REPORT_COLUMNS}`);
}

/** Oldest first. */
export async function listOpenReports(database: Queryable, { cursor, limit }: PageQuery): Promise<Page<Report>> {
  const rows = await database.queryRows<Report>(sql`
    SELECT ${REPORT_COLUMNS} FROM reports
    WHERE state = 'open' AND ${buildTimeCursorCondition(cursor, sql`created_at`, sql`id`, 'ASC')}
    ORDER BY created_at, id LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Newest decision first. Omits the reports whose target was deleted. */
export async function listUpheldReports(
  database: Queryable,
  { cursor, limit }: PageQuery,
): Promise<Page<UpheldReport>> {
  const rows = await database.queryRows<UpheldReport>(sql`
    SELECT ${REPORT_COLUMNS}, upheld_at, ${buildMemberSubquery(sql`moderator_id`)} AS moderator, note
    FROM reports, LATERAL (
      SELECT moderator_id, reason AS note FROM moderation_decisions WHERE item_id = reports.id AND queue = 'reports') decision
    WHERE upheld_at IS NOT NULL AND NOT ${TARGET_DELETED_CONDITION}
      AND ${buildTimeCursorCondition(cursor, sql`upheld_at`, sql`id`)}
    ORDER BY upheld_at DESC, id DESC LIMIT ${limit + 1}`);
  return buildPage(rows, limit, (row) => [row.upheldAt, row.id]);
}

export function lockReport(
  transaction: Queryable,
  reportId: string,
): Promise<(ReportTarget & { authorId: string | null; state: Report['state']; isUpheld: boolean }) | undefined> {
  return transaction.queryOptionalRow(sql`
    SELECT target_type, target_id, author_id, state, upheld_at IS NOT NULL AS is_upheld
    FROM reports WHERE id = ${reportId} FOR UPDATE`);
}

/** Makes `reportId` the target's one upheld report. Call it before closeReports. */
export async function markReportUpheld(transaction: Queryable, reportId: string, target: ReportTarget): Promise<void> {
  await clearUpheldReport(transaction, target);
  await transaction.execute(sql`UPDATE reports SET upheld_at = now() WHERE id = ${reportId}`);
}

export async function clearUpheldReport(database: Queryable, target: ReportTarget): Promise<void> {
  await database.execute(sql`
    UPDATE reports SET upheld_at = NULL, content = NULL WHERE ${buildTargetCondition(target)} AND upheld_at IS NOT NULL`);
}

/** Closes the report with the id `selector`, or every open report on the target `selector`. Returns their ids. */
export async function closeReports(database: Queryable, selector: string | ReportTarget): Promise<string[]> {
  const condition = typeof selector === 'string' ? sql`id = ${selector}` : buildTargetCondition(selector);
  const rows = await database.queryRows<{ id: string }>(sql`
    UPDATE reports SET state = 'closed', content = CASE WHEN upheld_at IS NOT NULL THEN content END, photo_keys = '{}'
    WHERE state = 'open' AND ${condition} RETURNING id`);
  return rows.map((row) => row.id);
}

/** True when the photo is in the snapshot of an open report. */
export async function isReportedPhoto(database: Queryable, storageKey: string): Promise<boolean> {
  const row = await database.queryOptionalRow(sql`
    SELECT FROM reports WHERE state = 'open' AND photo_keys @> ARRAY[${storageKey}::uuid] LIMIT 1`);
  return row !== undefined;
}

export async function updateMemberSuspended(database: Queryable, userId: string, isSuspended: boolean): Promise<void> {
  await database.execute(sql`
    UPDATE users SET suspended_at = CASE WHEN ${isSuspended} THEN coalesce(suspended_at, now()) END WHERE id = ${userId}`);
}
