import type { Page, PageQuery } from '@shotline/core/common/paging';
import { applyFieldChanges, diffSiteContent } from '@shotline/core/sites/siteContent';
import type { SiteChange, SiteContent, SiteSuggestion } from '@shotline/core/sites/types';
import sql, { type Sql } from 'sql-template-tag';
import { createNotFoundError } from '../../lib/apiError.ts';
import type { Viewer } from '../../lib/context.ts';
import { buildPage, buildTimeCursorCondition } from '../../lib/cursor.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { buildMemberSubquery } from '../members.ts';
import { buildPhotosSubquery } from '../photos.ts';
import { buildNotBlockedCondition } from '../visibility.ts';
import { SITE_CONTENT_JSON, SITE_SUMMARY_JSON } from './siteProjection.ts';

type SuggestionRow = Omit<SiteSuggestion, 'changes'> & {
  siteContent: SiteContent;
  decidedChanges: SiteChange[] | null;
};
type SuggestionDraft = Pick<SiteSuggestion, 'siteId' | 'fieldChanges' | 'comment'> & { authorId: string };
type SuggestionOutcome = Pick<SiteSuggestion, 'state' | 'reason' | 'changes'> & { reviewerId: string };

const SUGGESTION_QUERY = sql`
  SELECT site_suggestions.id, site_id, ${SITE_SUMMARY_JSON} AS site, ${SITE_CONTENT_JSON} AS site_content,
    ${buildMemberSubquery(sql`author_id`)} AS author, ${buildMemberSubquery(sql`reviewer_id`)} AS reviewer,
    ${buildPhotosSubquery('site_suggestion', sql`site_suggestions.id`)} AS photos,
    field_changes, decided_changes, comment, state, reason, site_suggestions.created_at
  FROM site_suggestions JOIN sites ON sites.id = site_id`;

/** False when the site has no creator, the creator is suspended, or a block separates creator and author. */
const CREATOR_REVIEWS_CONDITION = sql`(
  EXISTS (SELECT FROM users creator WHERE creator.id = sites.creator_id AND creator.suspended_at IS NULL)
  AND ${buildNotBlockedCondition(sql`sites.creator_id`, sql`author_id`)})`;

/** True when the viewer wrote or may review the site_suggestions row, which is joined to its sites row. */
export function buildSuggestionAccessCondition(viewer: Viewer): Sql {
  if (viewer.role === 'moderator') return sql`TRUE`;
  return sql`(author_id = ${viewer.id} OR (sites.creator_id = ${viewer.id} AND ${CREATOR_REVIEWS_CONDITION}))`;
}

function toSuggestion({ siteContent, decidedChanges, ...suggestion }: SuggestionRow): SiteSuggestion {
  const changes =
    decidedChanges ?? diffSiteContent(siteContent, applyFieldChanges(siteContent, suggestion.fieldChanges));
  return { ...suggestion, changes };
}

/** Throws 404 unless the viewer wrote or may review the suggestion. */
export async function getSuggestion(
  database: Queryable,
  viewer: Viewer,
  suggestionId: string,
): Promise<SiteSuggestion> {
  const row = await database.queryOptionalRow<SuggestionRow>(
    sql`${SUGGESTION_QUERY} WHERE site_suggestions.id = ${suggestionId} AND ${buildSuggestionAccessCondition(viewer)}`,
  );
  if (!row) throw createNotFoundError('Suggestion', suggestionId);
  return toSuggestion(row);
}

async function listPendingWhere(
  database: Queryable,
  condition: Sql,
  { cursor, limit }: PageQuery,
): Promise<Page<SiteSuggestion>> {
  const rows = await database.queryRows<SuggestionRow>(sql`
    ${SUGGESTION_QUERY} WHERE state = 'pending' AND ${condition}
      AND ${buildTimeCursorCondition(cursor, sql`site_suggestions.created_at`, sql`site_suggestions.id`, 'ASC')}
    ORDER BY site_suggestions.created_at, site_suggestions.id LIMIT ${limit + 1}`);
  return buildPage(rows.map(toSuggestion), limit, ({ createdAt, id }) => [createdAt, id]);
}

/** The moderators' queue, oldest first: pending suggestions that no creator can review. */
export function listPendingSuggestions(database: Queryable, pageQuery: PageQuery): Promise<Page<SiteSuggestion>> {
  return listPendingWhere(database, sql`NOT ${CREATOR_REVIEWS_CONDITION}`, pageQuery);
}

/** The site's pending suggestions that the viewer wrote or may review, oldest first. */
export function listSiteSuggestions(
  database: Queryable,
  viewer: Viewer,
  siteId: string,
  pageQuery: PageQuery,
): Promise<Page<SiteSuggestion>> {
  return listPendingWhere(database, sql`site_id = ${siteId} AND ${buildSuggestionAccessCondition(viewer)}`, pageQuery);
}

export async function findSuggestionSiteId(database: Queryable, suggestionId: string): Promise<string | undefined> {
  const row = await database.queryOptionalRow<{ siteId: string }>(
    sql`SELECT site_id FROM site_suggestions WHERE id = ${suggestionId}`,
  );
  return row?.siteId;
}

export function findIdenticalSuggestion(
  database: Queryable,
  draft: SuggestionDraft,
): Promise<{ id: string } | undefined> {
  return database.queryOptionalRow(sql`
    SELECT id FROM site_suggestions
    WHERE site_id = ${draft.siteId} AND state = 'pending' AND author_id = ${draft.authorId}
      AND field_changes = ${JSON.stringify(draft.fieldChanges)} AND comment IS NOT DISTINCT FROM ${draft.comment}`);
}

export function insertSuggestion(transaction: Transaction, draft: SuggestionDraft): Promise<{ id: string }> {
  return transaction.queryRow(sql`
    INSERT INTO site_suggestions (site_id, author_id, field_changes, comment)
    VALUES (${draft.siteId}, ${draft.authorId}, ${JSON.stringify(draft.fieldChanges)}, ${draft.comment})
    RETURNING id`);
}

export async function closeSuggestion(
  transaction: Transaction,
  suggestionId: string,
  outcome: SuggestionOutcome,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE site_suggestions SET state = ${outcome.state}, reviewer_id = ${outcome.reviewerId}, reason = ${outcome.reason},
      decided_changes = ${JSON.stringify(outcome.changes)}
    WHERE id = ${suggestionId}`);
}

interface ReviewAssignment {
  suggestionId: string;
  authorId: string;
  reviewerId: string;
  siteName: string;
}

/** One row for each pending suggestion of the site and each of its reviewers: the creator, or else every moderator. */
export function listReviewAssignments(
  database: Queryable,
  siteId: string,
  suggestionId?: string,
): Promise<ReviewAssignment[]> {
  return database.queryRows(sql`
    SELECT site_suggestions.id AS suggestion_id, author_id, sites.name AS site_name, unnest(CASE
      WHEN ${CREATOR_REVIEWS_CONDITION} THEN ARRAY[sites.creator_id]
      ELSE ARRAY(SELECT users.id FROM users WHERE role = 'moderator') END) AS reviewer_id
    FROM site_suggestions JOIN sites ON sites.id = site_id
    WHERE site_id = ${siteId} AND state = 'pending' AND ${suggestionId ? sql`site_suggestions.id = ${suggestionId}` : sql`TRUE`}`);
}
