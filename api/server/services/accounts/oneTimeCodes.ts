import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@shotline/core/members/authSchemas';
import { ApiError } from '../../lib/apiError.ts';
import type { ServerContext } from '../../lib/context.ts';
import type { Queryable, Transaction } from '../../lib/database.ts';
import { hashSecret, verifySecret } from '../../lib/secretHasher.ts';
import { findCredentials, lockCredentials, type Credentials } from '../../repositories/accounts/credentials.ts';
import {
  deleteCode,
  recordCodeAttempt,
  replaceCode,
  type CodePurpose,
  type StoredCode,
} from '../../repositories/accounts/oneTimeCodes.ts';
import { enqueueJob, MAIL_JOB_FLAG } from '../../repositories/jobQueue.ts';
import { buildLimitKey, refundPoint, tryConsumePoint } from './attemptLimits.ts';

export interface CodeDelivery {
  userId: string;
  purpose: CodePurpose;
  /** A sign-in code goes by mail when this is false or SMS is not possible. */
  prefersSms: boolean;
}

/** With the job runner's backoff, the last attempt is about four minutes after the first. */
const MAX_DELIVERY_ATTEMPTS = 6;

const CODE_NAMES: Record<CodePurpose, string> = { sign_in: 'sign-in code', confirm_phone: 'confirmation code' };

function createWrongCodeError(): ApiError {
  return new ApiError(401, 'wrong_code', 'code is wrong, expired or already used');
}

/** The number that may receive a code for `purpose`. An unconfirmed number never receives a sign-in code. */
function getSmsDestination({ phone, isPhoneConfirmed }: Credentials, purpose: CodePurpose): string | null {
  return isPhoneConfirmed || purpose === 'confirm_phone' ? phone : null;
}

export function enqueueCodeDelivery(database: Queryable, delivery: CodeDelivery): Promise<void> {
  return enqueueJob(database, 'deliver_code', delivery, {
    jobKey: `deliver_code:${delivery.userId}`,
    maxAttempts: MAX_DELIVERY_ATTEMPTS,
    flags: delivery.prefersSms ? undefined : [MAIL_JOB_FLAG],
  });
}

/** Generates a code, stores its hash in place of the member's earlier code, and sends it. */
export async function deliverCode(
  { database, mailTransport, smsTransport }: ServerContext,
  { userId, purpose, prefersSms }: CodeDelivery,
): Promise<void> {
  const credentials = await findCredentials(database, userId);
  if (!credentials) return;
  const phone = prefersSms && smsTransport ? getSmsDestination(credentials, purpose) : null;
  if (purpose === 'confirm_phone' && !phone) return;
  if (prefersSms && !phone) return enqueueCodeDelivery(database, { userId, purpose, prefersSms: false });

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const destination = phone ?? credentials.email;
  await replaceCode(database, { userId, purpose, destination, codeHash: await hashSecret(code) });

  const subject = `Your Shotline ${CODE_NAMES[purpose]}`;
  const text = `${subject} is ${code}. It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it. If you didn't ask for it, ignore this message.`;
  if (phone) await smsTransport?.sendSms({ to: destination, text });
  else await mailTransport.sendMail({ to: destination, subject, text });
}

/** Returns the entry of `storedCodes` that `code` matches, and counts a failure against the others. Throws 401. */
export async function matchCode(
  { database, rateLimits }: ServerContext,
  storedCodes: StoredCode[],
  code: string,
): Promise<StoredCode> {
  async function checkCode(storedCode: StoredCode): Promise<boolean> {
    // The writes overlap the slower hash comparison, so that they add no measurable time.
    const [isMatch, isAttemptAllowed] = await Promise.all([
      verifySecret(code, storedCode.codeHash),
      recordCodeAttempt(database, storedCode).then(
        (isLive) => isLive && tryConsumePoint(rateLimits.codeFailures, buildLimitKey(storedCode.userId)),
      ),
    ]);
    return isMatch && isAttemptAllowed;
  }

  if (storedCodes.length === 0) await verifySecret(code, undefined);
  const matchedCode = storedCodes[(await Promise.all(storedCodes.map(checkCode))).indexOf(true)];
  if (!matchedCode) throw createWrongCodeError();
  await refundPoint(rateLimits.codeFailures, buildLimitKey(matchedCode.userId));
  return matchedCode;
}

/** Locks the account and deletes a matched code. Throws 401 when it was used meanwhile or its destination was removed. */
export async function redeemCode(transaction: Transaction, storedCode: StoredCode): Promise<Credentials> {
  const { userId, purpose, destination, codeHash } = storedCode;
  const credentials = await lockCredentials(transaction, userId);
  if (!credentials || ![credentials.email, getSmsDestination(credentials, purpose)].includes(destination))
    throw createWrongCodeError();
  if (!(await deleteCode(transaction, userId, codeHash))) throw createWrongCodeError();
  return credentials;
}
