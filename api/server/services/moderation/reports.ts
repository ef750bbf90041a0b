import type { Decision } from '@shotline/core/moderation/decisions';
import type { Report, ReportInput, ReportTargetType } from '@shotline/core/moderation/reports';
import { createNotFoundError, createValidationError } from '../../lib/apiError.ts';
import type { Realtime, Viewer } from '../../lib/context.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { markPostHidden } from '../../repositories/feed/posts.ts';
import { canReadMedia } from '../../repositories/mediaAccess.ts';
import { closeReports, insertReport, lockReport, markMemberSuspended } from '../../repositories/moderation/reports.ts';
import { findTargetSnapshot } from '../../repositories/moderation/reportTargets.ts';
import { hideMessage } from '../chat/chatMaintenance.ts';
import { hideDive } from '../dives/diveMaintenance.ts';
import { hideComment } from '../feed/reactions.ts';
import { hideListing } from '../listings/listingMaintenance.ts';
import { hideReview } from '../reviews/reviewMaintenance.ts';
import { revokeSessions } from '../sessions.ts';
import { assertNotOwnItem, createAlreadyDecidedError } from './decisionGuards.ts';

type ApprovalAction = (transaction: Transaction, realtime: Realtime, targetId: string) => Promise<void>;

/** Each action ignores a deleted target. Sites, businesses and species have none: a moderator edits them. */
const APPROVAL_ACTIONS: Record<ReportTargetType, ApprovalAction | null> = {
  user: suspendMember,
  dive: hideDive,
  post: (transaction, _realtime, postId) => markPostHidden(transaction, postId),
  comment: hideComment,
  listing: hideListing,
  message: hideMessage,
  review: (transaction, _realtime, reviewId) => hideReview(transaction, reviewId),
  site: null,
  business: null,
  species: null,
};

async function suspendMember(transaction: Transaction, realtime: Realtime, userId: string): Promise<void> {
  await markMemberSuspended(transaction, userId);
  await revokeSessions(transaction, realtime, userId);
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
  const applyApproval = APPROVAL_ACTIONS[report.targetType];
  if (applyApproval) assertNotOwnItem(moderator, reportId, report.authorId);
  if (report.state !== 'open') throw createAlreadyDecidedError(reportId, report.state);

  if (!isApproved || !applyApproval) return { state: 'closed', itemIds: await closeReports(transaction, reportId) };
  await applyApproval(transaction, realtime, report.targetId);
  return { state: 'closed', itemIds: await closeReports(transaction, report) };
}
