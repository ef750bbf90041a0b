import type { AuthResult } from '@shotline/core/members/types';
import { ApiError, createAccountDeletedError, createAccountSuspendedError } from '../lib/apiError.ts';
import type { Realtime, Viewer } from '../lib/context.ts';
import type { Queryable, Transaction } from '../lib/database.ts';
import type { Credentials } from '../repositories/accounts/credentials.ts';
import { getAccount } from '../repositories/members.ts';
import { createSession, deleteUserSessions, findSession } from '../repositories/sessions.ts';

/** Starts a session for a member whose password or code was verified. Throws 401 for a suspended account. */
export async function startSession(
  transaction: Transaction,
  { id, isSuspended }: Pick<Credentials, 'id' | 'isSuspended'>,
  canResetAccount = false,
): Promise<AuthResult> {
  if (isSuspended) throw createAccountSuspendedError();
  return { token: await createSession(transaction, id, canResetAccount), user: await getAccount(transaction, id) };
}

/** Resolves the bearer token of a request or socket; throws 401. */
export async function authenticateToken(database: Queryable, token: unknown): Promise<Viewer> {
  const session = typeof token === 'string' ? await findSession(database, token) : undefined;
  if (!session) throw new ApiError(401, 'invalid_token', 'The bearer token is missing or revoked');
  if (session.userId === null) throw createAccountDeletedError();
  if (session.isSuspended) throw createAccountSuspendedError();
  return { id: session.userId, role: session.role, sessionId: session.sessionId };
}

/** Revokes the member's sessions and closes their sockets after commit. */
export async function revokeSessions(
  transaction: Transaction,
  realtime: Realtime,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  const sessionIds = await deleteUserSessions(transaction, userId, exceptSessionId);
  transaction.afterCommit(() => realtime.disconnectSessions(sessionIds));
}
