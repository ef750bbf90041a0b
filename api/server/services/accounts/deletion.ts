import type { AuthResult } from '@shotline/core/members/types';
import { createForbiddenError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext, Viewer } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { hashSecret } from '../../lib/secretHasher.ts';
import { markEmailConfirmed } from '../../repositories/accounts/credentials.ts';
import {
  deleteMemberMedia,
  deleteUser,
  listNotifiedUsers,
  lockUserForDeletion,
} from '../../repositories/accounts/deletion.ts';
import { enqueueJob } from '../../repositories/jobQueue.ts';
import { getAccount } from '../../repositories/members.ts';
import { canSessionResetAccount, listSessionIds } from '../../repositories/sessions.ts';
import { detachMemberChats } from '../chat/chatMaintenance.ts';
import { detachMemberDives } from '../dives/diveMaintenance.ts';
import { releaseMemberListings } from '../listings/listingMaintenance.ts';
import { emitNotificationChange } from '../notifications.ts';
import { revokeSessions } from '../sessions.ts';
import { createAccount } from './registration.ts';

/** Call it after lockUserForDeletion. */
async function eraseAccount(transaction: Transaction, realtime: Realtime, userId: string): Promise<void> {
  // Releasing a listing writes to its conversations, so it precedes detachMemberChats.
  await releaseMemberListings(transaction, realtime, userId);
  await detachMemberChats(transaction, realtime, userId);
  await detachMemberDives(transaction, realtime, userId);
  await enqueueJob(transaction, 'delete_media_files', { storageKeys: await deleteMemberMedia(transaction, userId) });
  const sessionIds = await listSessionIds(transaction, userId);
  const notifiedUsers = await listNotifiedUsers(transaction, userId);
  await deleteUser(transaction, userId);
  transaction.afterCommit(() => realtime.disconnectSessions(sessionIds));
  for (const recipient of notifiedUsers) emitNotificationChange(transaction, realtime, recipient.userId);
}

export function deleteAccount({ database, realtime }: ServerContext, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockUserForDeletion(transaction, userId);
    await eraseAccount(transaction, realtime, userId);
  });
}

/** Replaces an account that someone else registered with the caller's email address by an empty one. */
export async function resetAccount(
  { database, realtime }: ServerContext,
  viewer: Viewer,
  newPassword: string,
): Promise<AuthResult> {
  if (!(await canSessionResetAccount(database, viewer.sessionId)))
    throw createForbiddenError('Only the session that just confirmed the email address can reset the account');
  const passwordHash = await hashSecret(newPassword);
  return database.runTransaction(async (transaction) => {
    await lockUserForDeletion(transaction, viewer.id);
    const { email } = await getAccount(transaction, viewer.id);
    // Revoked sessions answer invalid_token, so a diver who mistyped their address keeps the logbook on their phone.
    await revokeSessions(transaction, realtime, viewer.id);
    await eraseAccount(transaction, realtime, viewer.id);
    const result = await createAccount(transaction, { email, passwordHash, phone: null });
    await markEmailConfirmed(transaction, result.user.id);
    return result;
  });
}
