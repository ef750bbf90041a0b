import type { FieldErrors } from '@shotline/core/common/errors';
import { findFieldErrors } from '@shotline/core/common/validation';
import { getSiteInputSchema, type SuggestionInput } from '@shotline/core/sites/schemas';
import {
  applyFieldChanges,
  canEditSite,
  diffSiteContent,
  getSiteContent,
  toFieldChanges,
} from '@shotline/core/sites/siteContent';
import type { Site, SiteChange, SiteContent, SiteFieldName, SiteSuggestion } from '@shotline/core/sites/types';
import { ApiError, createForbiddenError, createNotFoundError, createValidationError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext, Viewer } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { addContributors, getSite, lockSites } from '../../repositories/sites/sites.ts';
import {
  closeSuggestion,
  findIdenticalSuggestion,
  findSuggestionSiteId,
  getSuggestion,
  insertSuggestion,
} from '../../repositories/sites/suggestions.ts';
import { isBlockedPair } from '../../repositories/visibility.ts';
import { attachPhotos } from '../media.ts';
import { sendNotification } from '../notifications.ts';
import { sendReviewRequests } from './reviewRequests.ts';
import { writeRevision } from './revisions.ts';

interface SuggestionDecision {
  isApproved: boolean;
  reason?: string | null;
  /** Limits an approval to these fields. */
  fieldNames?: SiteFieldName[] | null;
}

/** Locks the site that `siteId` is, or redirects to. */
async function lockSurvivingSite(transaction: Transaction, viewer: Viewer, siteId: string): Promise<Site> {
  await lockSites(transaction, [siteId]);
  const site = await getSite(transaction, viewer, siteId);
  return site.id === siteId ? site : lockSurvivingSite(transaction, viewer, site.id);
}

function previewFieldChanges(
  site: Site,
  fieldChanges: SuggestionInput['fieldChanges'],
): { content: SiteContent; changes: SiteChange[]; fieldErrors: FieldErrors | null } {
  const currentContent = getSiteContent(site);
  const content = applyFieldChanges(currentContent, fieldChanges);
  // A merge can exceed the photo limit, which must not block changes to other fields.
  const checkedContent = fieldChanges.photoKeys?.length ? content : { ...content, photoKeys: [] };
  return {
    content,
    changes: diffSiteContent(currentContent, content),
    fieldErrors: findFieldErrors(getSiteInputSchema(site.attribution !== null), checkedContent),
  };
}

/** Repeating a pending suggestion returns it without notifying again. */
export function createSuggestion(
  { database, realtime }: ServerContext,
  viewer: Viewer,
  siteId: string,
  input: SuggestionInput,
): Promise<SiteSuggestion> {
  return database.runTransaction(async (transaction) => {
    const site = await lockSurvivingSite(transaction, viewer, siteId);
    const { changes, fieldErrors } = previewFieldChanges(site, input.fieldChanges);
    if (fieldErrors) throw createValidationError(fieldErrors);
    if (changes.length === 0) throw createValidationError({ fieldChanges: { code: 'suggestion_empty' } });
    if (site.creator && (await isBlockedPair(transaction, viewer.id, site.creator.id)))
      throw createForbiddenError(`A block separates the caller and the creator of site ${site.id}`);

    const fieldChanges = toFieldChanges(changes);
    const draft = { siteId: site.id, authorId: viewer.id, fieldChanges, comment: input.comment?.trim() || null };
    const identicalSuggestion = await findIdenticalSuggestion(transaction, draft);
    if (identicalSuggestion) return getSuggestion(transaction, viewer, identicalSuggestion.id);

    const { id } = await insertSuggestion(transaction, draft);
    await attachPhotos(transaction, viewer.id, { type: 'site_suggestion', id }, fieldChanges.photoKeys ?? []);
    await sendReviewRequests(transaction, realtime, site.id, id);
    return getSuggestion(transaction, viewer, id);
  });
}

/** Writes the accepted fields as a revision by the suggestion's author, and credits the author. Returns the changes. */
async function applySuggestion(
  transaction: Transaction,
  realtime: Realtime,
  site: Site,
  { id, author, fieldChanges }: SiteSuggestion,
  fieldNames: string[],
): Promise<SiteChange[]> {
  const acceptedFields = Object.fromEntries(Object.entries(fieldChanges).filter(([name]) => fieldNames.includes(name)));
  const { content, changes, fieldErrors } = previewFieldChanges(site, acceptedFields);
  if (fieldErrors) {
    const message = `Suggestion ${id} conflicts with the site's current ${Object.keys(fieldErrors).join(', ')}`;
    throw new ApiError(409, 'suggestion_outdated', message, { fields: fieldErrors });
  }
  if (changes.length > 0)
    await writeRevision(transaction, realtime, site, content, { action: 'suggestion', editorId: author.id });
  await addContributors(transaction, site.id, [author.id]);
  return changes;
}

/** Accepts or rejects a pending suggestion as the site's creator or a moderator, and notifies its author. */
export async function decideSuggestion(
  transaction: Transaction,
  realtime: Realtime,
  viewer: Viewer,
  suggestionId: string,
  { isApproved, fieldNames, ...decision }: SuggestionDecision,
): Promise<SiteSuggestion> {
  const siteId = await findSuggestionSiteId(transaction, suggestionId);
  if (siteId === undefined) throw createNotFoundError('Suggestion', suggestionId);
  const site = await lockSurvivingSite(transaction, viewer, siteId);
  if (!canEditSite(viewer, site))
    throw createForbiddenError(`Only the site's creator or a moderator may decide suggestion ${suggestionId}`);
  const suggestion = await getSuggestion(transaction, viewer, suggestionId);
  if (suggestion.state !== 'pending')
    throw new ApiError(409, 'suggestion_decided', `Suggestion ${suggestionId} is already ${suggestion.state}`);

  const changes = isApproved
    ? await applySuggestion(transaction, realtime, site, suggestion, fieldNames ?? Object.keys(suggestion.fieldChanges))
    : suggestion.changes;
  const state = isApproved ? 'accepted' : 'rejected';
  const reason = decision.reason?.trim() || null;
  await closeSuggestion(transaction, suggestionId, { state, reason, changes, reviewerId: viewer.id });
  await sendNotification(transaction, realtime, {
    userId: suggestion.author.id,
    actorId: viewer.id,
    type: `site_suggestion_${state}`,
    targetType: 'site_suggestion',
    targetId: suggestionId,
    details: { title: site.name, reason: reason ?? undefined },
  });
  return getSuggestion(transaction, viewer, suggestionId);
}
