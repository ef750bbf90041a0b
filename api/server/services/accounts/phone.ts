import type { Account, PhoneUpdateResult } from '@shotline/core/members/types';
import type { ServerContext } from '../../lib/context.ts';
import { consumeRateLimit } from '../../lib/rateLimits.ts';
import { markPhoneConfirmed, setUnconfirmedPhone } from '../../repositories/accounts/credentials.ts';
import { listPhoneConfirmationCodes } from '../../repositories/accounts/oneTimeCodes.ts';
import { getAccount } from '../../repositories/members.ts';
import { runAccountChange } from './accountChange.ts';
import { buildLimitKey } from './attemptLimits.ts';
import { enqueueCodeDelivery, matchCode, redeemCode } from './oneTimeCodes.ts';

/** Sets or removes the member's number. An unconfirmed number is sent a code when an SMS channel is configured. */
export async function savePhone(
  context: ServerContext,
  userId: string,
  phone: string | null,
): Promise<PhoneUpdateResult> {
  const { phone: currentPhone, isPhoneConfirmed } = await getAccount(context.database, userId);
  const needsConfirmation = phone !== null && (phone !== currentPhone || !isPhoneConfirmed);
  const isCodeSent = needsConfirmation && context.smsTransport !== undefined;
  if (isCodeSent) await consumeRateLimit(context.rateLimits.codeRequests, buildLimitKey(userId));
  const user = await runAccountChange(context, userId, async (transaction, account) => {
    if (phone !== account.phone) await setUnconfirmedPhone(transaction, userId, phone);
    if (isCodeSent) await enqueueCodeDelivery(transaction, { userId, purpose: 'confirm_phone', prefersSms: true });
  });
  return { user, isCodeSent };
}

export async function confirmPhone(context: ServerContext, userId: string, code: string): Promise<Account> {
  const storedCode = await matchCode(context, await listPhoneConfirmationCodes(context.database, userId), code);
  return runAccountChange(context, userId, async (transaction) => {
    await redeemCode(transaction, storedCode);
    await markPhoneConfirmed(transaction, userId, storedCode.destination);
  });
}
