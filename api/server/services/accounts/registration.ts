import type { Registration } from '@shotline/core/members/authSchemas';
import type { AuthResult } from '@shotline/core/members/types';
import { ApiError } from '../../lib/apiError.ts';
import type { ServerContext } from '../../lib/context.ts';
import type { Transaction } from '../../lib/database.ts';
import { consumeRateLimit } from '../../lib/rateLimits.ts';
import { hashSecret } from '../../lib/secretHasher.ts';
import { insertUser, type Credentials } from '../../repositories/accounts/credentials.ts';
import { startSession } from '../sessions.ts';
import { buildLimitKey } from './attemptLimits.ts';

/** Inserts an account and starts its first session. Throws 409 when the email address is taken. */
export async function createAccount(
  transaction: Transaction,
  credentials: Pick<Credentials, 'email' | 'passwordHash' | 'phone'>,
): Promise<AuthResult> {
  const id = await insertUser(transaction, credentials);
  if (!id) {
    const fields = { email: { code: 'email_taken' } };
    throw new ApiError(409, 'email_taken', 'email is already registered', { fields });
  }
  return startSession(transaction, { id, isSuspended: false });
}

export async function registerAccount(
  { database, rateLimits }: ServerContext,
  { email, password, phone = null }: Registration,
  ipAddress: string | undefined,
): Promise<AuthResult> {
  await consumeRateLimit(rateLimits.registrations, buildLimitKey(ipAddress));
  const passwordHash = await hashSecret(password);
  return database.runTransaction((transaction) => createAccount(transaction, { email, passwordHash, phone }));
}
