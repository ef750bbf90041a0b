import type { SiteRevertInput } from '@shotline/core/sites/schemas';
import { canEditSite, diffSiteContent, getSiteContent } from '@shotline/core/sites/siteContent';
import type { Site, SiteContent } from '@shotline/core/sites/types';
import { ApiError, createForbiddenError, createNotFoundError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext, Viewer } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { replacePhotos } from '../../repositories/photos.ts';
import { findRevisionContent, insertRevisions, type RevisionDraft } from '../../repositories/sites/revisions.ts';
import { getSite, lockSites, updateSiteFields } from '../../repositories/sites/sites.ts';
import { publishSiteRename } from '../dives/diveMaintenance.ts';

export function createMergedError(siteId: string, mergedIntoId: string): ApiError {
  return new ApiError(409, 'site_merged', `Site ${siteId} was merged into ${mergedIntoId}`, { mergedIntoId });
}

/** Locks a site for a write. Throws 404, 409 site_merged, or 403 unless the viewer is its creator or a moderator. */
export async function lockEditableSite(transaction: Transaction, viewer: Viewer, siteId: string): Promise<Site> {
  await lockSites(transaction, [siteId]);
  const site = await getSite(transaction, viewer, siteId);
  if (site.id !== siteId) throw createMergedError(siteId, site.id);
  if (!canEditSite(viewer, site))
    throw createForbiddenError(`Only the creator or a moderator may change site ${siteId}`);
  return site;
}

/** Throws 409 with the current site and its changes since `baseRevision`, unless that is omitted or current. */
export async function assertCurrentRevision(
  transaction: Transaction,
  site: Site,
  baseRevision: number | null | undefined,
): Promise<void> {
  if (baseRevision == null || baseRevision === site.revision) return;
  const base = await findRevisionContent(transaction, site.id, baseRevision);
  throw new ApiError(
    409,
    'site_revision_conflict',
    `baseRevision ${baseRevision} is not the current revision ${site.revision}`,
    {
      site,
      changes: base ? diffSiteContent(base.content, getSiteContent(site)) : [],
    },
  );
}

/** Stores `content` as the next revision of the locked `site`. */
export async function writeRevision(
  transaction: Transaction,
  realtime: Realtime,
  site: Site,
  content: SiteContent,
  draft: RevisionDraft,
): Promise<void> {
  await updateSiteFields(transaction, site.id, content);
  await replacePhotos(transaction, { type: 'site', id: site.id }, content.photoKeys);
  await insertRevisions(transaction, [site.id], draft);
  if (content.name !== site.name) await publishSiteRename(transaction, realtime, site.id);
}

/** Restores an earlier revision's content as a new revision. */
export function revertSite(
  { database, realtime }: ServerContext,
  viewer: Viewer,
  siteId: string,
  { revision, baseRevision }: SiteRevertInput,
): Promise<Site> {
  return database.runTransaction(async (transaction) => {
    const site = await lockEditableSite(transaction, viewer, siteId);
    const restored = await findRevisionContent(transaction, siteId, revision);
    if (!restored) throw createNotFoundError('Revision', String(revision));
    if (diffSiteContent(getSiteContent(site), restored.content).length === 0) return site;
    await assertCurrentRevision(transaction, site, baseRevision);
    await writeRevision(transaction, realtime, site, restored.content, {
      action: 'revert',
      editorId: viewer.id,
      restoredRevision: revision,
    });
    return getSite(transaction, viewer, siteId);
  });
}
