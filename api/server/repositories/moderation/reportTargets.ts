import type { Photo } from '@shotline/core/media/photos';
import type { ReportedContent, ReportTarget, ReportTargetType } from '@shotline/core/moderation/reports';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../../lib/database.ts';
import { buildMessageAccessCondition } from '../chat/chatAccess.ts';
import { buildCommentAccessCondition } from '../feed/comments.ts';
import { buildListingAccessCondition } from '../listings/listingAccess.ts';
import { buildPhotosSubquery, type PhotoParentType } from '../photos.ts';
import { buildReviewAccessCondition } from '../reviews/reviewTargets.ts';
import { buildDiveAccessCondition, buildVisibilityCondition } from '../visibility.ts';

interface TargetSnapshot {
  authorId: string | null;
  content: ReportedContent;
  photos: Photo[];
}

/** The expressions refer to a row of `table`. */
interface TargetSource {
  table: Sql;
  authorId?: Sql;
  photoParentType?: PhotoParentType;
  /** False for a soft-deleted row. */
  liveCondition?: Sql;
  /** The json_build_object arguments of the `ReportedContent`. */
  buildContentFields(viewerId: string): Sql;
  /** Omitted when every member may see the target. */
  buildAccessCondition?(viewerId: string): Sql;
}

const TARGET_SOURCES: Record<ReportTargetType, TargetSource> = {
  user: {
    table: sql`users`,
    authorId: sql`id`,
    photoParentType: 'avatar',
    buildContentFields: () => sql`'title', display_name, 'text', concat_ws(' ', agency, cert_level)`,
  },
  dive: {
    table: sql`dives`,
    authorId: sql`owner_id`,
    photoParentType: 'dive',
    liveCondition: sql`deleted_at IS NULL`,
    buildContentFields: (viewerId) => sql`
      'title', coalesce((SELECT name FROM sites WHERE sites.id = dives.site_id), site_name),
      'text', CASE WHEN ${buildVisibilityCondition(viewerId, 'dives')} THEN notes END`,
    buildAccessCondition: (viewerId) => buildDiveAccessCondition(viewerId, 'dives'),
  },
  post: {
    table: sql`posts`,
    authorId: sql`owner_id`,
    photoParentType: 'post',
    buildContentFields: () => sql`'title', NULL, 'text', text`,
    buildAccessCondition: (viewerId) => buildVisibilityCondition(viewerId, 'posts'),
  },
  comment: {
    table: sql`comments`,
    authorId: sql`author_id`,
    buildContentFields: () => sql`'title', NULL, 'text', text`,
    buildAccessCondition: buildCommentAccessCondition,
  },
  listing: {
    table: sql`listings`,
    authorId: sql`seller_id`,
    photoParentType: 'listing',
    liveCondition: sql`status <> 'removed'`,
    buildContentFields: () => sql`'title', title, 'text', description`,
    buildAccessCondition: (viewerId) => buildListingAccessCondition(viewerId, 'listings'),
  },
  message: {
    table: sql`messages`,
    authorId: sql`sender_id`,
    photoParentType: 'message',
    buildContentFields: () => sql`'title', NULL, 'text', text`,
    buildAccessCondition: buildMessageAccessCondition,
  },
  site: {
    table: sql`sites`,
    authorId: sql`creator_id`,
    photoParentType: 'site',
    buildContentFields: () => sql`'title', name, 'text', description`,
  },
  business: {
    table: sql`businesses`,
    buildContentFields: () => sql`'title', name, 'text', concat_ws(chr(10), phone, website, hours)`,
  },
  review: {
    table: sql`reviews`,
    authorId: sql`author_id`,
    buildContentFields: () => sql`
      'title', CASE target_type
        WHEN 'pro' THEN (SELECT display_name FROM users WHERE users.id = reviews.target_id)
        ELSE (SELECT name FROM businesses WHERE businesses.id = reviews.target_id) END,
      'text', text, 'stars', stars, 'reply', reply`,
    buildAccessCondition: buildReviewAccessCondition,
  },
  species: {
    table: sql`species`,
    photoParentType: 'species',
    buildContentFields: () => sql`'title', common_name, 'text', description`,
  },
};

/** True when the target of the row named `reports` no longer exists. */
export const TARGET_DELETED_CONDITION = sql`CASE reports.target_type ${join(
  Object.entries(TARGET_SOURCES).map(
    ([targetType, { table, liveCondition = sql`TRUE` }]) => sql`
      WHEN '${raw(targetType)}' THEN NOT EXISTS (SELECT FROM ${table} WHERE id = reports.target_id AND ${liveCondition})`,
  ),
  '',
)} END`;

/** The target as the viewer sees it now; undefined when it is absent or not visible. */
export function findTargetSnapshot(
  database: Queryable,
  viewerId: string,
  { targetType, targetId }: ReportTarget,
): Promise<TargetSnapshot | undefined> {
  const {
    table,
    authorId = sql`NULL`,
    photoParentType,
    buildContentFields,
    buildAccessCondition,
  } = TARGET_SOURCES[targetType];
  const photos = photoParentType ? buildPhotosSubquery(photoParentType, sql`${table}.id`) : sql`'[]'::json`;
  return database.queryOptionalRow(sql`
    SELECT ${authorId} AS author_id, json_build_object(${buildContentFields(viewerId)}) AS content, ${photos} AS photos
    FROM ${table} WHERE id = ${targetId} AND ${buildAccessCondition?.(viewerId) ?? sql`TRUE`}`);
}
