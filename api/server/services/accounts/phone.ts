import type { Account, PhoneUpdateResult } from '@shotline/core/members/types';
import type { ServerContext } from '../../lib/context.ts';
import { consumeRateLimit } from '../../lib/rateLimits.ts';
import { markPhoneConfirmed, setUnconfirmedPhone } from '../../repositories/accounts/credentials.ts';
import { listPhoneConfirmationCodes } from '../../repositories/accounts/oneTimeCodes.ts';
import { runAccountChange } from './accountChange.ts';
import { buildLimitKey } from './attemptLimits.ts';
import { enqueueCodeDelivery, matchCode, redeemCode } from './oneTimeCodes.ts';

/** Sets or removes the member's number. An unconfirmed number is sent a code when an SMS channel is configured. */
export async function savePhone(
  context: ServerContext,
  userId: string,
  phone: string | null,
): Promise<PhoneUpdateResult> {
  const user = await runAccountChange(context, userId, async (transaction, account) => {
    if (phone !== account.phone) await setUnconfirmedPhone(transaction, userId, phone);
  });
  const isCodeSent = phone !== null && !user.isPhoneConfirmed && context.smsTransport !== undefined;
  if (isCodeSent) {
    await consumeRateLimit(context.rateLimits.codeRequests, buildLimitKey(userId));
    await enqueueCodeDelivery(context.database, { userId, purpose: 'confirm_phone', prefersSms: true });
  }
  return { user, isCodeSent };
}

export async function confirmPhone(context: ServerContext, userId: string, code: string): Promise<Account> {
  const storedCode = await matchCode(context, await listPhoneConfirmationCodes(context.database, userId), code);
  return runAccountChange(context, userId, async (transaction) => {
    await redeemCode(transaction, storedCode);
    await markPhoneConfirmed(transaction, userId, storedCode.destination);
  });
}
