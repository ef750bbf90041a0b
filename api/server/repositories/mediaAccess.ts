import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Viewer } from '../lib/context.ts';
import type { Queryable } from '../lib/database.ts';
import { buildMembershipCondition, buildMessageAccessCondition } from './chat/chatAccess.ts';
import { buildListingAccessCondition } from './listings/listingAccess.ts';
import type { PhotoParentType } from './photos.ts';
import { buildSuggestionAccessCondition } from './sites/suggestions.ts';
import { buildDiveAccessCondition, buildVisibilityCondition } from './visibility.ts';

/** For each parent type, the condition on a `photos` row under which the viewer may read its file. */
function buildParentConditions(viewer: Viewer): Record<PhotoParentType, Sql> {
  const isModerator = sql`${viewer.role === 'moderator'}::boolean`;
  return {
    avatar: sql`TRUE`,

    species: sql`TRUE`,

    // A copy gives only its owner access to an inherited photo. Others need the photographer's dive.
    dive: sql`EXISTS (
      SELECT FROM dives
      WHERE dives.id = photos.parent_id AND dives.owner_id IN (media.owner_id, ${viewer.id})
        AND ${buildDiveAccessCondition(viewer.id, 'dives')})`,

    dive_conflict: sql`(SELECT owner_id FROM dives WHERE dives.id = photos.parent_id) = ${viewer.id}`,

    post: sql`EXISTS (SELECT FROM posts WHERE posts.id = photos.parent_id AND ${buildVisibilityCondition(viewer.id, 'posts')})`,

    listing: sql`EXISTS (SELECT FROM listings WHERE listings.id = photos.parent_id AND ${buildListingAccessCondition(viewer.id, 'listings')})`,

    conversation: buildMembershipCondition(viewer.id, sql`photos.parent_id`),

    message: sql`EXISTS (
      SELECT FROM messages WHERE messages.id = photos.parent_id AND ${buildMessageAccessCondition(viewer.id)})`,

    site: sql`TRUE`,

    site_revision: isModerator,

    site_suggestion: sql`EXISTS (
      SELECT FROM site_suggestions JOIN sites ON sites.id = site_suggestions.site_id
      WHERE site_suggestions.id = photos.parent_id AND ${buildSuggestionAccessCondition(viewer)})`,

    pro_request: isModerator,
  };
}

/** True when the viewer uploaded the file or may see a record that it is attached to. */
export async function canReadMedia(database: Queryable, viewer: Viewer, storageKey: string): Promise<boolean> {
  const branches = Object.entries(buildParentConditions(viewer)).map(
    ([parentType, condition]) => sql`WHEN '${raw(parentType)}' THEN ${condition}`,
  );
  const row = await database.queryOptionalRow(sql`
    SELECT FROM media
    WHERE storage_key = ${storageKey} AND (owner_id = ${viewer.id} OR EXISTS (
      SELECT FROM photos WHERE photos.storage_key = media.storage_key AND CASE photos.parent_type ${join(branches, ' ')} END))`);
  return row !== undefined;
}
