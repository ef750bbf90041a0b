import type { Decision, DecisionRecord } from '@shotline/core/moderation/decisions';
import type { Report, ReportInput, ReportTargetType } from '@shotline/core/moderation/reports';
import { createNotFoundError, createValidationError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext, Viewer } from '../../lib/context.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { updatePostHidden } from '../../repositories/feed/posts.ts';
import { canReadMedia } from '../../repositories/mediaAccess.ts';
import { insertDecisions } from '../../repositories/moderation/decisions.ts';
import {
  clearUpheldReport,
  closeReports,
  insertReport,
  lockReport,
  markReportUpheld,
  updateMemberSuspended,
} from '../../repositories/moderation/reports.ts';
import { findTargetSnapshot } from '../../repositories/moderation/reportTargets.ts';
import { setMessageHidden } from '../chat/chatMaintenance.ts';
import { setDiveHidden } from '../dives/diveMaintenance.ts';
import { setCommentHidden } from '../feed/reactions.ts';
import { setListingHidden } from '../listings/listingMaintenance.ts';
import { setReviewHidden } from '../reviews/reviewMaintenance.ts';
import { revokeSessions } from '../sessions.ts';
import { assertNotOwnItem, createAlreadyDecidedError } from './decisionGuards.ts';

/** Hides content or suspends a member, or reverses that. */
type RestrictionSetter = (
  transaction: Transaction,
  realtime: Realtime,
  targetId: string,
  isRestricted: boolean,
) => Promise<void>;

/** Each setter ignores a deleted target. Sites, businesses and species have none: a moderator edits them. */
const RESTRICTION_SETTERS: Record<ReportTargetType, RestrictionSetter | null> = {
  user: setMemberSuspended,
  dive: setDiveHidden,
  post: (transaction, _realtime, postId, isHidden) => updatePostHidden(transaction, postId, isHidden),
  comment: setCommentHidden,
  listing: setListingHidden,
  message: setMessageHidden,
  review: setReviewHidden,
  site: null,
  business: null,
  species: null,
};

async function setMemberSuspended(
  transaction: Transaction,
  realtime: Realtime,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  await updateMemberSuspended(transaction, userId, isSuspended);
  if (isSuspended) await revokeSessions(transaction, realtime, userId);
}

/** Stores the report with a snapshot of what the reporter may see, so that it discloses nothing more to moderators. */
export async function submitReport(database: Queryable, reporter: Viewer, input: ReportInput): Promise<Report> {
  if (input.targetType === 'user' && input.targetId === reporter.id)
    throw createValidationError({ targetId: { code: 'self_report' } });
  const snapshot = await findTargetSnapshot(database, reporter.id, input);
  if (!snapshot) throw createNotFoundError(input.targetType, input.targetId);
  const photoKeys: string[] = [];
  // A visible dive can hold photos inherited from a dive that the reporter may not see.
  for (const { storageKey } of snapshot.photos)
    if (await canReadMedia(database, reporter, storageKey)) photoKeys.push(storageKey);
  return insertReport(database, {
    ...input,
    ...snapshot,
    reason: input.reason.trim(),
    reporterId: reporter.id,
    photoKeys,
  });
}

/** Hiding or suspending also closes the other open reports on the target; `itemIds` lists every closed report. */
export async function decideReport(
  transaction: Transaction,
  realtime: Realtime,
  moderator: Viewer,
  reportId: string,
  { isApproved }: Decision,
): Promise<{ state: Report['state']; itemIds: string[] }> {
  const report = await lockReport(transaction, reportId);
  if (!report) throw createNotFoundError('Report', reportId);
  const setRestricted = RESTRICTION_SETTERS[report.targetType];
  if (setRestricted) assertNotOwnItem(moderator, reportId, report.authorId);
  if (report.state !== 'open') throw createAlreadyDecidedError(reportId, report.state);

  if (!isApproved || !setRestricted) return { state: 'closed', itemIds: await closeReports(transaction, reportId) };
  await markReportUpheld(transaction, reportId, report);
  await setRestricted(transaction, realtime, report.targetId, true);
  return { state: 'closed', itemIds: await closeReports(transaction, report) };
}

/** Reverses an upheld report and records that with its moderator, in one transaction. */
export function restoreReportTarget(
  { database, realtime }: ServerContext,
  moderator: Viewer,
  reportId: string,
  reason: Decision['reason'],
): Promise<DecisionRecord> {
  return database.runTransaction(async (transaction) => {
    const report = await lockReport(transaction, reportId);
    if (report?.state !== 'closed') throw createNotFoundError('Upheld report', reportId);
    assertNotOwnItem(moderator, reportId, report.authorId);
    if (!report.isUpheld) throw createAlreadyDecidedError(reportId, 'closed and restricts nothing');

    await clearUpheldReport(transaction, report);
    await RESTRICTION_SETTERS[report.targetType]?.(transaction, realtime, report.targetId, false);
    const decision = { isApproved: true, reason };
    const record = await insertDecisions(transaction, moderator.id, 'upheld-reports', [reportId], decision);
    return { id: reportId, state: report.state, ...record };
  });
}
