import { ApiError } from '../lib/apiError.ts';
import type { Realtime, Viewer } from '../lib/context.ts';
import type { Queryable, Transaction } from '../lib/database.ts';
import { deleteUserSessions, findSession } from '../repositories/sessions.ts';

/** Resolves the bearer token of a request or socket; throws 401. */
export async function authenticateToken(database: Queryable, token: unknown): Promise<Viewer> {
  const session = typeof token === 'string' ? await findSession(database, token) : undefined;
  if (!session) throw new ApiError(401, 'invalid_token', 'The bearer token is missing or revoked');
  if (session.userId === null) throw new ApiError(401, 'account_deleted', 'The account was deleted');
  if (session.isSuspended) throw new ApiError(401, 'account_suspended', 'The account is suspended');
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
