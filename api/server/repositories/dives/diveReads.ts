import type { Page, PageQuery } from '@shotline/core/common/paging';
import { uuidSchema } from '@shotline/core/common/schemas';
import { REVISION_MODULUS } from '@shotline/core/dives/revisionChecksum';
import type { DiveChangesQuery } from '@shotline/core/dives/schemas';
import type { Dive, DiveChanges, DiveVersion, OwnDive } from '@shotline/core/dives/types';
import sql, { raw, type Sql } from 'sql-template-tag';
import { number, tuple } from 'yup';
import { buildPage, buildTimeCursorCondition, decodeCursor, encodeCursor } from '../../lib/cursor.ts';
import type { Queryable } from '../../lib/database.ts';
import { buildJsonSubquery } from '../../lib/sqlFragments.ts';
import { buildSurvivingIdSubquery } from '../sites/sites.ts';
import { buildDiveAccessCondition, buildVisibilityCondition } from '../visibility.ts';
import { buildResolvedDiveId } from './diveAliases.ts';
import { buildSharedDiveCondition } from './diveCounts.ts';
import { buildDiveColumns, buildDiveVersionJson, buildOwnDiveColumns } from './diveProjection.ts';
import { buildPendingTagSource } from './tagInbox.ts';

const changesCursorSchema = tuple([
  number().integer().min(-1).max(Number.MAX_SAFE_INTEGER).required(),
  uuidSchema.required(),
]).required();

const INITIAL_CHANGES_CURSOR = encodeCursor([-1, '00000000-0000-0000-0000-000000000000']);

/** The number of the newest live dive of `ownerId` among the rows, named `counted_dive`, that meet `condition`. */
function buildDiveNumber(ownerId: string, condition: Sql): Sql {
  return sql`(SELECT prior_dive_count FROM users WHERE id = ${ownerId}) + (
    SELECT count(*) FROM dives counted_dive
    WHERE counted_dive.owner_id = ${ownerId} AND counted_dive.deleted_at IS NULL AND ${condition})`;
}

function buildVersionQuery(ownerId: string, diveId: string, isNew = false): Sql {
  const isNotLater = sql`(counted_dive.start_at, counted_dive.id) <= (dive.start_at, dive.id)`;
  return sql`
    SELECT ${buildDiveVersionJson(ownerId, { diveNumber: buildDiveNumber(ownerId, isNotLater), isNew })} AS dive FROM dives dive
    WHERE dive.id = ${buildResolvedDiveId(ownerId, diveId)} AND dive.owner_id = ${ownerId}`;
}

/** The owner's dive or its tombstone. Throws when `ownerId` has neither. `isNew` is that of `OwnDiveOptions`. */
export async function getDiveVersion(
  database: Queryable,
  ownerId: string,
  diveId: string,
  { isNew = false } = {},
): Promise<DiveVersion> {
  return (await database.queryRow<{ dive: DiveVersion }>(buildVersionQuery(ownerId, diveId, isNew))).dive;
}

function buildVisibleDiveQuery(viewerId: string, diveId: string): Sql {
  return sql`
    SELECT ${buildJsonSubquery(buildDiveColumns(viewerId, 'dive'))} AS dive FROM dives dive
    WHERE dive.id = ${diveId} AND ${buildDiveAccessCondition(viewerId, 'dive')}`;
}

/** The dive without its owner-only fields, when the viewer may open it. */
export async function findVisibleDive(
  database: Queryable,
  viewerId: string,
  diveId: string,
): Promise<Dive | undefined> {
  return (await database.queryOptionalRow<{ dive: Dive }>(buildVisibleDiveQuery(viewerId, diveId)))?.dive;
}

/** Like findVisibleDive, but an `OwnDive` for its owner. */
export async function findDive(database: Queryable, viewerId: string, diveId: string): Promise<Dive | undefined> {
  const row = await database.queryOptionalRow<{ dive: Dive }>(sql`
    ${buildVersionQuery(viewerId, diveId)} AND dive.deleted_at IS NULL
    UNION ALL ${buildVisibleDiveQuery(viewerId, diveId)} AND dive.owner_id <> ${viewerId}`);
  return row?.dive;
}

