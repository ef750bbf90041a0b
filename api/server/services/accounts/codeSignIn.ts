import type { CodeRequest, CodeSignIn } from '@shotline/core/members/authSchemas';
import type { CodeSignInResult } from '@shotline/core/members/types';
import type { ServerContext } from '../../lib/context.ts';
import { consumeRateLimit } from '../../lib/rateLimits.ts';
import { hashSecret } from '../../lib/secretHasher.ts';
import { markEmailConfirmed, setUnconfirmedPhone } from '../../repositories/accounts/credentials.ts';
import { listIdentifiedUsers, listSignInCodes } from '../../repositories/accounts/oneTimeCodes.ts';
import { enqueueJob } from '../../repositories/jobQueue.ts';
import { startSession } from '../sessions.ts';
import { buildLimitKey, refundPoint, tryConsumePoint } from './attemptLimits.ts';
import { enqueueCodeDelivery, matchCode, redeemCode } from './oneTimeCodes.ts';
import { replacePassword } from './passwords.ts';

// Each limit is counted twice. The count for the typed identifier answers 429, whether or not an account has it.
// The count for the account spans its email address and phone number, and a 429 from it would link the two.

/** Does not read the account, so neither the response nor its timing depends on whether one exists. */
export async function requestSignInCode(
  { database, rateLimits }: ServerContext,
  identifier: CodeRequest,
): Promise<void> {
  await consumeRateLimit(rateLimits.codeRequests, buildLimitKey(identifier.email, identifier.phone));
  await enqueueJob(database, 'resolve_code_request', identifier);
}

/** Queues a sign-in code for each account that `identifier` matches. */
export async function resolveCodeRequest(
  { database, rateLimits }: ServerContext,
  identifier: CodeRequest,
): Promise<void> {
  for (const { id: userId } of await listIdentifiedUsers(database, identifier)) {
    if (await tryConsumePoint(rateLimits.codeRequests, buildLimitKey(userId)))
      await enqueueCodeDelivery(database, { userId, purpose: 'sign_in', prefersSms: Boolean(identifier.phone) });
  }
}

export async function signInWithCode(
  context: ServerContext,
  { code, newPassword, ...identifier }: CodeSignIn,
): Promise<CodeSignInResult> {
  const { database, realtime, rateLimits } = context;
  const limitKey = buildLimitKey(identifier.email, identifier.phone);
  await consumeRateLimit(rateLimits.codeFailures, limitKey);
  const storedCode = await matchCode(context, await listSignInCodes(database, identifier), code);
  await refundPoint(rateLimits.codeFailures, limitKey);
  const passwordHash = newPassword ? await hashSecret(newPassword) : null;

  return database.runTransaction(async (transaction) => {
    const credentials = await redeemCode(transaction, storedCode);
    const canResetAccount = storedCode.destination === credentials.email && !credentials.isEmailConfirmed;
    if (canResetAccount) await markEmailConfirmed(transaction, credentials.id);
    if (passwordHash) {
      await replacePassword(transaction, realtime, credentials.id, passwordHash);
      // Whoever knew the old password could have confirmed their own number.
      await setUnconfirmedPhone(transaction, credentials.id, credentials.phone);
    }
    return { ...(await startSession(transaction, credentials, canResetAccount)), canResetAccount };
  });
}
