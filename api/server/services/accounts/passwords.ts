import type { PasswordChange, PasswordSignIn } from '@shotline/core/members/authSchemas';
import type { AuthResult } from '@shotline/core/members/types';
import { ApiError } from '../../lib/apiError.ts';
import type { Realtime, ServerContext, Viewer } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { consumeRateLimit } from '../../lib/rateLimits.ts';
import { hashSecret, verifySecret } from '../../lib/secretHasher.ts';
import {
  findCredentialsByEmail,
  lockCredentials,
  updatePasswordHash,
  type Credentials,
} from '../../repositories/accounts/credentials.ts';
import { deleteCode } from '../../repositories/accounts/oneTimeCodes.ts';
import { getAccount } from '../../repositories/members.ts';
import { revokeSessions, startSession } from '../sessions.ts';
import { assertPointsRemain, buildLimitKey } from './attemptLimits.ts';

function createWrongPasswordError(): ApiError {
  return new ApiError(401, 'wrong_password', 'email and password match no account');
}

/** Returns undefined, or throws 429, identically for a wrong password and an unknown email address. */
async function verifyPassword(
  { database, rateLimits: { passwordFailures } }: ServerContext,
  { email, password }: PasswordSignIn,
  ipAddress: string | undefined,
): Promise<Credentials | undefined> {
  const limitKey = buildLimitKey(email, ipAddress);
  await assertPointsRemain(passwordFailures, limitKey);
  const credentials = await findCredentialsByEmail(database, email);
  if (!(await verifySecret(password, credentials?.passwordHash)) || !credentials) {
    await consumeRateLimit(passwordFailures, limitKey);
    return undefined;
  }
  // Concurrent attempts all pass the first check; this one counts those that failed meanwhile.
  await assertPointsRemain(passwordFailures, limitKey);
  return credentials;
}

/** Locks the account. Throws 401 when its password changed after `verifiedCredentials` were read. */
async function lockVerifiedAccount(transaction: Transaction, verifiedCredentials: Credentials): Promise<Credentials> {
  const credentials = await lockCredentials(transaction, verifiedCredentials.id);
  if (credentials?.passwordHash !== verifiedCredentials.passwordHash) throw createWrongPasswordError();
  return credentials;
}

/** Stores `passwordHash`, and revokes the live code and every session but `exceptSessionId`. */
export async function replacePassword(
  transaction: Transaction,
  realtime: Realtime,
  userId: string,
  passwordHash: string,
  exceptSessionId?: string,
): Promise<void> {
  await updatePasswordHash(transaction, userId, passwordHash);
  await deleteCode(transaction, userId);
  await revokeSessions(transaction, realtime, userId, exceptSessionId);
}

export async function signInWithPassword(
  context: ServerContext,
  input: PasswordSignIn,
  ipAddress: string | undefined,
): Promise<AuthResult> {
  const credentials = await verifyPassword(context, input, ipAddress);
  if (!credentials) throw createWrongPasswordError();
  return context.database.runTransaction(async (transaction) =>
    startSession(transaction, await lockVerifiedAccount(transaction, credentials)),
  );
}

export async function changePassword(
  context: ServerContext,
  viewer: Viewer,
  { currentPassword, newPassword }: PasswordChange,
  ipAddress: string | undefined,
): Promise<void> {
  const { email } = await getAccount(context.database, viewer.id);
  const credentials = await verifyPassword(context, { email, password: currentPassword }, ipAddress);
  if (!credentials) throw new ApiError(401, 'wrong_current_password', 'currentPassword is wrong');
  const passwordHash = await hashSecret(newPassword);
  await context.database.runTransaction(async (transaction) => {
    await lockVerifiedAccount(transaction, credentials);
    await replacePassword(transaction, context.realtime, viewer.id, passwordHash, viewer.sessionId);
  });
}
