import type { Page, PageQuery } from '@shotline/core/common/paging';
import { siteRevisionSchema } from '@shotline/core/sites/schemas';
import { diffSiteContent } from '@shotline/core/sites/siteContent';
import type { SiteContent, SiteRevision, SiteRevisionAction } from '@shotline/core/sites/types';
import sql from 'sql-template-tag';
import { tuple } from 'yup';
import { buildPage, decodeCursor } from '../../lib/cursor.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { buildMemberSubquery } from '../members.ts';
import { buildPhotoKeysSubquery } from '../photos.ts';
import { SITE_CONTENT_JSON } from './siteProjection.ts';

export interface RevisionDraft {
  action: SiteRevisionAction;
  editorId: string | null;
  restoredRevision?: number;
  mergedSiteName?: string;
}

type RevisionRow = Omit<SiteRevision, 'changes'> & { content: SiteContent; previousContent: SiteContent | null };

const revisionCursorSchema = tuple([siteRevisionSchema.required()]).required();

/** Stores a snapshot of each site under its current revision number. The snapshot keeps its photos from cleanup. */
export async function insertRevisions(
  transaction: Transaction,
  siteIds: string[],
  draft: RevisionDraft,
): Promise<void> {
  await transaction.execute(sql`
    WITH inserted AS (
      INSERT INTO site_revisions (site_id, revision, content, action, editor_id, restored_revision, merged_site_name)
      SELECT id, revision, ${SITE_CONTENT_JSON}, ${draft.action}, ${draft.editorId}, ${draft.restoredRevision}, ${draft.mergedSiteName}
      FROM sites WHERE id = ANY(${siteIds}::uuid[])
      RETURNING id, site_id)
    INSERT INTO photos (parent_type, parent_id, storage_key, position)
    SELECT 'site_revision', inserted.id, storage_key, position
    FROM inserted JOIN photos ON parent_id = inserted.site_id AND parent_type = 'site'`);
}

/** The snapshot of a revision, without photos whose files were deleted since. */
export function findRevisionContent(
  database: Queryable,
  siteId: string,
  revision: number,
): Promise<{ content: SiteContent; editorId: string | null } | undefined> {
  return database.queryOptionalRow(sql`
    SELECT editor_id,
      content || jsonb_build_object('photoKeys', ${buildPhotoKeysSubquery('site_revision', sql`site_revisions.id`)}) AS content
    FROM site_revisions WHERE site_id = ${siteId} AND revision = ${revision}`);
}

/** Newest first. */
export async function listRevisions(
  database: Queryable,
  siteId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SiteRevision>> {
  const cursorCondition =
    cursor === undefined ? sql`TRUE` : sql`revision < ${decodeCursor(cursor, revisionCursorSchema)[0]}`;
  const rows = await database.queryRows<RevisionRow>(sql`
    SELECT id, revision, action, ${buildMemberSubquery(sql`editor_id`)} AS editor, restored_revision, merged_site_name,
      created_at, content,
      (SELECT content FROM site_revisions previous
        WHERE previous.site_id = site_revisions.site_id AND previous.revision = site_revisions.revision - 1) AS previous_content
    FROM site_revisions WHERE site_id = ${siteId} AND ${cursorCondition}
    ORDER BY revision DESC LIMIT ${limit + 1}`);
  const revisions = rows.map(({ content, previousContent, ...revision }) => ({
    ...revision,
    changes: previousContent ? diffSiteContent(previousContent, content) : [],
  }));
  return buildPage(revisions, limit, ({ revision }) => [revision]);
}