/** Pages the dives rows, named `alias`, that meet `condition`, newest first. `columns` reads the row named `dive`. */
async function listDives<Item extends Dive>(
  database: Queryable,
  { alias = 'dive', condition, columns }: { alias?: string; condition: Sql; columns: Sql },
  { cursor, limit }: PageQuery,
): Promise<Page<Item>> {
  const dives = await database.queryRows<Item>(sql`
    SELECT ${columns}
    FROM (
      SELECT * FROM dives ${raw(alias)} WHERE ${condition} AND ${buildTimeCursorCondition(cursor, sql`start_at`, sql`id`)}
      ORDER BY start_at DESC, id DESC LIMIT ${limit + 1}) dive
    ORDER BY dive.start_at DESC, dive.id DESC`);
  return buildPage(dives, limit, (dive) => [dive.startAt, dive.id]);
}

export function listOwnDives(database: Queryable, ownerId: string, pageQuery: PageQuery): Promise<Page<OwnDive>> {
  const isAfterCursor = buildTimeCursorCondition(pageQuery.cursor, sql`counted_dive.start_at`, sql`counted_dive.id`);
  const diveNumber = sql`${buildDiveNumber(ownerId, isAfterCursor)} + 1 - row_number() OVER (ORDER BY dive.start_at DESC, dive.id DESC)`;
  const condition = sql`dive.owner_id = ${ownerId} AND dive.deleted_at IS NULL`;
  return listDives(database, { condition, columns: buildOwnDiveColumns(ownerId, { diveNumber }) }, pageQuery);
}

export function listMemberDives(
  database: Queryable,
  viewerId: string,
  ownerId: string,
  pageQuery: PageQuery,
): Promise<Page<Dive>> {
  if (ownerId === viewerId) return listOwnDives(database, ownerId, pageQuery);
  const condition = sql`dive.owner_id = ${ownerId} AND dive.deleted_at IS NULL AND ${buildVisibilityCondition(viewerId, 'dive')}`;
  return listDives(database, { condition, columns: buildDiveColumns(viewerId, 'dive') }, pageQuery);
}

/** The viewer's dives that have `otherUserId` as an accepted buddy. */
export function listSharedDives(
  database: Queryable,
  viewerId: string,
  otherUserId: string,
  pageQuery: PageQuery,
): Promise<Page<Dive>> {
  const condition = buildSharedDiveCondition(viewerId, sql`${otherUserId}`);
  return listDives(
    database,
    { alias: 'shared_dive', condition, columns: buildDiveColumns(viewerId, 'dive') },
    pageQuery,
  );
}

/** For a merged `siteId`, the dives of the surviving site. */
export function listSiteDives(
  database: Queryable,
  viewerId: string,
  siteId: string,
  pageQuery: PageQuery,
): Promise<Page<Dive>> {
  const condition = sql`dive.site_id = ${buildSurvivingIdSubquery(siteId)}
    AND ${buildDiveAccessCondition(viewerId, 'dive')}`;
  return listDives(database, { condition, columns: buildDiveColumns(viewerId, 'dive') }, pageQuery);
}

/** One transaction can give several dives the same revision, so the cursor is `[revision, id]`. */
export async function listDiveChanges(
  database: Queryable,
  ownerId: string,
  { cursor = INITIAL_CHANGES_CURSOR, limit }: DiveChangesQuery,
): Promise<DiveChanges> {
  const [revision, id] = decodeCursor(cursor, changesCursorSchema);
  const changedDives = sql`FROM dives WHERE owner_id = ${ownerId} AND (revision, id) > (${revision}::bigint, ${id}::uuid)`;
  const { items, changeCount, ...logbookState } = await database.queryRow<
    Pick<DiveChanges, 'items' | 'hasPendingTags' | 'revisionChecksum'> & { changeCount: number }
  >(sql`
    SELECT coalesce(json_agg(${buildDiveVersionJson(ownerId)} ORDER BY dive.revision, dive.id), '[]') AS items,
      (SELECT count(*) ${changedDives}) AS change_count,
      (SELECT coalesce(sum(revision % ${REVISION_MODULUS} + 1), 0)::float8 FROM dives WHERE owner_id = ${ownerId})
        AS revision_checksum,
      EXISTS (SELECT ${buildPendingTagSource(sql`${ownerId}`)}) AS has_pending_tags
    FROM (SELECT * ${changedDives} ORDER BY revision, id LIMIT ${limit}) dive`);
  const lastItem = items.at(-1);
  const nextCursor = lastItem ? encodeCursor([lastItem.revision, lastItem.id]) : cursor;
  const remainingCount = changeCount - items.length;
  return { items, nextCursor, hasMore: remainingCount > 0, remainingCount, ...logbookState };
}
